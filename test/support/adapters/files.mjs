import { readFileSync } from 'node:fs';
import { posix } from 'node:path';

import { computeSha256 } from './jpeg.mjs';

// Relative to the repository root, where the npm scripts run. Jest has no `import.meta`.
const FONT_DIRECTORY = 'packages/core/fonts';
const DOCUMENTS_URI = 'file:///documents/';

/**
 * @param {{now: () => number}} clock
 * @returns {{files: import('../../../src/adapters/types.js').Files, controls: object}}
 */
export const createMemoryFiles = (clock) => {
  const entriesByUri = new Map();
  let temporaryFileCount = 0;
  let isDiskFull = false;

  const toUri = (path) => `${DOCUMENTS_URI}${path}`;

  const readUri = (uri) => {
    if (!entriesByUri.has(uri)) throw new Error(`ENOENT: no file at uri=${uri}`);
    return entriesByUri.get(uri).bytes.slice();
  };

  const writeUri = (uri, content) => {
    if (isDiskFull) throw new Error(`ENOSPC: no space left for uri=${uri}`);
    entriesByUri.set(uri, { bytes: new Uint8Array(Buffer.from(content)), modifiedAt: clock.now() });
  };

  const listFilePaths = () =>
    [...entriesByUri.keys()]
      .filter((uri) => uri.startsWith(DOCUMENTS_URI))
      .map((uri) => uri.slice(DOCUMENTS_URI.length));

  const files = {
    computeChecksum: async (temporaryUri) => computeSha256(readUri(temporaryUri)),
    moveFile: async (temporaryUri, path) => {
      writeUri(toUri(path), readUri(temporaryUri));
      entriesByUri.delete(temporaryUri);
    },
    hasFile: async (path) => entriesByUri.has(toUri(path)),
    readFile: async (path) => readUri(toUri(path)),
    deleteFile: async (path) => {
      entriesByUri.delete(toUri(path));
    },
    listFiles: async (directory) =>
      listFilePaths()
        .filter((path) => posix.dirname(path) === directory)
        .map((path) => ({
          name: posix.basename(path),
          modifiedAt: entriesByUri.get(toUri(path)).modifiedAt,
        })),
    getFileUri: async (path) => toUri(path),
    createPhotoPart: async (path) =>
      new File([readUri(toUri(path))], 'photo.jpg', { type: 'image/jpeg' }),
    writeTemporaryFile: async (fileName, content) => {
      temporaryFileCount += 1;
      const uri = `file:///cache/${temporaryFileCount}/${fileName}`;
      writeUri(uri, content);
      return uri;
    },
    readFont: async (fileName) => new Uint8Array(readFileSync(`${FONT_DIRECTORY}/${fileName}`)),
  };

  const controls = {
    // Paths under the documents directory.
    listFilePaths,
    readUri,
    removeFile: (path) => entriesByUri.delete(toUri(path)),
    writeFile: (path, content) => writeUri(toUri(path), content),
    // Affects files only. Key-value writes fail through `failWrite`.
    setDiskFull: (isFull) => {
      isDiskFull = isFull;
    },
  };

  return { files, controls };
};
