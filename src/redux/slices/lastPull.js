import { createSlice } from '@reduxjs/toolkit';

import { recordsReceived } from '../actions';

const lastPullSlice = createSlice({
  name: 'lastPull',
  initialState: {
    cursor: 0,
    isFirstSyncComplete: false,
    phoneTime: null,
    serverTime: null,
    notices: [],
  },
  reducers: {
    noticeDismissed: (state, { payload: noticeId }) => {
      state.notices = state.notices.filter(({ id }) => id !== noticeId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsReceived, (state, { payload: { pull } }) => {
      if (!pull) return;
      state.cursor = pull.cursor;
      state.isFirstSyncComplete ||= !pull.hasMore;
      state.phoneTime = pull.phoneTime;
      state.serverTime = Date.parse(pull.serverTime);
      state.notices = pull.notices;
    }),
});

export const { noticeDismissed } = lastPullSlice.actions;
export const lastPullReducer = lastPullSlice.reducer;
