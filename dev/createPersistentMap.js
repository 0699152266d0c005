import { get, set } from 'idb-keyval';

/** Resolves to a Map that is saved in IndexedDB, so a page reload acts as an app restart. */
export async function createPersistentMap(key) {
  const map = new Map(await get(key));

  for (const methodName of ['set', 'delete']) {
    map[methodName] = (...values) => {
      const result = Map.prototype[methodName].apply(map, values);
      set(key, [...map]);
      return result;
    };
  }
  return map;
}
