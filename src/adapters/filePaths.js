import { exists, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

/**
 * Converts an absolute path to a percent-encoded `file://` URI.
 * @param {string} absolutePath
 * @returns {string}
 */
export const toFileUri = (absolutePath) =>
  FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');

/**
 * Converts a `file://` URI to a path. The file system module does not decode URIs itself.
 * @param {string} fileUri
 * @returns {string}
 */
export const toAbsolutePath = (fileUri) => decodeURIComponent(fileUri.slice(FILE_SCHEME.length));

/**
 * Deletes a file or a directory with its content. Resolves when `absolutePath` does not exist.
 * @param {string} absolutePath
 * @returns {Promise<void>}
 */
export const deletePath = async (absolutePath) => {
  try {
    await unlink(absolutePath);
  } catch (error) {
    // Android reports a missing file without the ENOENT code.
    if (await exists(absolutePath)) throw error;
  }
};
