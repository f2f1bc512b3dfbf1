import { createReducer, isAnyOf } from '@reduxjs/toolkit';

import { receiptChanged, receiptIssued, receiptReopened, recordsReceived } from '../actions';

/** Each receipt that has outbox items, as it will be once they are sent. */
export const unsyncedReceiptsReducer = createReducer({}, (builder) =>
  builder
    .addCase(receiptReopened, (state, { payload: { receiptId } }) => {
      delete state[receiptId];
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
