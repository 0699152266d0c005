import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { computeSha256 } from '../../dev/fakes/fakeCrypto';
import { createStationCode } from '../../src/api/stationCode';
import { createTestFeed, toFestivalMs, toFestivalTimestamp } from './testFeed';
import { startStore } from './testPhone';

export const TEST_PIN = '0731';
export const WRONG_PIN = '9999';

/** `from` and `to` are wall clock times. */
export function createStationRecord({
  id = 'A',
  from = '2027-05-21 12:00',
  to = '2027-05-21 22:00',
  ...fields
} = {}) {
  return {
    id,
    name: `Station ${id}`,
    placeId: null,
    points: 20,
    activeFrom: toFestivalTimestamp(from),
    activeTo: toFestivalTimestamp(to),
    secret: `secret-${id}`,
    ...fields,
  };
}

export function createPrizeRecord(fields) {
  return { id: 'cup', name: 'Cup', cost: 40, stock: 5, ...fields };
}

/** The QR payload of the station that `createStationRecord` makes with `id`. */
export function getStationCode(id) {
  return createStationCode(createStationRecord({ id }), computeSha256);
}

/** By default: stations A (20 points) and B (30 points), a cup for 40 points, and TEST_PIN. */
export function createGameFeed(options) {
  return createTestFeed({
    staffPinHash: computeSha256(TEST_PIN),
    stations: [createStationRecord(), createStationRecord({ id: 'B', points: 30 })],
    prizes: [createPrizeRecord()],
    ...options,
  });
}

/** A phone without a feed server, whose content is `feed`. It resolves to `{services, store}`. */
export async function startGame({ feed = createGameFeed(), nowMs, storageEntries } = {}) {
  const services = createFakeServices({
    seed: feed,
    nowMs: nowMs ?? toFestivalMs('2027-05-21 20:15'),
    storageEntries,
  });
  return { services, store: await startStore(services) };
}

/** Starts again from what is in storage at this moment, as after a kill, optionally on a new feed. */
export function restartGame({ services }, feed = services.seed) {
  const storageEntries = new Map(services.storage.entries);
  return startGame({ feed, nowMs: services.clock.now(), storageEntries });
}
