import { getWeighingErrorCode, LIMITS, weighingValuesSchema } from '@kantari/core';
import { v4 as uuidv4 } from 'uuid';

import { AppError } from '../../utils/AppError';
import { getTareWeights } from '../draftModel';
import {
  changeUndone,
  entryConfirmed,
  entryOpened,
  entryUpdated,
  weighingRemoved,
} from '../slices/drafts';
import { commitDraftAction, updateDraft } from './drafts';

/** @import { Thunk } from '../store' */

/**
 * Throws with the code `too_many_weighings` unless the draft has an entry or room for a new one.
 * @param {import('../draftModel').Draft} draft
 */
export const assertEntryIsAllowed = ({ id, entry, weighings }) => {
  if (!entry && weighings.length >= LIMITS.maxWeighingCount) {
    throw new AppError(
      'too_many_weighings',
      `Draft id=${id} has the maximum of ${weighings.length} weighings`,
    );
  }
};

/**
 * Opens the entry for a new bin without a photo.
 * @param {string} draftId
 * @returns {Thunk}
 */
export const startManualEntry = (draftId) => async (dispatch, getState) => {
  assertEntryIsAllowed(getState().drafts[draftId]);
  await dispatch(commitDraftAction(entryOpened({ draftId, weighingId: uuidv4() })));
};

/**
 * Opens the entry on a confirmed bin. An entry that is already open is kept instead.
 * @param {string} draftId
 * @param {string} weighingId
 * @returns {Thunk}
 */
export const editWeighing = (draftId, weighingId) =>
  commitDraftAction(entryOpened({ draftId, weighingId }));

/**
 * @param {string} draftId
 * @param {{grossText?: string | null, cratesText?: string, containerTareKg?: number | null}} changes
 * @returns {Thunk}
 */
export const updateEntry = (draftId, changes) =>
  commitDraftAction(entryUpdated({ draftId, changes }));

/**
 * @param {string} draftId
 * @returns {Thunk}
 */
export const discardEntry = (draftId) => updateDraft(draftId, { entry: null });

/**
 * Turns the entry into a bin. A repeated call finds no entry and does nothing.
 * @param {string} draftId
 * @param {{grossKg: number, crates: number}} values The numbers on the screen, so that a reading
 *   that arrives during the tap is never saved unseen.
 * @returns {Thunk}
 */
export const confirmEntry =
  (draftId, values) =>
  async (dispatch, getState, { getCommittedState, getTimestamp }) => {
    const draft = (await getCommittedState()).drafts[draftId];
    if (!draft?.entry) return;
    const weighing = weighingValuesSchema.parse({
      ...values,
      ...getTareWeights(draft, draft.entry),
    });
    const errorCode = getWeighingErrorCode(weighing);
    if (errorCode)
      throw new AppError('invalid_weighing', `grossKg=${values.grossKg} breaks rule ${errorCode}`);
    await dispatch(
      commitDraftAction(entryConfirmed({ draftId, values, confirmedAt: getTimestamp() })),
    );
  };

/**
 * @param {string} draftId
 * @param {string} weighingId
 * @returns {Thunk}
 */
export const removeWeighing = (draftId, weighingId) =>
  commitDraftAction(weighingRemoved({ draftId, weighingId }));

/**
 * Restores the bin that was last edited, photographed again or removed.
 * @param {string} draftId
 * @returns {Thunk}
 */
export const undoChange = (draftId) => commitDraftAction(changeUndone({ draftId }));

/**
 * Makes the last change final, which deletes a photo that it replaced.
 * @param {string} draftId
 * @returns {Thunk}
 */
export const clearUndo = (draftId) => updateDraft(draftId, { undo: null });

/**
 * @param {string} draftId
 * @returns {Thunk<boolean>} Whether the draft has an entry that no failed write can take back.
 */
export const hasStoredEntry =
  (draftId) =>
  async (dispatch, getState, { getCommittedState }) =>
    Boolean((await getCommittedState()).drafts[draftId]?.entry);
