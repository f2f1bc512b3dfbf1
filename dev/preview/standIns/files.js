import { createStore, del, entries, get, set } from 'idb-keyval';

// The documents directory maps a path to a `File`. A temporary URI is an object URL.
const documents = createStore('documents', 'files');
const fileUrisByPath = new Map();

const fetchBlob = async (uri) => (await fetch(uri)).blob();

const readBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());

/**
 * @param {string} path
 * @returns {Promise<File>} Rejects for a missing file.
 */
const getFile = async (path) => {
  const file = await get(path, documents);
  if (!file) throw new Error(`ENOENT: no such file, path ${path}`);
  return file;
};

/** @type {import('../../../src/adapters/types').Files} */
export const files = {
  computeChecksum: async (temporaryUri) => {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await readBytes(await fetchBlob(temporaryUri)),
    );
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },

  moveFile: async (temporaryUri, path) => {
    const blob = await fetchBlob(temporaryUri);
    await set(path, new File([blob], path.split('/').at(-1), { type: blob.type }), documents);
    fileUrisByPath.delete(path);
    URL.revokeObjectURL(temporaryUri);
  },

  hasFile: async (path) => (await get(path, documents)) !== undefined,

  readFile: async (path) => readBytes(await getFile(path)),

  deleteFile: async (path) => {
    await del(path, documents);
    fileUrisByPath.delete(path);
  },

  listFiles: async (directoryPath) =>
    (await entries(documents))
      .filter(([path, file]) => path === `${directoryPath}/${file.name}`)
      .map(([, file]) => ({ name: file.name, modifiedAt: file.lastModified })),

  getFileUri: async (path) => {
    // As on the phone, a path has one URI, so an image that is shown again does not reload.
    if (!fileUrisByPath.has(path))
      fileUrisByPath.set(path, URL.createObjectURL(await getFile(path)));
    return fileUrisByPath.get(path);
  },

  createPhotoPart: getFile,

  writeTemporaryFile: async (fileName, content) =>
    URL.createObjectURL(new File([content], fileName)),

  readFont: async (fileName) =>
    readBytes(
      await fetchBlob(new URL(`../../../packages/core/fonts/${fileName}`, import.meta.url)),
    ),
};
