import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Each key is one SQL variable, and SQLite allows 999 per statement up to Android 11.
const MAX_KEYS_PER_STATEMENT = 999;

const splitIntoBatches = (keys) => {
  const batches = [];
  for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_STATEMENT) {
    batches.push(keys.slice(offset, offset + MAX_KEYS_PER_STATEMENT));
  }
  return batches;
};

/**
 * Opens a key-value database, and creates it at the first write.
 * @param {string} databaseName
 * @returns {import('./types').KeyValueStorage}
 */
export const openStorage = (databaseName) => {
  // The library uses the name as a path segment.
  const storage = createAsyncStorage(encodeURIComponent(databaseName));

  return {
    getAllKeys: () => storage.getAllKeys(),

    getMany: async (keys) => {
      const entries = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(entries, await storage.getMany(batch));
      }
      return entries;
    },

    setMany: (entries) => storage.setMany(entries),

    removeMany: async (keys) => {
      for (const batch of splitIntoBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
};
