import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createFakeFileSystem } from '../../dev/fakes/fakeFileSystem';
import { createFileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/helpers/libraryMocks/reactNativeFs'),
);
jest.mock('react-native-quick-base64', () =>
  require('../../test/helpers/libraryMocks/quickBase64'),
);
jest.mock('react-native-quick-crypto', () =>
  require('../../test/helpers/libraryMocks/quickCrypto'),
);

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

describe.each([
  ['the service', createFileSystem],
  ['its fake', createFakeFileSystem],
])('%s', (_, create) => {
  let fileSystem;

  beforeEach(async () => {
    fileSystem = create();
    await fileSystem.createDirectory('files');
  });

  test.each([
    ['non-ASCII text', 'Białas 🎸'],
    ['a byte-order mark', '\uFEFF[]'],
    ['an empty file', ''],
  ])('reads back %s', async (__, text) => {
    await fileSystem.writeFile('files/a', text);

    expect(await fileSystem.readText('files/a')).toBe(text);
  });

  test('writes only the bytes of a view, and hashes them', async () => {
    await fileSystem.writeFile('files/a', Uint8Array.of(0, 97, 98, 99, 255).subarray(1, 4));

    expect(await fileSystem.computeSha256('files/a')).toBe(SHA256_OF_ABC);
  });

  test('replaces a longer file whole', async () => {
    await fileSystem.writeFile('files/a', 'a long text');
    await fileSystem.writeFile('files/a', 'short');

    expect(await fileSystem.readText('files/a')).toBe('short');
  });

  test('lists names and sizes in bytes', async () => {
    await fileSystem.writeFile('files/a', 'ł');

    expect(await fileSystem.listFiles('files')).toEqual([{ name: 'a', size: 2 }]);
  });

  test('keeps the files of a directory that is created again', async () => {
    await fileSystem.writeFile('files/a', 'text');

    await fileSystem.createDirectory('files');

    expect(await fileSystem.hasFile('files/a')).toBe(true);
  });

  test('moves a file', async () => {
    await fileSystem.writeFile('files/a', 'text');

    await fileSystem.moveFile('files/a', 'files/b');

    expect(await fileSystem.listFiles('files')).toEqual([{ name: 'b', size: 4 }]);
  });

  test('deletes a file', async () => {
    await fileSystem.writeFile('files/a', 'text');

    await fileSystem.deleteFile('files/a');

    expect(await fileSystem.hasFile('files/a')).toBe(false);
  });

  test.each([
    ['computeSha256', ['files/missing']],
    ['deleteFile', ['files/missing']],
    ['listFiles', ['missing']],
    ['moveFile', ['files/missing', 'files/b']],
    ['readText', ['files/missing']],
    ['writeFile', ['missing/a', 'text']],
  ])('rejects %s on a missing path', async (name, parameters) => {
    await expect(fileSystem[name](...parameters)).rejects.toMatchObject({
      message: expect.stringContaining('ENOENT'),
    });
  });
});

test('the fake refuses to move onto an existing file, as iOS does', async () => {
  const fileSystem = createFakeFileSystem();
  await fileSystem.createDirectory('files');
  await fileSystem.writeFile('files/a', 'a');
  await fileSystem.writeFile('files/b', 'b');

  await expect(fileSystem.moveFile('files/a', 'files/b')).rejects.toThrow('already exists');
});

test('a directory is excluded from iOS backups', async () => {
  await createFileSystem().createDirectory('files');

  expect(mkdir).toHaveBeenLastCalledWith(`${DocumentDirectoryPath}/content/files`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a file URI is under the current document directory', () => {
  expect(createFileSystem().getFileUri('images/a.png')).toBe(
    `file://${DocumentDirectoryPath}/content/images/a.png`,
  );
});
