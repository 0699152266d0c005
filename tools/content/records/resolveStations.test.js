import { createCsv, createFestivalJson, createWorkspace } from '../testing/createWorkspace';

const createStations = (...rows) => ({ 'stations.csv': createCsv('name,points,id', ...rows) });

let workspace;
let oak;

beforeEach(async () => {
  workspace = createWorkspace(createStations('Oak,20', 'Pier,10'));
  [oak] = (await workspace.build()).feed.stations;
});

it('gives a station a short id without look-alike characters', () => {
  expect(oak.id).toMatch(/^[A-HJ-NP-Z][A-HJ-NP-Z2-9]{2}$/);
});

it('keeps id and secret when rows are sorted and points change', async () => {
  const { feed } = await workspace.build(createStations('Pier,10', 'Oak,50'));

  expect(feed.stations[1]).toEqual({ ...oak, points: 50 });
});

it('refuses a new name beside a removed one, and names the id', async () => {
  await expect(workspace.build(createStations('Old Oak,20', 'Pier,10'))).rejects.toThrow(
    `This name is new while "Oak" (id ${oak.id}) is gone`,
  );
});

it('keeps the secret of a station renamed with its id', async () => {
  const { feed } = await workspace.build(
    createStations(`Old Oak,20,${oak.id.toLowerCase()}`, 'Pier,10'),
  );

  expect(feed.stations[0]).toEqual({ ...oak, name: 'Old Oak' });
});

it('replaces a station when the new row has an unused id', async () => {
  const { changes } = await workspace.build(createStations('Maze,20,NEW1', 'Pier,10'));

  expect(changes).toEqual([
    'Added station "Maze": print its poster',
    'Removed station "Oak": its poster stops working',
  ]);
});

it('makes the poster of a returning station valid again', async () => {
  await workspace.build(createStations('Pier,10'));

  const { feed } = await workspace.build(createStations('Oak,20', 'Pier,10'));

  expect(feed.stations[0]).toEqual(oak);
});

it('restores secrets from the published feed when the lock file is missing', async () => {
  const { feed } = await workspace.build({
    'content.lock.json': null,
    ...createStations('Oak,20'),
  });

  expect(feed.stations).toEqual([oak]);
});

it('gives a new edition a new id and secret', async () => {
  const { feed } = await workspace.build({
    'festival.json': createFestivalJson({ id: 'test-2028' }),
  });

  expect(feed.stations[0].id).not.toBe(oak.id);
  expect(feed.stations[0].secret).not.toBe(oak.secret);
});

it('restores secrets when a mistyped festival id is undone', async () => {
  await workspace.build({ 'festival.json': createFestivalJson({ id: 'tset-2027' }) });

  const { feed } = await workspace.build({ 'festival.json': createFestivalJson() });

  expect(feed.stations[0]).toEqual(oak);
});
