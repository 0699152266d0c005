import { createFakeCrypto } from '../../dev/fakes/fakeCrypto';
import { createCrypto } from './crypto';

jest.mock('react-native-quick-crypto', () =>
  require('../../test/helpers/libraryMocks/quickCrypto'),
);

describe.each([
  ['the service', createCrypto()],
  ['its fake', createFakeCrypto()],
])('%s', (_, crypto) => {
  test('hashes the UTF-8 bytes of text to lowercase hex', () => {
    expect(crypto.computeSha256('Białas')).toBe(
      'a1ae8b3213d5daa024dcebb18cad96084ef033e3ddcdfb6e8e5737098e7971d0',
    );
  });

  test('creates a plain Uint8Array of random bytes', () => {
    const bytes = crypto.createRandomBytes(16);

    expect([bytes.constructor.name, bytes.length]).toEqual(['Uint8Array', 16]);
    expect(crypto.createRandomBytes(16)).not.toEqual(bytes);
  });

  test('creates a version 4 UUID', () => {
    expect(crypto.createUuid()).toMatch(
      /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
    );
  });
});
