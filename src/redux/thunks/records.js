import { applyReceiptItem } from '../../sync/outbox';
import { recordsReceived } from '../actions';
import { selectRecordItems } from '../selectors/outbox';

/** @import { Thunk } from '../store' */

const isPhotoStored = (receipt, item) =>
  item.kind === 'photo' &&
  receipt.weighings.some(
    ({ photoChecksum, photoUrl }) => photoChecksum === item.payload.checksum && photoUrl !== null,
  );

// Works out which items are done, and replays the others over the server's version of their receipt.
const reconcileOutbox = (state, receipts, acknowledgedItem) => {
  const acknowledgedItemIds = acknowledgedItem ? [acknowledgedItem.id] : [];
  const unsyncedReceipts = {};
  const listRemainingItems = (receiptId) =>
    selectRecordItems(state, receiptId).filter(({ id }) => !acknowledgedItemIds.includes(id));

  // Only the receipt's own acknowledgement proves that the server has the same content.
  const isAccepted = ({ id }) =>
    id in state.unsyncedReceipts && !listRemainingItems(id).some(({ kind }) => kind === 'receipt');

  for (const receipt of receipts.filter(isAccepted)) {
    const storedPhotoItems = listRemainingItems(receipt.id).filter((item) =>
      isPhotoStored(receipt, item),
    );
    acknowledgedItemIds.push(...storedPhotoItems.map(({ id }) => id));
    const items = listRemainingItems(receipt.id);
    unsyncedReceipts[receipt.id] =
      items.length > 0 ? items.reduce(applyReceiptItem, receipt) : null;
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
  (dispatch, getState, { commit, receiptStorage }) =>
    commit(async (state) => {
      await receiptStorage.writeReceipts(state.session.scopeId, receipts);
      const outboxChanges = reconcileOutbox(state, receipts, acknowledgedItem);
      return recordsReceived({ company, products, producers, receipts, pull, ...outboxChanges });
    });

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
