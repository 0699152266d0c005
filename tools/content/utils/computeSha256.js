import { createHash } from 'node:crypto';

/** Returns the lowercase hex SHA-256 of a Buffer or of UTF-8 text. */
export function computeSha256(data) {
  return createHash('sha256').update(data).digest('hex');
}
