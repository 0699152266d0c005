import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

describe.each([
  ['the service', createStorage],
  ['its fake', createFakeStorage],
])('%s', (_, create) => {
  test('resolves to null for an absent key', async () => {
    expect(await create().getItem('absent')).toBeNull();
  });

  test('reads back the last value', async () => {
    const storage = create();

    await storage.setItem('key', 'first');
    await storage.setItem('key', 'second');

    expect(await storage.getItem('key')).toBe('second');
  });
});

test('the database keeps its name, under which installed apps hold their records', async () => {
  await createAsyncStorage('stagehop').setItem('earlier', 'value');

  expect(await createStorage().getItem('earlier')).toBe('value');
});
