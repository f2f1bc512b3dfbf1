import { createLostCorrectionItems } from '../../sync/lostCorrections';
import { applyReceiptItem } from '../../sync/outbox';
import { correctionsRequeued, recordsReceived } from '../actions';
import { selectRecordItems } from '../selectors/outbox';
import { selectHasPermission } from '../selectors/session';

/** @import { Thunk } from '../store' */

// The receipt shows that the server has the item, although its response may never have arrived.
const isItemStored = (receipt, { kind, payload }) => {
  // A reopened receipt keeps its id, but is issued again under another provisional number.
  if (kind === 'receipt') return payload.provisionalNumber === receipt.provisionalNumber;
  if (kind === 'correction') return receipt.corrections.some(({ id }) => id === payload.id);
  return (
    kind === 'photo' &&
    receipt.weighings.some(
      ({ photoChecksum, photoUrl }) => photoChecksum === payload.checksum && photoUrl !== null,
    )
  );
};

const hasStoredCorrections = ({ history }, { id, issuedOn }) =>
  history[issuedOn]?.some((row) => row.revision > 1 && row.id === id);

// A write of its own, because storing the server's version destroys the only other copy.
const requeueLostCorrections =
  (serverReceipts) =>
  (dispatch, getState, { commit, receiptStorage }) =>
    commit(async (state) => {
      const receipts = serverReceipts.filter((receipt) => hasStoredCorrections(state, receipt));
      if (receipts.length === 0 || !selectHasPermission(state, 'weigh')) return null;
      const receiptIds = receipts.map(({ id }) => id);
      const storedReceipts = await receiptStorage.readReceipts(state.session.scopeId, receiptIds);
      const items = storedReceipts.flatMap((stored, index) =>
        createLostCorrectionItems(stored, receipts[index], selectRecordItems(state, stored.id)),
      );
      return items.length > 0 ? correctionsRequeued({ items, storedReceipts }) : null;
    });

// Determines which items are acknowledged, and replays the others over the server's version of their receipt.
const reconcileOutbox = (state, receipts, acknowledgedItem) => {
  const acknowledgedItemIds = acknowledgedItem ? [acknowledgedItem.id] : [];
  const unsyncedReceipts = {};
  const listRemainingItems = (receiptId) =>
    selectRecordItems(state, receiptId).filter(({ id }) => !acknowledgedItemIds.includes(id));

  for (const receipt of receipts.filter(({ id }) => id in state.unsyncedReceipts)) {
    const storedItems = listRemainingItems(receipt.id).filter((item) =>
      isItemStored(receipt, item),
    );
    acknowledgedItemIds.push(...storedItems.map(({ id }) => id));
    const items = listRemainingItems(receipt.id);
    const hasOtherContent = items.some(({ kind }) => kind === 'receipt');
    if (!hasOtherContent) {
      unsyncedReceipts[receipt.id] =
        items.length > 0 ? items.reduce(applyReceiptItem, receipt) : null;
    }
  }
  if (acknowledgedItem && listRemainingItems(acknowledgedItem.recordId).length === 0) {
    unsyncedReceipts[acknowledgedItem.recordId] = null;
  }
  return { acknowledgedItemIds, unsyncedReceipts };
};

/**
 * Stores records from the server. Whole receipts are written first, so a history row always has
 * its receipt, and the cursor advances only together with the rows.
 * @param {Partial<import('@kantari/core').SyncPage>} records
 * @param {{acknowledgedItem?: import('../../sync/outbox').OutboxItem, pull?: object}} [origin]
 * @returns {Thunk}
 */
export const receiveRecords =
  (
    { company = null, products = [], producers = [], receipts = [] },
    { acknowledgedItem, pull } = {},
  ) =>
  async (dispatch, getState, { commit, receiptStorage }) => {
    if (receipts.length > 0) await dispatch(requeueLostCorrections(receipts));
    await commit(async (state) => {
      await receiptStorage.writeReceipts(state.session.scopeId, receipts);
      const outboxChanges = reconcileOutbox(state, receipts, acknowledgedItem);
      return recordsReceived({ company, products, producers, receipts, pull, ...outboxChanges });
    });
  };

/**
 * Loads whole receipts, with their unsent changes applied.
 * @param {string[]} receiptIds
 * @returns {Thunk<(import('@kantari/core').Receipt | null)[]>}
 */
export const loadReceipts =
  (receiptIds) =>
  async (dispatch, getState, { receiptStorage }) => {
    const { session, unsyncedReceipts } = getState();
    const storedReceipts = await receiptStorage.readReceipts(session.scopeId, receiptIds);
    return receiptIds.map(
      (receiptId, index) => unsyncedReceipts[receiptId] ?? storedReceipts[index],
    );
  };

/**
 * @param {string} receiptId
 * @returns {Thunk<import('@kantari/core').Receipt | null>}
 */
export const loadReceipt = (receiptId) => async (dispatch) => {
  const [receipt] = await dispatch(loadReceipts([receiptId]));
  return receipt;
};
