import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { buildOnce, createCsv, createSvg, createWorkspace } from '../testing/createWorkspace';

jest.mock('sharp', () => jest.fn(jest.requireActual('sharp')));

const createEventsWithImage = cell =>
  createCsv('title,stage,day,time,image', `Owls,Main,Friday,20:00,${cell}`);

async function buildEventImage(fileName, content, cell = fileName) {
  const workspace = createWorkspace({
    'events.csv': createEventsWithImage(cell),
    [`images/${fileName}`]: content,
  });
  const { feed } = await workspace.build();
  return sharp(
    fs.readFileSync(path.join(workspace.outputDirectory, feed.events[0].imagePath)),
  ).metadata();
}

const FILES_WITH_IMAGE = {
  'events.csv': createEventsWithImage('owls.svg'),
  'images/owls.svg': createSvg(40, 20),
};

it('publishes a large photo as WebP of 800 pixels', async () => {
  const photo = await sharp(Buffer.from(createSvg(1600, 900)))
    .jpeg()
    .toBuffer();

  expect(await buildEventImage('owls.jpg', photo)).toMatchObject({
    format: 'webp',
    width: 800,
    height: 450,
  });
});

it("turns a phone's sideways photo upright", async () => {
  const photo = await sharp(Buffer.from(createSvg(40, 20)))
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect(await buildEventImage('owls.jpg', photo)).toMatchObject({ width: 20, height: 40 });
});

it.each(['OWLS.SVG', 'owls', 'images/owls.svg'])('finds the image written as "%s"', async cell => {
  expect(await buildEventImage('owls.svg', createSvg(40, 20), cell)).toMatchObject({
    width: 800,
    height: 400,
  });
});

it('refuses a path that leaves the images directory', async () => {
  const files = {
    'events.csv': createEventsWithImage('../other.svg'),
    'other.svg': createSvg(4, 4),
  };

  await expect(buildOnce(files)).rejects.toThrow('No such file in images/');
});

it('names the row of a damaged image', async () => {
  await expect(buildEventImage('owls.png', 'text')).rejects.toThrow(
    'events.csv, row 2, column "image", value "owls.png": Not a readable image',
  );
});

it('leaves event images out of the manifest', async () => {
  const { manifest } = await buildOnce(FILES_WITH_IMAGE);

  expect(manifest.files.map(file => file.name.split('.')[0])).toEqual([
    'festival',
    'stages',
    'events',
  ]);
});

it('does not convert an image a second time', async () => {
  const workspace = createWorkspace(FILES_WITH_IMAGE);
  await workspace.build();
  sharp.mockClear();

  await workspace.build();

  expect(sharp).not.toHaveBeenCalled();
});

it('publishes a replaced image under a new name', async () => {
  const workspace = createWorkspace(FILES_WITH_IMAGE);
  const before = await workspace.build();

  const after = await workspace.build({ 'images/owls.svg': createSvg(40, 20, 'red') });

  expect(after.feed.events[0].imagePath).not.toBe(before.feed.events[0].imagePath);
});

it('reports progress for each image', async () => {
  const onImageProgress = jest.fn();

  await buildOnce(FILES_WITH_IMAGE, { onImageProgress });

  expect(onImageProgress.mock.calls).toEqual([[{ completedCount: 1, totalCount: 1 }]]);
});

it('renders an SVG plan at its own size', async () => {
  const { feed } = await buildOnce({ 'site-plan.svg': createSvg(300, 200) });

  expect(feed.sitemap).toMatchObject({ widthPx: 300, heightPx: 200 });
});

it("publishes the color of the plan's border", async () => {
  const centerShape = '<rect x="20" y="20" width="260" height="160" fill="white"/></svg>';
  const plan = createSvg(300, 200, 'black').replace('</svg>', centerShape);

  const { feed } = await buildOnce({ 'site-plan.svg': plan });

  expect(feed.sitemap.edgeColor).toBe('#000000');
});

it('reports a deleted plan as removed', async () => {
  const workspace = createWorkspace({ 'site-plan.svg': createSvg(300, 200) });
  await workspace.build();

  const { changes } = await workspace.build({ 'site-plan.svg': null });

  expect(changes).toEqual(['Removed the site plan']);
});

it('scales an oversized plan to the limit and keeps its pixel positions', async () => {
  const { feed } = await buildOnce({
    'site-plan.svg': createSvg(8192, 100),
    'places.csv': createCsv('name,category,x,y', 'Main,stage,4096,25'),
  });

  expect(feed).toMatchObject({
    sitemap: { widthPx: 4096, heightPx: 50 },
    places: [{ x: 0.5, y: 0.25 }],
  });
});
