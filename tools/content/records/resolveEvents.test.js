import fc from 'fast-check';
import { buildOnce, createCsv, createEventsCsv, createWorkspace } from '../testing/createWorkspace';

const OWLS = 'Neon Owls,Main,Friday,20:00 - 21:00';
const FOXES = 'Foxes,Tent,Friday,22:00 - 23:00';

/** Builds each table in turn, and returns each build's result with its events sorted by start. */
async function buildInTurn(tables, options) {
  const workspace = createWorkspace();
  const results = [];
  for (const table of tables) {
    const csv = Array.isArray(table) ? createEventsCsv(...table) : table;
    const { feed, ...result } = await workspace.build({ 'events.csv': csv }, options);
    const events = feed.events.sort((left, right) => left.startsAt.localeCompare(right.startsAt));
    results.push({ ...result, feed, events, ids: events.map(event => event.id) });
  }
  return results;
}

describe('an act keeps its id when', () => {
  it.each([
    ['it moves in time', 'Neon Owls,Main,Friday,21:40 - 22:40'],
    ['it moves to another stage', 'Neon Owls,Tent,Friday,20:00 - 21:00'],
    ['it moves to another day and stage', 'Neon Owls,Tent,Sunday,12:00 - 13:00'],
    ['a typo in its title is fixed', 'Neno Owls,Main,Friday,20:00 - 21:00'],
    ['its title changes case', 'NEON OWLS,Main,Saturday,20:00 - 21:00'],
  ])('%s', async (_name, row) => {
    const [before, after] = await buildInTurn([[OWLS], [row]]);

    expect(after.ids).toEqual(before.ids);
  });

  it('it returns after being removed', async () => {
    const [before, , after] = await buildInTurn([[OWLS, FOXES], [FOXES], [OWLS, FOXES]]);

    expect(after.ids).toEqual(before.ids);
  });

  it('an id column is added', async () => {
    const [before, after] = await buildInTurn([
      [OWLS],
      createCsv('id,title,stage,day,time', `1,${OWLS}`),
    ]);

    expect(after.ids).toEqual(before.ids);
  });

  it('everything but its explicit id changes', async () => {
    const tables = [OWLS, FOXES].map(row =>
      createCsv('id,title,stage,day,time', `headliner,${row}`),
    );

    const [, after] = await buildInTurn(tables);

    expect(after.ids).toEqual(['headliner']);
  });
});

it.each([
  ['Neon Owls', 'Foxes'],
  ['Silent Disco: Ola', 'Silent Disco: Iga'],
  ['Workshop 1', 'Workshop 2'],
  ['Team A', 'Team B'],
])('gives the slot of "%s" a new id for "%s"', async (...titles) => {
  const [before, after] = await buildInTurn(titles.map(title => [`${title},Main,Friday,20:00`]));

  expect(after.ids).not.toEqual(before.ids);
});

it('keeps the ids of two sets by one artist when both move', async () => {
  const [before, after] = await buildInTurn([
    ['Owls,Main,Friday,20:00', 'Owls,Tent,Saturday,20:00'],
    ['Owls,Main,Saturday,21:00', 'Owls,Tent,Friday,19:00'],
  ]);

  expect([new Set(after.ids).size, after.ids]).toEqual([2, before.ids]);
});

it('follows two acts that swap slots', async () => {
  const [before, after] = await buildInTurn([
    ['Owls,Main,Friday,20:00', 'Foxes,Main,Friday,22:00'],
    ['Foxes,Main,Friday,20:00', 'Owls,Main,Friday,22:00'],
  ]);

  expect(after.ids).toEqual([...before.ids].reverse());
});

it('publishes nothing new for any order of the rows', async () => {
  const rows = [
    OWLS,
    OWLS,
    FOXES,
    ...[10, 20, 30, 40].map(end => `Foxes,Tent,Friday,22:00 - 23:${end}`),
  ];
  const workspace = createWorkspace({ 'events.csv': createEventsCsv(...rows) });
  await workspace.build();

  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(rows, { minLength: rows.length }), async shuffledRows => {
      const result = await workspace.build({ 'events.csv': createEventsCsv(...shuffledRows) });
      expect(result.isUnchanged).toBe(true);
    }),
    { seed: 7, numRuns: 20 },
  );
});

it('refuses an id that two rows share', async () => {
  const csv = createCsv('id,title,stage,day,time', `1,${OWLS}`, `1,${FOXES}`);

  await expect(buildOnce({ 'events.csv': csv })).rejects.toThrow('Row 2 has the same id');
});

describe('changed', () => {
  const MOVED_OWLS = 'Neon Owls,Main,Friday,21:40 - 22:40';

  it('is set with the previous start, and survives later builds', async () => {
    const [, , last] = await buildInTurn([[OWLS], [MOVED_OWLS], [MOVED_OWLS, FOXES]]);

    expect(last.events[0]).toMatchObject({
      changed: true,
      previousStartsAt: '2027-05-21T20:00:00+02:00',
    });
  });

  it('is set by a move to another stage', async () => {
    const [, after] = await buildInTurn([[OWLS], [OWLS.replace('Main', 'Tent')]]);

    expect(after.events[0].changed).toBe(true);
  });

  it('is not set by a corrected title', async () => {
    const [, after] = await buildInTurn([[OWLS], [OWLS.replace('Owls', 'Owl')]]);

    expect(after.events[0].changed).toBe(false);
  });

  it('is not set when a stage and its place are renamed', async () => {
    const createFiles = name => ({
      'events.csv': createEventsCsv(`Owls,${name},Friday,20:00`),
      'places.csv': createCsv('name,category,x,y', `${name},stage,0.5,0.5`),
    });
    const workspace = createWorkspace(createFiles('Main'));
    await workspace.build();

    const { feed } = await workspace.build(createFiles('Sponsor Arena'));

    expect(feed.events[0].changed).toBe(false);
  });
});

describe('with skipInvalidRows', () => {
  const OPTIONS = { skipInvalidRows: true };

  it('lists an invalid row and publishes the rest', async () => {
    const [result] = await buildInTurn([['Owls,Main,Friday,late', FOXES]], OPTIONS);

    expect(result).toMatchObject({
      events: [{ title: 'Foxes' }],
      skippedRows: [expect.stringContaining('row 2, column "time", value "late"')],
    });
  });

  it.each([
    ['time', 'Neon Owls,Main,Friday,late'],
    ['stage', 'Neon Owls,,Friday,20:00 - 21:00'],
    ['title', ',Main,Friday,20:00 - 21:00'],
  ])('keeps the last record of a published act with an invalid %s', async (_column, row) => {
    const [before, after] = await buildInTurn(
      [
        [OWLS, FOXES],
        [row, FOXES],
      ],
      OPTIONS,
    );

    expect(after.events).toEqual(before.events);
  });

  it('keeps both acts when one row copies the id of the other', async () => {
    const tables = [2, 1].map(id =>
      createCsv(
        'id,title,stage,day,time',
        `${id},${OWLS}`,
        `1,${FOXES}`,
        '3,Ala,Main,Sunday,12:00',
      ),
    );

    const [before, after] = await buildInTurn(tables, OPTIONS);

    expect(after.events).toEqual(before.events);
  });

  it('refuses a table with no valid row', async () => {
    await expect(buildInTurn([['Owls,Main,Friday,late']], OPTIONS)).rejects.toThrow(
      'Every row is invalid',
    );
  });

  it('still refuses errors in other tables', async () => {
    await expect(buildOnce({ 'stations.csv': 'name,points\nOak,0' }, OPTIONS)).rejects.toThrow(
      'stations.csv, row 2',
    );
  });
});

it('describes added, moved, cancelled and removed acts', async () => {
  const [, { changes }] = await buildInTurn([
    [OWLS, FOXES, 'Ala,Main,Sunday,12:00'],
    createCsv(
      'title,stage,day,time,cancelled',
      'Neon Owls,Tent,Friday,21:40 - 22:00',
      `${FOXES},yes`,
      'Bolek,Main,Sunday,15:00',
    ),
  ]);

  expect(changes).toEqual([
    'Moved "Neon Owls" from Fri 21 May 20:00, Main to Fri 21 May 21:40, Tent',
    'Cancelled "Foxes" (Fri 21 May 22:00, Tent)',
    'Added "Bolek" (Sun 23 May 15:00, Main)',
    'Removed "Ala" (Sun 23 May 12:00, Main)',
  ]);
});
