import { createHash, randomBytes, randomUUID } from 'react-native-quick-crypto';

export function createCrypto() {
  return {
    /** Returns the lowercase hex SHA-256 of the UTF-8 bytes of `text`. */
    computeSha256: text => createHash('sha256').update(text, 'utf8').digest('hex'),
    createRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
    createUuid: () => randomUUID(),
  };
}
