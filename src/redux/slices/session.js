import { createSlice } from '@reduxjs/toolkit';

import { recordsReceived, signedIn } from '../actions';

const sessionSlice = createSlice({
  name: 'session',
  // scopeId outlasts a sign-out, so that the company's unsent work stays loaded and counted.
  initialState: { scopeId: null, user: null, devicePrefix: null, signOutCode: null },
  reducers: {
    signedOut: (state, { payload: signOutCode }) => ({ ...state, user: null, signOutCode }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload: { scopeId, user, devicePrefix } }) => ({
        scopeId,
        user,
        devicePrefix,
        signOutCode: null,
      }))
      .addCase(recordsReceived, (state, { payload: { pull } }) => {
        if (pull && state.user) Object.assign(state.user, pull.user);
      }),
});

export const { signedOut } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
