import {
  createReceipt,
  formatReceiptNumber,
  getLocalDay,
  hasPhoto,
  receiptInputSchema,
} from '@kantari/core';

import { applyReceiptItem, createOutboxItem } from '../../sync/outbox';
import { AppError } from '../../utils/AppError';
import { receiptIssued, receiptReopened } from '../actions';
import { copyReceiptToDraft } from '../draftModel';
import { selectDraftDetails } from '../selectors/drafts';
import { selectRecordItems } from '../selectors/outbox';
import { listPhotoChecksums, releasePhotos } from './photos';

/** @import { Thunk } from '../store' */

const MAX_CLOCK_SKEW_MS = 15 * 60 * 1000;
const MAX_OFFLINE_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

const isClockPlausible = (now, { phoneTime, serverTime }) => {
  const isBeforeLastSync = now < serverTime - MAX_CLOCK_SKEW_MS;
  const isLongAfterLastSync = now > serverTime + MAX_OFFLINE_DURATION_MS;
  const isStillAhead = phoneTime > serverTime + MAX_CLOCK_SKEW_MS && now >= phoneTime;
  return !isBeforeLastSync && !isLongAfterLastSync && !isStillAhead;
};

const proposeNumber = ({ company, numbering, session }, issuedAt) => {
  const year = Number(getLocalDay(issuedAt, company.timeZone).slice(0, 4));
  return formatReceiptNumber({
    prefix: session.devicePrefix,
    year,
    number: (numbering[year] ?? 0) + 1,
  });
};

// The schema keeps only the fields that the server takes.
const createReceiptInput = (state, draftId, issuedAt) => {
  const { draft, producer, product, size, tolerancePct, weighings } = selectDraftDetails(
    state,
    draftId,
  );
  if (draft.entry) throw new AppError('entry_unconfirmed', `Draft id=${draftId} has an open entry`);
  const { data, error } = receiptInputSchema.safeParse({
    ...draft,
    provisionalNumber: proposeNumber(state, issuedAt),
    producerId: producer.id,
    sizeId: size?.id ?? null,
    operatorUid: state.session.user.uid,
    issuedAt,
    snapshot: { company: state.company, producer, product, size, tolerancePct },
    weighings,
  });
  if (error)
    throw new AppError('invalid_draft', `Draft id=${draftId} is invalid`, { cause: error });
  return data;
};

const createIssueItems = (input, authorName) => {
  const createItem = (kind, payload) =>
    createOutboxItem({
      kind,
      recordId: input.id,
      producerId: input.producerId,
      payload,
      authorName,
    });
  const photoItems = input.weighings
    .filter(hasPhoto)
    .map(({ id, photoChecksum }) =>
      createItem('photo', { weighingId: id, checksum: photoChecksum }),
    );
  return [createItem('receipt', input), ...photoItems];
};

/**
 * Replaces a draft by a receipt with the same id, and queues it, in one write. A repeated call
 * finds no draft and does nothing. Rejects with the code `implausible_clock`, before it takes a
 * number, when the phone's date contradicts the last sync.
 * @param {string} draftId
 * @param {{isDateConfirmed?: boolean}} [options]
 * @returns {Thunk}
 */
export const issueReceipt =
  (draftId, { isDateConfirmed = false } = {}) =>
  async (dispatch, getState, { commit, getTimestamp, syncRunner }) => {
    const issuedAt = getTimestamp();
    const { drafts, lastPull } = getState();
    if (!isDateConfirmed && !isClockPlausible(Date.parse(issuedAt), lastPull)) {
      throw new AppError(
        'implausible_clock',
        `issuedAt=${issuedAt} contradicts serverTime=${lastPull.serverTime}`,
      );
    }
    await commit((state) => {
      if (!state.drafts[draftId]) return null;
      const input = createReceiptInput(state, draftId, issuedAt);
      const { displayName } = state.session.user;
      return receiptIssued({
        receipt: createReceipt(input, displayName),
        items: createIssueItems(input, displayName),
      });
    });
    // The undo step may hold a photo that the receipt does not have.
    const undo = drafts[draftId]?.undo;
    if (undo) await dispatch(releasePhotos(listPhotoChecksums({ weighings: [undo.weighing] })));
    syncRunner.requestRun();
  };

/**
 * Turns a receipt that the server refused back into a draft, with its corrections applied.
 * @param {string} receiptId
 * @returns {Thunk<import('../draftModel').Draft>}
 */
export const reopenReceipt =
  (receiptId) =>
  async (dispatch, getState, { commit }) => {
    let draft;
    await commit((state) => {
      const items = selectRecordItems(state, receiptId);
      const [firstItem] = items;
      if (firstItem?.kind !== 'receipt' || !firstItem.isBlocked) {
        throw new AppError('receipt_not_blocked', `Receipt id=${receiptId} has no blocked upload`);
      }
      const receipt = items.reduce(
        applyReceiptItem,
        createReceipt(firstItem.payload, firstItem.authorName),
      );
      if (receipt.isVoid) throw new AppError('receipt_void', `Receipt id=${receiptId} is void`);
      draft = copyReceiptToDraft(receipt, receipt.createdAt);
      // With the same id, an attempt whose response was lost cannot lead to a second receipt.
      if (firstItem.lastError.code !== 'id_conflict') draft.id = receiptId;
      return receiptReopened({ receiptId, draft });
    });
    return draft;
  };
