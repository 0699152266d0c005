import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { buildFeed } from '../buildFeed';
import { readFeed, readManifest } from '../feed/readFeed';
import { listFileNames, writeFileWithDirectory } from '../utils/files';

/** Thursday to Sunday. */
const FESTIVAL = {
  id: 'test-2027',
  name: 'Test Days',
  timeZone: 'Europe/Warsaw',
  startDate: '2027-05-20',
  endDate: '2027-05-23',
};

const temporaryDirectories = [];

afterEach(() => {
  temporaryDirectories.splice(0).forEach(directory => fs.rmSync(directory, { recursive: true }));
});

export const createCsv = (...lines) => `${lines.join('\n')}\n`;

export const createEventsCsv = (...rows) => createCsv('title,stage,day,time', ...rows);

export const createFestivalJson = overrides => JSON.stringify({ ...FESTIVAL, ...overrides });

export function createSvg(width, height, color = 'teal') {
  const size = `width="${width}" height="${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><rect ${size} fill="${color}"/></svg>`;
}

/** Creates a minimal source directory with `files` on top, and an output directory path. */
export function createWorkspace(files = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'stagehop-content-'));
  temporaryDirectories.push(directory);
  const sourceDirectory = path.join(directory, 'source');
  const outputDirectory = path.join(directory, 'feed');

  /** A null content deletes the file. */
  function writeSource(sourceFiles) {
    for (const [name, content] of Object.entries(sourceFiles)) {
      const filePath = path.join(sourceDirectory, name);
      if (content === null) {
        fs.rmSync(filePath, { force: true });
      } else {
        writeFileWithDirectory(filePath, content);
      }
    }
  }

  /** Applies `changedFiles`, builds, and adds the published `manifest` and `feed` to the result. */
  async function build(changedFiles = {}, options = {}) {
    writeSource(changedFiles);
    const buildOptions = { sourceDirectory, outputDirectory, staffPin: '0420', ...options };
    const result = await buildFeed(buildOptions);
    const manifest = readManifest(buildOptions.outputDirectory);
    return { ...result, manifest, feed: readFeed(buildOptions.outputDirectory, manifest).feed };
  }

  writeSource({
    'festival.json': createFestivalJson(),
    'events.csv': createEventsCsv('Neon Owls,Main,Friday,20:00 - 21:00'),
    ...files,
  });
  const listOutputFiles = () => listFileNames(outputDirectory);
  return { directory, sourceDirectory, outputDirectory, writeSource, build, listOutputFiles };
}

/** Builds `files` once, in a workspace of their own. */
export const buildOnce = (files, options) => createWorkspace(files).build({}, options);
