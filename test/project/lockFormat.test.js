import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createWorkspace } from '../../tools/content/testing/createWorkspace';

// Written by the tool at lock format 1. Every later release must build it as it is.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format-1/source');

function createFixtureWorkspace() {
  const workspace = createWorkspace();
  cpSync(FIXTURE_DIRECTORY, workspace.sourceDirectory, { recursive: true });
  return workspace;
}

const listIds = records => records.map(record => record.id);

describe('a lock file of format 1', () => {
  test('continues its version numbers and reports no change', async () => {
    const { version, changes } = await createFixtureWorkspace().build();

    expect({ version, changes }).toEqual({ version: 3, changes: [] });
  });

  test('keeps the id of every record', async () => {
    const { feed } = await createFixtureWorkspace().build();

    expect([feed.events, feed.stages, feed.places, feed.prizes].map(listIds)).toEqual([
      ['61af0625', '590d0884'],
      ['12a147a3'],
      ['b0a83303', 'c1ca1b1e'],
      ['e8bc5965', 'e8acd7cc'],
    ]);
  });

  test('keeps the station id and secret that its poster was printed with', async () => {
    const { feed } = await createFixtureWorkspace().build();

    expect(feed.stations).toMatchObject([
      { id: 'LBY', secret: '82927287680e55f51e2e8dd640d1f5c3' },
    ]);
  });

  test('keeps the previous start of a moved event', async () => {
    const { feed } = await createFixtureWorkspace().build();

    expect(feed.events[1]).toMatchObject({
      changed: true,
      previousStartsAt: '2027-05-22T19:00:00+02:00',
    });
  });

  test('gives a removed event its id back, also at another time', async () => {
    const eventsCsv = readFileSync(path.join(FIXTURE_DIRECTORY, 'events.csv'), 'utf8');

    const { feed } = await createFixtureWorkspace().build({
      'events.csv': `${eventsCsv}Paper Lanterns,Main Stage,Sunday,20:00 - 21:00,side,\n`,
    });

    expect(feed.events[2]).toMatchObject({ id: '7128e837', title: 'Paper Lanterns' });
  });
});
