import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export function createStorage() {
  const database = createAsyncStorage('stagehop');

  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
  };
}
