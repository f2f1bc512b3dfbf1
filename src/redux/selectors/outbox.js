import { createSelector } from '@reduxjs/toolkit';

/** @import { OutboxItem } from '../../sync/outbox' */
/** @import { RootState } from '../rootReducer' */

const NO_ITEMS = [];

/** @type {(state: RootState) => OutboxItem[]} */
export const selectOutboxItems = createSelector([(state) => state.outbox], (outbox) =>
  Object.values(outbox).sort((a, b) => a.sequence - b.sequence),
);

/** @type {(state: RootState) => Map<string, OutboxItem[]>} */
export const selectItemsByRecordId = createSelector([selectOutboxItems], (items) => {
  const itemsByRecordId = new Map(items.map(({ recordId }) => [recordId, []]));
  items.forEach((item) => itemsByRecordId.get(item.recordId).push(item));
  return itemsByRecordId;
});

/** @type {(state: RootState, recordId: string) => OutboxItem[]} */
export const selectRecordItems = (state, recordId) =>
  selectItemsByRecordId(state).get(recordId) ?? NO_ITEMS;

/** @type {(state: RootState, recordId: string) => OutboxItem | undefined} */
export const selectBlockedItem = (state, recordId) =>
  selectRecordItems(state, recordId).find(({ isBlocked }) => isBlocked);

/**
 * The number of receipts and producers with unsent items.
 * @type {(state: RootState) => number}
 */
export const selectPendingCount = (state) => selectItemsByRecordId(state).size;
