import axios from 'axios';
import { MANIFEST_FILE_NAME, parseJsonFile } from './feedFiles';
import { assertWithinLimit, LIMITS } from './limits';
import { validateManifest } from './validateFeed';

const REQUEST_TIMEOUT_MS = 10_000;
const NOT_MODIFIED = 304;

// React Native sends cookies unless withCredentials is false.
const httpClient = axios.create({ withCredentials: false });

function createRequestError(fileName, reason, response) {
  const error = new Error(`Request for "${fileName}" failed: ${reason}`);
  return Object.assign(error, { status: response?.status });
}

function readBytes(fileName, response) {
  assertWithinLimit('fileBytes', response.data.byteLength, `File "${fileName}"`);
  return new Uint8Array(response.data);
}

export function createFeedClient({ feedUrl, clock }) {
  async function requestFile(fileName, options) {
    const controller = new AbortController();
    let receivedBytes = 0;
    // The timeout option of axios is only an idle timeout on iOS.
    const cancelTimeout = clock.schedule(() => controller.abort(), REQUEST_TIMEOUT_MS);

    try {
      return await httpClient.get(fileName, {
        ...options,
        baseURL: feedUrl,
        signal: controller.signal,
        onDownloadProgress({ loaded, total = 0 }) {
          receivedBytes = Math.max(loaded, total);
          if (receivedBytes > LIMITS.fileBytes) {
            controller.abort();
          }
        },
      });
    } catch (error) {
      assertWithinLimit('fileBytes', receivedBytes, `File "${fileName}"`);
      const reason = axios.isCancel(error)
        ? `timeout after ${REQUEST_TIMEOUT_MS} ms`
        : error.message;
      throw createRequestError(fileName, reason, error.response);
    } finally {
      cancelTimeout();
    }
  }

  return {
    /** Resolves to `{manifest, etag}`, or to null if the manifest still has `etag`. */
    async fetchManifest(etag) {
      const response = await requestFile(MANIFEST_FILE_NAME, {
        // Both platforms cache HTTP responses; a unique query bypasses that cache.
        params: { t: clock.now() },
        headers: etag ? { 'If-None-Match': etag } : {},
        responseType: 'text',
        validateStatus: status => status === 200 || (status === NOT_MODIFIED && Boolean(etag)),
      });
      if (response.status === NOT_MODIFIED) {
        return null;
      }
      assertWithinLimit('fileBytes', response.data.length, `File "${MANIFEST_FILE_NAME}"`);
      const manifest = parseJsonFile(MANIFEST_FILE_NAME, response.data);
      validateManifest(manifest);
      return { manifest, etag: response.headers.etag ?? null };
    },

    /** Resolves to the bytes of a manifest file. The caller checks them against `hash`. */
    async fetchFile({ name, hash }) {
      // A hand-written feed reuses file names, for which an HTTP cache would return the old bytes.
      const response = await requestFile(name, { params: { hash }, responseType: 'arraybuffer' });
      return readBytes(name, response);
    },

    /** Resolves to the bytes of an unlisted image. An error has `status` if the server refused. */
    async fetchImage(imagePath) {
      const response = await requestFile(imagePath, { responseType: 'arraybuffer' });
      const contentType = response.headers['content-type'] ?? '';
      if (contentType.startsWith('text/')) {
        throw createRequestError(imagePath, `expected an image, received ${contentType}`, response);
      }
      return readBytes(imagePath, response);
    },
  };
}
