// In-memory replacement for @dr.pogodin/react-native-fs. Where its Android and iOS modules differ,
// this has the stricter behaviour. Like them, it does not decode a percent-encoded URI.
import { createHash } from 'node:crypto';
import { posix } from 'node:path';

export const CachesDirectoryPath = '/app data/cache';
export const DocumentDirectoryPath = '/app data/documents';
export const MainBundlePath = '/Kantari.app';
export const ASSETS_DIRECTORY = '/assets';

// A directory is an entry without content.
const entries = new Map();

const getEntry = (path) => {
  if (!entries.has(path)) throw new Error(`File does not exist: ${path}`);
  return entries.get(path);
};

const addDirectory = (path) => {
  if (entries.has(path)) return;
  entries.set(path, { mtime: new Date() });
  addDirectory(posix.dirname(path));
};

/** Test access to the stored files. */
export const disk = {
  reset() {
    entries.clear();
    [CachesDirectoryPath, DocumentDirectoryPath].forEach(addDirectory);
  },
  addFile(path, content, mtime = new Date()) {
    addDirectory(posix.dirname(path));
    entries.set(path, { content: Buffer.from(content), mtime });
  },
  readUri: (uri) => getEntry(decodeURIComponent(uri.replace('file://', ''))).content,
  listFilePaths: () => [...entries.keys()].filter((path) => entries.get(path).content),
};

export const exists = jest.fn(async (path) => entries.has(path));

export const mkdir = jest.fn(async (path) => addDirectory(path));

export const hash = jest.fn(async (path, algorithm) =>
  createHash(algorithm).update(getEntry(path).content).digest('hex'),
);

export const readFile = jest.fn(async (path, encoding) =>
  getEntry(path).content.toString(encoding),
);

export const readFileAssets = jest.fn((path, encoding) =>
  readFile(`${ASSETS_DIRECTORY}/${path}`, encoding),
);

export const writeFile = jest.fn(async (path, content, encoding) => {
  getEntry(posix.dirname(path));
  disk.addFile(path, Buffer.from(content, encoding));
});

export const appendFile = jest.fn(async (path, content, encoding) => {
  disk.addFile(path, Buffer.concat([getEntry(path).content, Buffer.from(content, encoding)]));
});

export const moveFile = jest.fn(async (sourcePath, destinationPath) => {
  getEntry(posix.dirname(destinationPath));
  if (entries.has(destinationPath)) throw new Error(`File already exists: ${destinationPath}`);
  entries.set(destinationPath, getEntry(sourcePath));
  entries.delete(sourcePath);
});

export const unlink = jest.fn(async (path) => {
  getEntry(path);
  [...entries.keys()]
    .filter((entryPath) => `${entryPath}/`.startsWith(`${path}/`))
    .forEach((entryPath) => entries.delete(entryPath));
});

export const readDir = jest.fn(async (directory) => {
  getEntry(directory);
  return [...entries]
    .filter(([path]) => posix.dirname(path) === directory)
    .map(([path, { content, mtime }]) => ({
      path,
      mtime,
      name: posix.basename(path),
      size: content?.length ?? 4096,
      isFile: () => content !== undefined,
    }));
});
