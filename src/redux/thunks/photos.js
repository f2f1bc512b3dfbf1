import { v4 as uuidv4 } from 'uuid';

import { getPhotoDirectory, getPhotoPath } from '../../storage/photoPaths';
import { AppError } from '../../utils/AppError';

/** @import { Thunk } from '../store' */

const PHOTO_RETENTION_MS = 14 * 24 * 60 * 60 * 1000;

/**
 * @param {import('../draftModel').Draft | import('@kantari/core').Receipt} record
 * @returns {string[]}
 */
export const listPhotoChecksums = ({ weighings, entry, undo }) =>
  [...weighings, entry, undo?.weighing].map((weighing) => weighing?.photoChecksum).filter(Boolean);

// Any other photo was either discarded, or confirmed by the server and can be downloaded again.
const deleteUnreferencedFiles =
  (paths) =>
  async (dispatch, getState, { files, getCommittedState }) => {
    const { drafts, session, unsyncedReceipts } = await getCommittedState();
    const referencedPaths = new Set(
      [...Object.values(drafts), ...Object.values(unsyncedReceipts)]
        .flatMap(listPhotoChecksums)
        .map((checksum) => getPhotoPath(session.scopeId, checksum)),
    );
    // The user may have signed in to another company since the paths were listed.
    const directory = getPhotoDirectory(session.scopeId);
    const unreferencedPaths = paths.filter(
      (path) => path.startsWith(directory) && !referencedPaths.has(path),
    );
    // A file that cannot be deleted now is left to the next eviction.
    await Promise.allSettled(unreferencedPaths.map((path) => files.deleteFile(path)));
  };

/**
 * Deletes those of the photos that no draft or unsent receipt uses.
 * @param {string[]} checksums
 * @returns {Thunk}
 */
export const releasePhotos = (checksums) => (dispatch, getState) => {
  const { scopeId } = getState().session;
  return dispatch(
    deleteUnreferencedFiles(checksums.map((checksum) => getPhotoPath(scopeId, checksum))),
  );
};

/**
 * Frees the space of old photos that the server has.
 * @returns {Thunk}
 */
export const evictOldPhotos =
  () =>
  async (dispatch, getState, { clock, files }) => {
    const directory = getPhotoDirectory(getState().session.scopeId);
    const oldPaths = (await files.listFiles(directory))
      .filter(({ modifiedAt }) => clock.now() - modifiedAt > PHOTO_RETENTION_MS)
      .map(({ name }) => `${directory}/${name}`);
    await dispatch(deleteUnreferencedFiles(oldPaths));
  };

/**
 * Downloads a photo unless the phone has it.
 * @param {string} checksum
 * @returns {Thunk<string>} Its path.
 */
export const ensurePhotoFile =
  (checksum) =>
  async (dispatch, getState, { api, files }) => {
    const { connection, session } = getState();
    const path = getPhotoPath(session.scopeId, checksum);
    if (await files.hasFile(path)) return path;
    if (!connection.isOnline) {
      throw new AppError('server_unreachable', `Cannot download checksum=${checksum} offline`);
    }
    const bytes = new Uint8Array(await api.downloadPhoto(checksum));
    // Moving a complete file means that no reader sees a partial one.
    await files.moveFile(await files.writeTemporaryFile(`${uuidv4()}.jpg`, bytes), path);
    return path;
  };

/**
 * @param {string} checksum
 * @returns {Thunk<string>} A URI that `Image` can show.
 */
export const loadPhotoUri =
  (checksum) =>
  async (dispatch, getState, { files }) =>
    files.getFileUri(await dispatch(ensurePhotoFile(checksum)));
