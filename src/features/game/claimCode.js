// No O, 0, I or 1. The 32 characters divide 256, so a random byte picks each with equal probability.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;

export function createClaimCode(createRandomBytes) {
  return Array.from(createRandomBytes(CODE_LENGTH), byte => ALPHABET[byte % ALPHABET.length]).join(
    '',
  );
}

/** "K7MQ 4XRD" */
export function formatClaimCode(code) {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

/** "K, 7, M, Q, 4, X, R, D", which a screen reader does not pronounce as a word. */
export function spellClaimCode(code) {
  return [...code].join(', ');
}
