import { createSlice } from '@reduxjs/toolkit';

import { recordsReceived } from '../actions';

const EMAIL_POLL_COUNT = 30;

/** The state of the network and of the requests in progress. It is not persisted. */
const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOnline: true,
    isSyncing: false,
    errorCode: null,
    failedRunCount: 0,
    nextRunAt: null,
    pulledReceiptCount: 0,
    remainingReceiptCount: 0,
    queuedEmailReceiptIds: {},
    remainingEmailPollCount: 0,
    readingChecksums: {},
  },
  reducers: {
    networkChanged: (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    },
    syncStarted: (state) => {
      state.isSyncing = true;
      state.pulledReceiptCount = 0;
      state.remainingEmailPollCount = Math.max(0, state.remainingEmailPollCount - 1);
    },
    syncEnded: (state, { payload: errorCode }) => {
      state.isSyncing = false;
      state.errorCode = errorCode;
      state.failedRunCount = errorCode ? state.failedRunCount + 1 : 0;
    },
    syncScheduled: (state, { payload: nextRunAt }) => {
      state.nextRunAt = nextRunAt;
    },
    readingStarted: (state, { payload: checksum }) => {
      state.readingChecksums[checksum] = true;
    },
    readingEnded: (state, { payload: checksum }) => {
      delete state.readingChecksums[checksum];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsReceived, (state, { payload: { receipts, pull } }) => {
      for (const { id, emailState } of receipts) {
        if (emailState === 'queued') {
          state.queuedEmailReceiptIds[id] = true;
          state.remainingEmailPollCount = EMAIL_POLL_COUNT;
        } else {
          delete state.queuedEmailReceiptIds[id];
        }
      }
      if (pull) {
        state.pulledReceiptCount += receipts.length;
        state.remainingReceiptCount = pull.remainingReceiptCount;
      }
    }),
});

export const {
  networkChanged,
  readingEnded,
  readingStarted,
  syncEnded,
  syncScheduled,
  syncStarted,
} = connectionSlice.actions;
export const connectionReducer = connectionSlice.reducer;
