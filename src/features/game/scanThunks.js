import { findStationByCode, findStationByTypedCode } from '../../api/stationCode';
import { toTimestamp } from '../../utils/timestamps';
import { selectContent } from '../content/contentSlice';
import { selectScansByStationId } from './gameSlice';
import { runTransaction } from './runTransaction';
import { getStationActivity } from './stationProgress';

function decideScan(state, station, nowMs) {
  if (!station) {
    return { result: { status: 'invalidCode' } };
  }
  const previousScan = selectScansByStationId(state)[station.id];
  if (previousScan) {
    return { result: { status: 'alreadyScanned', scan: previousScan } };
  }
  const activity = getStationActivity(station, nowMs);
  if (activity.status !== 'open') {
    return { result: { status: 'inactive', stationName: station.name, activity } };
  }

  const scan = {
    stationId: station.id,
    stationName: station.name,
    scannedAt: toTimestamp(nowMs),
    points: station.points,
  };
  return { result: { status: 'success', scan }, change: { scan } };
}

/**
 * Scores a QR `payload`. The result's `status` is 'success' or 'alreadyScanned' (with `scan`),
 * 'inactive' (with `stationName` and `activity`), 'invalidCode' or 'saveFailed'.
 */
export const submitScannedCode = payload =>
  runTransaction((state, { clock, crypto }) => {
    const { stationsById } = selectContent(state);
    const station = findStationByCode(payload, stationsById, crypto.computeSha256);
    return decideScan(state, station, clock.now());
  });

/** Scores a code typed from a poster, with the results of `submitScannedCode`. */
export const submitTypedCode = text =>
  runTransaction((state, { clock, crypto }) => {
    const { stations } = selectContent(state);
    const station = findStationByTypedCode(text, stations, crypto.computeSha256);
    return decideScan(state, station, clock.now());
  });
