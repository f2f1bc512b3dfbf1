import { v4 as uuidv4 } from 'uuid';

import { getPhotoPath } from '../../storage/photoPaths';
import { isAuthenticationError, isPermanentError } from '../../sync/retryPolicy';
import { uploadPhoto } from '../../sync/sendItem';
import { readingEnded, readingStarted } from '../slices/connection';
import { photoAttached, readingReceived } from '../slices/drafts';
import { commitDraftAction, updateDraft } from './drafts';
import { assertEntryIsAllowed } from './weighings';

/** @import { Thunk } from '../store' */

const REFUSED_READING = { readKg: null, confidence: 0 };

const requestReading = async (transport, weighingId, checksum) => {
  try {
    await uploadPhoto(transport, { weighingId, checksum });
    return await transport.api.readPhoto(weighingId, { checksum });
  } catch (error) {
    if (isPermanentError(error)) return REFUSED_READING;
    throw error;
  }
};

/**
 * Reads the entry's photo if its reading is pending. It never rejects: after a failure the reading
 * stays pending, and the server reads the photo once it has the receipt.
 * @param {string} draftId
 * @returns {Thunk}
 */
export const readEntryPhoto =
  (draftId) =>
  async (dispatch, getState, { api, commit, files, syncRunner }) => {
    const { connection, drafts, session } = getState();
    const { id, photoChecksum, readConfidence } = drafts[draftId]?.entry ?? {};
    const isPending =
      photoChecksum && readConfidence === null && !connection.readingChecksums[photoChecksum];
    if (!isPending || !connection.isOnline) return;

    dispatch(readingStarted(photoChecksum));
    try {
      const reading = await requestReading(
        { api, files, scopeId: session.scopeId },
        id,
        photoChecksum,
      );
      await commit(readingReceived({ draftId, photoChecksum, ...reading }));
    } catch (error) {
      if (isAuthenticationError(error)) syncRunner.requestRun();
    } finally {
      dispatch(readingEnded(photoChecksum));
    }
  };

const attachPhoto =
  (draftId, getTemporaryUri) =>
  async (dispatch, getState, { files }) => {
    try {
      const temporaryUri = await getTemporaryUri();
      if (temporaryUri === null) return;
      const photoChecksum = await files.computeChecksum(temporaryUri);
      await files.moveFile(temporaryUri, getPhotoPath(getState().session.scopeId, photoChecksum));
      await dispatch(
        commitDraftAction(photoAttached({ draftId, photoChecksum, newWeighingId: uuidv4() })),
      );
      dispatch(readEntryPhoto(draftId));
    } finally {
      await dispatch(updateDraft(draftId, { isCapturing: false }));
    }
  };

/**
 * Photographs the scale for the open entry, or else for a new bin. The reading follows in the
 * background.
 * @param {string} draftId
 * @returns {Thunk}
 */
export const takePhoto =
  (draftId) =>
  async (dispatch, getState, { camera }) => {
    assertEntryIsAllowed(getState().drafts[draftId]);
    // Android may terminate the app behind the camera.
    await dispatch(updateDraft(draftId, { isCapturing: true }));
    return dispatch(attachPhoto(draftId, () => camera.capturePhoto()));
  };

/**
 * Continues a capture during which the app was terminated.
 * @returns {Thunk<import('../draftModel').Draft | null>} The interrupted draft.
 */
export const recoverCapture =
  () =>
  async (dispatch, getState, { camera }) => {
    const draft = Object.values(getState().drafts).find(({ isCapturing }) => isCapturing);
    if (!draft) return null;
    await dispatch(attachPhoto(draft.id, () => camera.recoverPhoto()));
    return getState().drafts[draft.id];
  };
