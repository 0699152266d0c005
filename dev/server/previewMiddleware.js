import path from 'node:path';
import sirv from 'sirv';
import { createFeedHandler, FAULTS } from '../../test/fakeFeedServer';
import { PROJECT_ROOT } from './metroConfig';

const serveDirectory = directory => sirv(directory, { dev: true });

function mountAt(prefix, handleRequest) {
  return (request, response, next) => {
    if (!request.url.startsWith(`${prefix}/`)) {
      return next();
    }
    request.url = request.url.slice(prefix.length);
    return handleRequest(request, response);
  };
}

function createCommandHandler(feedHandler, sampleFeed) {
  function getSampleFeed() {
    if (!sampleFeed) {
      throw new Error(
        'This feed comes from --feed-directory: rebuild that directory to change it.',
      );
    }
    return sampleFeed;
  }

  const commands = {
    '/move-event': query => getSampleFeed().moveEvent(query.get('title')),
    '/cancel-event': query => getSampleFeed().cancelEvent(query.get('title')),
    '/fail-feed': () => feedHandler.setFault(FAULTS.status(500)),
    '/repair-feed': () => feedHandler.clearFault(),
    '/reset': () => Promise.all([feedHandler.clearFault(), sampleFeed?.reset()]),
  };

  return async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    if (request.method !== 'POST' || !commands[pathname]) {
      response.writeHead(404).end();
      return;
    }
    try {
      await commands[pathname](searchParams);
      response.end();
    } catch (error) {
      response.writeHead(500, { 'Content-Type': 'text/plain' }).end(error.message);
    }
  };
}

/** Serves the page, fonts, feed and control panel commands; other requests go on to Metro. */
export function createPreviewMiddleware({ feedDirectory, sampleFeed }) {
  const feedHandler = createFeedHandler(feedDirectory);
  const iconFontPath =
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

  return [
    mountAt('/feed', feedHandler.handleRequest),
    mountAt('/commands', createCommandHandler(feedHandler, sampleFeed)),
    mountAt('/fonts', serveDirectory(path.join(PROJECT_ROOT, 'src/assets/fonts'))),
    mountAt('/icons', serveDirectory(path.dirname(iconFontPath))),
    serveDirectory(path.join(PROJECT_ROOT, 'dev/page')),
  ];
}
