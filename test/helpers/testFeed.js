import { computeSha256 } from '../../dev/fakes/fakeCrypto';

/** Converts the test festival's wall clock, such as "2027-05-21 20:00", to an ISO timestamp. */
export function toFestivalTimestamp(wallClock) {
  return `${wallClock.replace(' ', 'T')}:00+02:00`;
}

export function toFestivalMs(wallClock) {
  return Date.parse(toFestivalTimestamp(wallClock));
}

/** `start` and `end` are wall clock times. The id defaults to the title in kebab case. */
export function createEventRecord({
  title = 'Neon Orchard',
  start = '2027-05-21 21:00',
  end = '2027-05-21 22:00',
  ...fields
} = {}) {
  return {
    id: title.toLowerCase().replace(/\W+/g, '-'),
    title,
    stageId: 'main',
    category: 'concert',
    startsAt: toFestivalTimestamp(start),
    endsAt: toFestivalTimestamp(end),
    description: '',
    changed: false,
    cancelled: false,
    ...fields,
  };
}

export const TEST_FESTIVAL = {
  name: 'Test Days',
  venue: 'Test Park',
  timeZone: 'Europe/Warsaw',
  dayStartsAt: '06:00',
  days: ['2027-05-20', '2027-05-21', '2027-05-22', '2027-05-23'],
};

const TEST_STAGES = [
  { id: 'main', name: 'Main Stage', placeId: null },
  { id: 'tent', name: 'Boiler Tent', placeId: null },
];

/**
 * Creates `{manifest, texts, images}`, which serves as a seed and as a feed to publish. Each extra
 * key becomes the JSON file of that name (`places`, `events.tent`); null leaves a default file out.
 */
export function createTestFeed({
  version = 1,
  festivalId = 'test-2027',
  updatedAt = toFestivalTimestamp('2027-05-21 09:30'),
  staffPinHash = '',
  images = {},
  ...documents
} = {}) {
  const defaults = { festival: TEST_FESTIVAL, stages: TEST_STAGES, events: [createEventRecord()] };
  const texts = Object.fromEntries(
    Object.entries({ ...defaults, ...documents })
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [`${name}.json`, JSON.stringify(value)]),
  );
  const files = Object.entries(texts).map(([name, text]) => ({ name, hash: computeSha256(text) }));

  return { manifest: { festivalId, version, updatedAt, staffPinHash, files }, texts, images };
}
