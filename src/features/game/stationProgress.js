const STATUS_ORDER = ['open', 'upcoming', 'found', 'closed'];

/**
 * Returns `status`, which is 'upcoming', 'open' or 'closed', and `timeMs`, the time at which the
 * station opens (if upcoming) or closes. The active window includes its start and excludes its end.
 */
export function getStationActivity(station, nowMs) {
  const fromMs = Date.parse(station.activeFrom);
  const toMs = Date.parse(station.activeTo);
  if (nowMs < fromMs) {
    return { status: 'upcoming', timeMs: fromMs };
  }
  return { status: nowMs < toMs ? 'open' : 'closed', timeMs: toMs };
}

function compareItems(a, b) {
  const statusDifference = STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status);
  return statusDifference || (a.status === 'found' ? b.timeMs - a.timeMs : a.timeMs - b.timeMs);
}

/**
 * Lists `{id, name, placeId, points, status, timeMs}`: open stations by closing time, upcoming ones,
 * found ones from the latest, then closed ones. A found station stays after it leaves the feed.
 */
export function listStationProgress({ stations, stationsById }, scansByStationId, nowMs) {
  const foundItems = Object.values(scansByStationId).map(scan => ({
    id: scan.stationId,
    name: scan.stationName,
    placeId: stationsById.get(scan.stationId)?.placeId,
    points: scan.points,
    status: 'found',
    timeMs: Date.parse(scan.scannedAt),
  }));
  const otherItems = stations
    .filter(station => !scansByStationId[station.id])
    .map(station => ({
      id: station.id,
      name: station.name,
      placeId: station.placeId,
      points: station.points,
      ...getStationActivity(station, nowMs),
    }));
  return [...foundItems, ...otherItems].sort(compareItems);
}
