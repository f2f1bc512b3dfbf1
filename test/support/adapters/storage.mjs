// Android's CursorWindow cannot return a larger row, although the write succeeds.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

// SQLite's limit on bound parameters, up to Android 11.
const MAX_ENTRIES_PER_WRITE = 999;

// Counts operations and runs the interceptors that select them.
const createOperationCounter = () => {
  const interceptors = [];
  let operationCount = 0;

  const addInterceptor = (intercept, { nth = 1, count = 1 } = {}) =>
    interceptors.push({ intercept, first: operationCount + nth, count });

  return {
    getCount: () => operationCount,
    addFailure: (message, selection) =>
      addInterceptor(() => Promise.reject(new Error(message)), selection),
    addGate: (selection) => {
      let release;
      const gate = new Promise((resolve) => {
        release = resolve;
      });
      addInterceptor(() => gate, selection);
      return release;
    },
    beginOperation: async () => {
      operationCount += 1;
      const selected = interceptors.filter(
        ({ first, count }) => operationCount >= first && operationCount < first + count,
      );
      for (const { intercept } of selected) await intercept();
    },
  };
};

const readValue = (database, key) => {
  const value = database.get(key) ?? null;
  if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
    throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
  }
  return value;
};

/**
 * A write is one `setMany` or `removeMany`, and a read is one `getAllKeys` or `getMany`. A fault
 * takes `{nth, count}`: `count` operations, starting at the `nth` from now. Both default to 1.
 * @returns {{openStorage: (databaseName: string, isRunning: () => boolean) => object, controls: object}}
 */
export const createMemoryStorage = () => {
  const databases = new Map();
  const reads = createOperationCounter();
  const writes = createOperationCounter();
  let writtenByteCount = 0;

  const getDatabase = (databaseName) => {
    if (!databases.has(databaseName)) databases.set(databaseName, new Map());
    return databases.get(databaseName);
  };

  const openStorage = (databaseName, isRunning) => {
    if (!/^[\w.-]+$/.test(databaseName)) {
      throw new Error(`databaseName=${databaseName} is not a valid file name`);
    }
    const database = getDatabase(databaseName);
    return {
      getAllKeys: async () => {
        await reads.beginOperation();
        return [...database.keys()];
      },
      getMany: async (keys) => {
        await reads.beginOperation();
        return Object.fromEntries(keys.map((key) => [key, readValue(database, key)]));
      },
      setMany: async (valuesByKey) => {
        const entries = Object.entries(valuesByKey);
        if (entries.length > MAX_ENTRIES_PER_WRITE) {
          throw new Error(`too many SQL variables: setMany received ${entries.length} entries`);
        }
        const byteCount = entries.flat().reduce((sum, text) => sum + Buffer.byteLength(text), 0);
        await writes.beginOperation();
        if (!isRunning()) return;
        writtenByteCount += byteCount;
        for (const [key, value] of entries) database.set(key, value);
      },
      removeMany: async (keys) => {
        await writes.beginOperation();
        if (!isRunning()) return;
        for (const key of keys) database.delete(key);
      },
    };
  };

  const controls = {
    failWrite: (selection) => writes.addFailure('database or disk is full', selection),
    failRead: (selection) => reads.addFailure('disk I/O error', selection),
    // Both delay the operation until the returned function is called.
    holdWrite: writes.addGate,
    holdRead: reads.addGate,
    getWriteCount: writes.getCount,
    getWrittenByteCount: () => writtenByteCount,
    listDatabaseNames: () => [...databases.keys()],
    // The live Map, so that a test can also corrupt a value.
    getDatabase,
  };

  return { openStorage, controls };
};
