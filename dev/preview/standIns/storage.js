import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';

/**
 * @param {string} databaseName
 * @returns {import('../../../src/adapters/types').KeyValueStorage}
 */
export const openStorage = (databaseName) => {
  const store = createStore(`storage.${databaseName}`, 'entries');

  return {
    getAllKeys: () => getKeys(store),
    getMany: async (keys) => {
      const values = await getMany(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) => setMany(Object.entries(entries), store),
    removeMany: (keys) => delMany(keys, store),
  };
};
