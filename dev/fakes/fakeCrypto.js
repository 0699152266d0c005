import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, randomBytes } from '@noble/hashes/utils';

/** `data` is text or a Uint8Array. */
export function computeSha256(data) {
  return bytesToHex(sha256(data));
}

export function createFakeCrypto() {
  return {
    computeSha256,
    createRandomBytes: byteCount => randomBytes(byteCount),
    createUuid: () =>
      bytesToHex(randomBytes(16)).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}
