import { createClaimCode } from './claimCode';

const createCodeOfByte = byte => createClaimCode(count => new Uint8Array(count).fill(byte));
const characters = Array.from({ length: 256 }, (_, byte) => createCodeOfByte(byte)[0]);

test('a claim code has one character for each of 8 random bytes', () => {
  const createBytes = count => Uint8Array.from({ length: count }, (_, index) => index);

  expect(createClaimCode(createBytes)).toBe('ABCDEFGH');
});

test('no byte gives O, 0, I or 1', () => {
  expect([...new Set(characters)].join('')).toBe('ABCDEFGHJKLMNPQRSTUVWXYZ23456789');
});

test('every character is given by 8 of the 256 byte values', () => {
  const counts = characters.map(
    character => characters.filter(other => other === character).length,
  );

  expect(new Set(counts)).toEqual(new Set([8]));
});
