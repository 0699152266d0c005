const STORE_NAMES = { ios: 'iPhone', android: 'Android' };

/** Returns "20–23 May", "30 May – 2 Jun" or "20 May", or null if `days` is empty. */
export function formatDayRange(days, { formatShortDate }) {
  if (days.length === 0) {
    return null;
  }
  const firstDate = days[0].date;
  const lastDate = days.at(-1).date;
  if (firstDate === lastDate) {
    return formatShortDate(firstDate);
  }
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  return isSameMonth
    ? `${Number(firstDate.slice(8))}–${formatShortDate(lastDate)}`
    : `${formatShortDate(firstDate)} – ${formatShortDate(lastDate)}`;
}

/** The invitation, followed by a line for each store link that the feed has. */
export function createInviteMessage({ name, storeLinks }, t) {
  const linkLines = Object.entries(STORE_NAMES)
    .filter(([platform]) => storeLinks[platform])
    .map(([platform, storeName]) => `${storeName}: ${storeLinks[platform]}`);
  return [t('info.invite.message', { festival: name }), ...linkLines].join('\n');
}
