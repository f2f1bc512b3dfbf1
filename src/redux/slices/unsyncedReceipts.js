import { createReducer, isAnyOf } from '@reduxjs/toolkit';

import {
  correctionsRequeued,
  receiptChanged,
  receiptIssued,
  receiptReopened,
  recordsReceived,
} from '../actions';

/** Each receipt that has outbox items, as it will be once they are sent. */
export const unsyncedReceiptsReducer = createReducer({}, (builder) =>
  builder
    .addCase(receiptReopened, (state, { payload: { receiptId } }) => {
      delete state[receiptId];
    })
    .addCase(correctionsRequeued, (state, { payload: { items, storedReceipts } }) => {
      for (const { recordId } of items) {
        state[recordId] ??= storedReceipts.find(({ id }) => id === recordId);
      }
    })
    .addCase(recordsReceived, (state, { payload: { unsyncedReceipts } }) => {
      for (const [receiptId, receipt] of Object.entries(unsyncedReceipts)) {
        if (receipt) state[receiptId] = receipt;
        else delete state[receiptId];
      }
    })
    .addMatcher(isAnyOf(receiptIssued, receiptChanged), (state, { payload: { receipt } }) => {
      state[receipt.id] = receipt;
    }),
);
