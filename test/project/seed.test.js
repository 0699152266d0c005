import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { buildFeed } from '../../tools/content/buildFeed';
import { SEED_DIRECTORY } from '../../tools/content/feed/seedDirectory';
import { updateSeed } from '../../tools/content/updateSeed';
import { computeSha256 } from '../../tools/content/utils/computeSha256';

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');

const readText = (directory, name) => fs.readFileSync(path.join(directory, name), 'utf8');
const readJson = (directory, name) => JSON.parse(readText(directory, name));

/** The manifest is left out: its version, time and PIN hash differ in every build. */
function hashSeedFiles(seedDirectory) {
  const names = fs.readdirSync(seedDirectory).filter(name => !/^(\.|manifest\.json$)/.test(name));
  return names.map(name => [name, computeSha256(fs.readFileSync(path.join(seedDirectory, name)))]);
}

// The build reuses the seed's image for every source image that the lock file knows, so the result
// does not depend on this machine's image encoder.
describe('the committed seed (if this fails, run "build" on content/, then "update-seed")', () => {
  let temporaryDirectory;
  let rebuiltSeedDirectory;

  beforeAll(async () => {
    temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'stagehop-seed-'));
    rebuiltSeedDirectory = path.join(temporaryDirectory, 'seed');
    const sourceDirectory = path.join(temporaryDirectory, 'content');
    const outputDirectory = path.join(temporaryDirectory, 'feed');
    fs.cpSync(CONTENT_DIRECTORY, sourceDirectory, { recursive: true });
    await buildFeed({ sourceDirectory, outputDirectory, staffPin: '0000' });
    updateSeed({ feedDirectory: outputDirectory, seedDirectory: rebuiltSeedDirectory });
  });

  afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

  it('holds the files that content/ builds to', () => {
    expect(hashSeedFiles(SEED_DIRECTORY)).toEqual(hashSeedFiles(rebuiltSeedDirectory));
  });

  it('lists those files in its manifest', () => {
    const expectedFiles = readJson(rebuiltSeedDirectory, 'manifest.json').files;

    expect(readJson(SEED_DIRECTORY, 'manifest.json').files).toEqual(expectedFiles);
  });

  it('belongs to the edition of the lock file', () => {
    const { festivalId } = readJson(CONTENT_DIRECTORY, 'content.lock.json');

    expect(readJson(SEED_DIRECTORY, 'manifest.json').festivalId).toBe(festivalId);
  });
});
