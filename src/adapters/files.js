import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { decodeBase64, writeAsBase64 } from './base64';
import { deletePath, toAbsolutePath, toFileUri } from './filePaths';

// Android's share sheet can expose only files under the cache directory.
const TEMPORARY_DIRECTORY = `${fileSystem.CachesDirectoryPath}/temporary`;

// The app that receives a shared file may read it long after the share sheet has closed.
const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

const resolvePath = (path) => `${fileSystem.DocumentDirectoryPath}/${path}`;

const readDirectory = async (directory) =>
  (await fileSystem.exists(directory)) ? fileSystem.readDir(directory) : [];

const deleteExpiredTemporaryFiles = async () => {
  const entries = await readDirectory(TEMPORARY_DIRECTORY);
  const expiredEntries = entries.filter(
    ({ mtime }) => Date.now() - Number(mtime) > TEMPORARY_FILE_LIFETIME_MS,
  );
  await Promise.all(expiredEntries.map(({ path }) => deletePath(path)));
};

/** @type {import('./types').Files} */
export const files = {
  computeChecksum: (temporaryUri) => fileSystem.hash(toAbsolutePath(temporaryUri), 'sha256'),

  moveFile: async (temporaryUri, path) => {
    const sourcePath = toAbsolutePath(temporaryUri);
    const destinationPath = resolvePath(path);
    if (!(await fileSystem.exists(sourcePath))) {
      throw new Error(`temporaryUri does not exist: ${temporaryUri}`);
    }
    // iOS backups omit the database, so they omit the files that it refers to as well.
    await fileSystem.mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    // iOS rejects a move onto an existing file.
    await deletePath(destinationPath);
    await fileSystem.moveFile(sourcePath, destinationPath);
  },

  hasFile: (path) => fileSystem.exists(resolvePath(path)),

  readFile: async (path) => decodeBase64(await fileSystem.readFile(resolvePath(path), 'base64')),

  deleteFile: (path) => deletePath(resolvePath(path)),

  listFiles: async (path) => {
    const entries = await readDirectory(resolvePath(path));
    return entries
      .filter((entry) => entry.isFile())
      .map(({ name, mtime }) => ({ name, modifiedAt: Number(mtime) }));
  },

  getFileUri: async (path) => toFileUri(resolvePath(path)),

  createPhotoPart: async (path) => {
    // React Native reports a missing upload file as a network error, which is retried forever.
    if (!(await files.hasFile(path))) throw new Error(`path does not exist: ${path}`);
    return { uri: await files.getFileUri(path), name: 'photo.jpg', type: 'image/jpeg' };
  },

  writeTemporaryFile: async (fileName, content) => {
    await deleteExpiredTemporaryFiles();
    // A new directory per file: the PDF view may hold an earlier file of this name open, and it
    // reloads only when its URI changes.
    const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
    const filePath = `${directory}/${fileName}`;
    await fileSystem.mkdir(directory);
    if (typeof content === 'string') {
      await fileSystem.writeFile(filePath, content, 'utf8');
    } else {
      await fileSystem.writeFile(filePath, '', 'utf8');
      await writeAsBase64(content, (part) => fileSystem.appendFile(filePath, part, 'base64'));
    }
    return toFileUri(filePath);
  },

  readFont: async (fileName) =>
    decodeBase64(
      Platform.OS === 'android'
        ? await fileSystem.readFileAssets(`fonts/${fileName}`, 'base64')
        : await fileSystem.readFile(`${fileSystem.MainBundlePath}/${fileName}`, 'base64'),
    ),
};
