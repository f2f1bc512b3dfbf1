import { parseReceiptNumber } from '@kantari/core';
import { createReducer } from '@reduxjs/toolkit';

import { receiptIssued, recordsReceived } from '../actions';

const recordNumber = (state, { year, number }) => {
  state[year] = Math.max(state[year] ?? 0, number);
};

/** The highest receipt number, per year, that this phone has seen or proposed. */
export const numberingReducer = createReducer({}, (builder) =>
  builder
    .addCase(receiptIssued, (state, { payload: { receipt } }) => {
      recordNumber(state, parseReceiptNumber(receipt.provisionalNumber));
    })
    .addCase(recordsReceived, (state, { payload: { receipts } }) => {
      receipts.forEach((receipt) => recordNumber(state, receipt));
    }),
);
