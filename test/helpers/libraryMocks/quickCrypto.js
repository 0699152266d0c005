import { isArrayBuffer } from 'node:util/types';

/* A mock of react-native-quick-crypto, which implements the API of node:crypto. */

export { createHash, randomBytes, randomUUID } from 'node:crypto';

export function bufferToString(buffer, encoding = 'hex') {
  if (!isArrayBuffer(buffer)) {
    throw new TypeError('Parameter "buffer" must be an ArrayBuffer');
  }
  return Buffer.from(buffer).toString(encoding);
}
