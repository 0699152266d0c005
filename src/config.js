// Served by `npm run dev`. metro.config.js refuses a release bundle that would fall back to it.
const DEVELOPMENT_FEED_URL = 'http://localhost:8090/feed/';

// Babel replaces the environment variable with its value at bundle time.
const configuredFeedUrl = process.env.STAGEHOP_FEED_URL || DEVELOPMENT_FEED_URL;

/** URL of the directory that holds manifest.json, with a trailing slash. */
export const FEED_URL = configuredFeedUrl.replace(/\/?$/, '/');
