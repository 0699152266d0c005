import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

const CONTENT_TYPES = { '.json': 'application/json', '.png': 'image/png', '.webp': 'image/webp' };

/** A fault gets `{response, bytes, sendFile}` and answers in its own way, or never. */
export const FAULTS = {
  delay: delayMs => request => setTimeout(request.sendFile, delayMs),
  status: status => request => request.response.writeHead(status).end(),
  wrongHash: () => request =>
    request.response.end(Buffer.concat([request.bytes, Buffer.from(' ')])),
  noResponse: () => () => {},
  captivePortal: () => request =>
    request.response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>Sign in</html>'),
  truncatedBody: () => request => request.response.end(request.bytes.subarray(0, -10)),
  connectionReset: () => request => {
    request.response.writeHead(200, { 'Content-Length': request.bytes.length });
    request.response.write(request.bytes.subarray(0, -10), () => request.response.destroy());
  },
};

/** Serves `directory` as a static host does, with ETags. `requests` records each request. */
export function createFeedHandler(directory) {
  const requests = [];
  let activeFault = null;

  async function handleRequest(request, response) {
    // URL parsing resolves ".." segments, so the file name stays inside the directory.
    const fileName = new URL(request.url, 'http://localhost').pathname.slice(1);
    const record = { fileName, url: request.url, headers: request.headers, status: null };
    requests.push(record);
    response.on('finish', () => (record.status = response.statusCode));

    const bytes = await readFile(path.join(directory, fileName)).catch(() => null);

    function sendFile() {
      if (!bytes) {
        response.writeHead(404).end();
        return;
      }
      const etag = `"${createHash('sha256').update(bytes).digest('hex')}"`;
      const contentType = CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream';
      const status = request.headers['if-none-match'] === etag ? 304 : 200;
      response.writeHead(status, { ETag: etag, 'Content-Type': contentType }).end(bytes);
    }

    if (activeFault?.fileNamePattern.test(fileName)) {
      activeFault.fault({ response, bytes, sendFile });
    } else {
      sendFile();
    }
  }

  return {
    handleRequest,
    requests,
    setFault(fault, fileNamePattern = /./) {
      activeFault = { fault, fileNamePattern };
    },
    /** Suspends the matching requests and returns their list. `sendFile` answers one. */
    suspendRequests(fileNamePattern = /./) {
      const suspendedRequests = [];
      activeFault = { fault: request => suspendedRequests.push(request), fileNamePattern };
      return suspendedRequests;
    },
    clearFault() {
      activeFault = null;
    },
  };
}

export async function startFakeFeedServer(directory) {
  const handler = createFeedHandler(directory);
  const server = createServer(handler.handleRequest);
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));

  return {
    ...handler,
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
}
