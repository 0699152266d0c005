import fs from 'node:fs';
import path from 'node:path';
import { createCsv, createSvg, createWorkspace } from './testing/createWorkspace';
import { updateSeed } from './updateSeed';
import { computeSha256 } from './utils/computeSha256';

let workspace;
let build;
let directories;

const readSeedFile = name => fs.readFileSync(path.join(directories.seedDirectory, name), 'utf8');

beforeEach(async () => {
  workspace = createWorkspace({
    'events.csv': createCsv('title,stage,day,time,image', 'Żółte Sowy,Main,Friday,20:00,owls.svg'),
    'images/owls.svg': createSvg(40, 20),
    'site-plan.svg': createSvg(30, 30),
    'prizes.csv': createCsv('name,cost,stock', 'Cup,40,10'),
    '../seed/stale.webp': '',
  });
  build = await workspace.build();
  directories = {
    feedDirectory: workspace.outputDirectory,
    seedDirectory: path.join(workspace.directory, 'seed'),
  };
});

it('copies the manifest with its PIN hash', () => {
  updateSeed(directories);

  expect(JSON.parse(readSeedFile('manifest.json'))).toEqual(build.manifest);
});

it('stores texts that have the hashes of the manifest', () => {
  updateSeed(directories);

  const texts = Object.entries(JSON.parse(readSeedFile('texts.json')));
  expect(texts.map(([name, text]) => ({ name, hash: computeSha256(text) }))).toEqual(
    build.manifest.files.filter(file => file.name.endsWith('.json')),
  );
});

it('requires the plan and each event image under its feed path', () => {
  updateSeed(directories);

  for (const { imagePath } of [build.feed.sitemap, build.feed.events[0]]) {
    expect(readSeedFile('index.js')).toContain(`'${imagePath}': require('./${imagePath}'),`);
  }
});

it('removes stale files', () => {
  updateSeed(directories);

  expect(fs.readdirSync(directories.seedDirectory)).not.toContain('stale.webp');
});

it.each([
  ['JSON file', () => build.manifest.files[0].name],
  ['event image', () => build.feed.events[0].imagePath],
])('refuses a damaged %s and leaves the seed alone', (_name, getFileName) => {
  workspace.writeSource({ [`../feed/${getFileName()}`]: 'damaged' });

  expect(() => updateSeed(directories)).toThrow(`Hash mismatch for file "${getFileName()}"`);
  expect(fs.readdirSync(directories.seedDirectory)).toEqual(['stale.webp']);
});

it('refuses a directory without a feed', () => {
  expect(() => updateSeed({ ...directories, feedDirectory: workspace.sourceDirectory })).toThrow(
    'No manifest.json',
  );
});
