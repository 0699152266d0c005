import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { runReactNative } from '../../tools/release/reactNativeCli';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'stagehop-bundle-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Bundles src/config.js with Metro, evaluates the bundle and returns its FEED_URL. */
function getBundledFeedUrl({ feedUrl, isDebug = false }) {
  const bundlePath = path.join(outputDirectory, 'config.bundle');
  runReactNative(
    [
      'bundle',
      '--platform=android',
      '--entry-file=src/config.js',
      `--dev=${isDebug}`,
      `--bundle-output=${bundlePath}`,
    ],
    { ...process.env, STAGEHOP_FEED_URL: feedUrl },
  );
  // A bundle's last statement requires the entry module, so it evaluates to that module's exports.
  return runInNewContext(readFileSync(bundlePath, 'utf8')).FEED_URL;
}

describe('a release bundle', () => {
  it('takes a changed STAGEHOP_FEED_URL despite the transform cache', () => {
    getBundledFeedUrl({ feedUrl: 'https://old.example.org/' });

    expect(getBundledFeedUrl({ feedUrl: 'https://new.example.org/' })).toBe(
      'https://new.example.org/',
    );
  });

  it('appends a missing trailing slash to the feed URL', () => {
    expect(getBundledFeedUrl({ feedUrl: 'https://example.org/feed' })).toBe(
      'https://example.org/feed/',
    );
  });

  it.each([undefined, 'http://feed.example.org/', 'https://feed.example.org/?key=1'])(
    'fails when STAGEHOP_FEED_URL is %s',
    feedUrl => {
      expect(() => getBundledFeedUrl({ feedUrl })).toThrow(
        'A release bundle requires STAGEHOP_FEED_URL to be an HTTPS URL',
      );
    },
  );
});

describe('a debug bundle', () => {
  it('uses the development feed when STAGEHOP_FEED_URL is unset', () => {
    expect(getBundledFeedUrl({ feedUrl: undefined, isDebug: true })).toBe(
      'http://localhost:8090/feed/',
    );
  });
});
