import axios from 'axios';
import { MANIFEST_FILE_NAME, parseJsonFile } from './feedFiles';
import { assertWithinLimit, LIMITS } from './limits';
import { validateManifest } from './validateFeed';

const REQUEST_TIMEOUT_MS = 10_000;
const NOT_MODIFIED = 304;

// React Native sends cookies unless withCredentials is false.
const httpClient = axios.create({ withCredentials: false });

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
      throw Object.assign(new Error(`Request for "${fileName}" failed: ${reason}`), {
        status: error.response?.status,
      });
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

    /** Resolves to `{bytes, contentType}`. An error has `status` if the server answered. */
    async fetchFile(fileName) {
      const response = await requestFile(fileName, { responseType: 'arraybuffer' });
      const bytes = new Uint8Array(response.data);
      assertWithinLimit('fileBytes', bytes.length, `File "${fileName}"`);
      return { bytes, contentType: response.headers['content-type'] ?? '' };
    },
  };
}
