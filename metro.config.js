const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// File names are appended to the URL, so it cannot end in a query or a fragment.
const RELEASE_FEED_URL_PATTERN = /^https:\/\/[^\s?#]+$/;

const feedUrl = process.env.STAGEHOP_FEED_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

function assertReleaseFeedUrl() {
  if (!RELEASE_FEED_URL_PATTERN.test(feedUrl) || !URL.canParse(feedUrl)) {
    throw new Error(
      'A release bundle requires STAGEHOP_FEED_URL to be an HTTPS URL with no query or fragment, ' +
        `such as https://feed.example.org/; received "${feedUrl}". See docs/release.md.`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the URL into src/config.js, and Metro's cache key ignores the environment.
  cacheVersion: `feed-url:${feedUrl}`,
  transformer: {
    // Metro calls this once per bundle, before it transforms any module.
    async getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev) {
        assertReleaseFeedUrl();
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});
