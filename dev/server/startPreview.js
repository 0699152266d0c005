import { existsSync } from 'node:fs';
import path from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { runServer } from 'metro';
import { MANIFEST_FILE_NAME } from '../../src/api/feedFiles';
import { DEMO_STAFF_PIN } from '../demoStaffPin';
import { createMetroConfig, PROJECT_ROOT } from './metroConfig';
import { createPreviewMiddleware } from './previewMiddleware';
import { createSampleFeed } from './sampleFeed';

const HOST = '127.0.0.1';
const BUNDLE_PATH = 'dev/index.bundle?platform=web';

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('Expected a number from 0 to 65535.');
  }
  return Number(text);
}

function parseFeedDirectory(directory) {
  if (!existsSync(path.join(directory, MANIFEST_FILE_NAME))) {
    throw new InvalidArgumentError(`Expected a built feed, found no ${MANIFEST_FILE_NAME}.`);
  }
  return path.resolve(directory);
}

async function startPreview({ port, feedDirectory }) {
  const workDirectory = path.join(PROJECT_ROOT, `.generated/preview-${port}`);
  const sampleFeed = feedDirectory ? null : createSampleFeed(workDirectory);
  console.log('Building the feed and the app…');
  await sampleFeed?.reset();

  const { httpServer } = await runServer(createMetroConfig(port), {
    host: HOST,
    unstable_extraMiddleware: createPreviewMiddleware({
      feedDirectory: feedDirectory ?? sampleFeed.outputDirectory,
      sampleFeed,
    }),
  });
  const url = `http://${HOST}:${httpServer.address().port}/`;

  // Bundling before the address is printed lets the page open at once.
  const bundleResponse = await fetch(url + BUNDLE_PATH);
  if (!bundleResponse.ok) {
    throw new Error(`Bundling failed: ${(await bundleResponse.json()).message}`);
  }
  if (sampleFeed) {
    console.log(`Demo staff PIN: ${DEMO_STAFF_PIN}`);
  }
  console.log(`Stagehop preview: ${url}`);
}

program
  .name('npm run dev --')
  .option('--port <number>', 'port of the preview; 0 takes a free one', parsePort, 8090)
  .option(
    '--feed-directory <directory>',
    'serve this feed instead of the sample',
    parseFeedDirectory,
  )
  .action(startPreview)
  .parseAsync()
  .catch(error => program.error(error.message));
