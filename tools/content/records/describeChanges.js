import { DateTime } from 'luxon';
import { indexById } from '../../../src/utils/indexById';
import { memoize } from '../utils/collections';
import { formatCount, truncateText } from '../utils/text';

const MAX_TITLE_LENGTH = 60;
const FIELD_LABELS = {
  endsAt: 'end',
  imagePath: 'image',
  placeId: 'place',
  x: 'position',
  y: 'position',
  activeFrom: 'hours',
  activeTo: 'hours',
};
// Bookkeeping, and fields that have a sentence of their own.
const UNLISTED_FIELDS = [
  'sourceId',
  'changed',
  'previousStartsAt',
  'startsAt',
  'stageId',
  'cancelled',
];

const isEqual = (left, right) => JSON.stringify(left ?? null) === JSON.stringify(right ?? null);

function listChangedFields(previous, current) {
  const labels = Object.keys({ ...previous, ...current })
    .filter(field => !UNLISTED_FIELDS.includes(field))
    .filter(
      field => previous[field] !== current[field] && !isEqual(previous[field], current[field]),
    )
    .map(field => FIELD_LABELS[field] ?? field);
  return [...new Set(labels)];
}

function describeUpdate(subject, fields) {
  return fields.length > 0 ? [`Updated ${subject}: ${fields.join(', ')}`] : [];
}

function compareRecords(previousRecords, currentRecords, { onAdded, onRemoved, onKept }) {
  const [previousById, currentById] = [indexById(previousRecords), indexById(currentRecords)];
  return [
    ...currentRecords.flatMap(record =>
      previousById.has(record.id) ? onKept(previousById.get(record.id), record) : onAdded(record),
    ),
    ...previousRecords.filter(record => !currentById.has(record.id)).map(onRemoved),
  ];
}

function describeEventChanges(previousFeed, feed) {
  const stagesById = indexById([...previousFeed.stages, ...feed.stages]);
  const formatStart = memoize(timestamp =>
    DateTime.fromISO(timestamp, { setZone: true, locale: 'en' }).toFormat('ccc d LLL HH:mm'),
  );
  const formatTitle = event => `"${truncateText(event.title, MAX_TITLE_LENGTH)}"`;
  const formatSlot = event =>
    `${formatStart(event.startsAt)}, ${stagesById.get(event.stageId).name}`;
  const formatEvent = event => `${formatTitle(event)} (${formatSlot(event)})`;

  function describeKeptEvent(previous, event) {
    const isMoved =
      previous.stageId !== event.stageId ||
      Date.parse(previous.startsAt) !== Date.parse(event.startsAt);
    const fields = listChangedFields(previous, event).filter(field => !isMoved || field !== 'end');
    return [
      isMoved && `Moved ${formatTitle(event)} from ${formatSlot(previous)} to ${formatSlot(event)}`,
      !previous.cancelled && event.cancelled && `Cancelled ${formatEvent(event)}`,
      previous.cancelled && !event.cancelled && `Reinstated ${formatEvent(event)}`,
      fields.length > 0 && `Updated ${formatEvent(event)}: ${fields.join(', ')}`,
    ].filter(Boolean);
  }

  return compareRecords(previousFeed.events, feed.events, {
    onAdded: event => `Added ${formatEvent(event)}`,
    onRemoved: event => `Removed ${formatEvent(event)}`,
    onKept: describeKeptEvent,
  });
}

function describeRecordChanges(noun, previousRecords, records, notes = {}) {
  const formatRecord = record => `${noun} "${record.name ?? record.title}"`;
  return compareRecords(previousRecords, records, {
    onAdded: record => `Added ${formatRecord(record)}${notes.added ?? ''}`,
    onRemoved: record => `Removed ${formatRecord(record)}${notes.removed ?? ''}`,
    onKept: (previous, record) =>
      describeUpdate(formatRecord(record), listChangedFields(previous, record)),
  });
}

export function summarizeFeed(feed) {
  return ['event', 'stage', 'place', 'station', 'prize']
    .map(noun => formatCount(feed[`${noun}s`].length, noun))
    .join(', ');
}

/** Lists what differs between two feeds, one sentence a change. A first feed has no changes. */
export function describeChanges(previousFeed, feed) {
  if (!previousFeed.festival) {
    return [];
  }
  return [
    ...describeUpdate('the festival', listChangedFields(previousFeed.festival, feed.festival)),
    ...describeEventChanges(previousFeed, feed),
    ...describeRecordChanges('stage', previousFeed.stages, feed.stages),
    ...(isEqual(previousFeed.sitemap, feed.sitemap)
      ? []
      : [`${feed.sitemap ? 'Updated' : 'Removed'} the site plan`]),
    ...describeRecordChanges('place', previousFeed.places, feed.places),
    ...describeRecordChanges('station', previousFeed.stations, feed.stations, {
      added: ': print its poster',
      removed: ': its poster stops working',
    }),
    ...describeRecordChanges('prize', previousFeed.prizes, feed.prizes),
    ...describeRecordChanges('info section', previousFeed.info, feed.info),
  ];
}
