// Android cannot read a row above about 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8,
// so a chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 300_000;

// Only setMany is transactional, so a deletion is first written as an empty chunk.
const TOMBSTONE = '';

const splitIntoChunks = (text) => {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = text.codePointAt(end - 1) > 0xffff;
    chunks.push(text.slice(start, splitsSurrogatePair ? end - 1 : end));
  }
  return chunks;
};

/**
 * @typedef {object} ChunkedStorage
 * @property {(prefix: string) => Promise<Map<string, unknown>>} readValues
 * @property {(values: Map<string, unknown>) => Promise<void>} writeValues One transaction, in which
 *   `undefined` deletes a key. A key's prefix must have been read before.
 */

/**
 * Stores JSON values of any size as rows named `key#chunkIndex`.
 * @param {import('../adapters/types').KeyValueStorage} storage
 * @returns {ChunkedStorage}
 */
export const createChunkedStorage = (storage) => {
  const chunkCounts = new Map();

  const readValues = async (prefix) => {
    const rowKeys = (await storage.getAllKeys()).filter((rowKey) => rowKey.startsWith(prefix));
    const rows = await storage.getMany(rowKeys);
    const chunksByKey = new Map();
    for (const rowKey of rowKeys.filter((candidate) => rows[candidate] !== TOMBSTONE)) {
      const [key, chunkIndex] = rowKey.split('#');
      if (!chunksByKey.has(key)) chunksByKey.set(key, []);
      chunksByKey.get(key)[Number(chunkIndex)] = rows[rowKey];
    }
    const values = new Map();
    chunksByKey.forEach((chunks, key) => {
      chunkCounts.set(key, chunks.length);
      values.set(key, JSON.parse(chunks.join('')));
    });
    return values;
  };

  const writeValues = async (values) => {
    const rows = {};
    const newChunkCounts = new Map();
    values.forEach((value, key) => {
      const chunks = value === undefined ? [] : splitIntoChunks(JSON.stringify(value));
      const rowCount = Math.max(chunks.length, chunkCounts.get(key) ?? 0);
      for (let index = 0; index < rowCount; index += 1) {
        rows[`${key}#${index}`] = chunks[index] ?? TOMBSTONE;
      }
      newChunkCounts.set(key, chunks.length);
    });
    await storage.setMany(rows);
    newChunkCounts.forEach((chunkCount, key) => chunkCounts.set(key, chunkCount));

    const tombstoneKeys = Object.keys(rows).filter((rowKey) => rows[rowKey] === TOMBSTONE);
    // The transaction has committed, and reads skip a tombstone that could not be removed.
    if (tombstoneKeys.length > 0) await Promise.allSettled([storage.removeMany(tombstoneKeys)]);
  };

  return { readValues, writeValues };
};
