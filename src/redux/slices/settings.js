import { createSlice } from '@reduxjs/toolkit';

import { signedIn } from '../actions';

const settingsSlice = createSlice({
  name: 'settings',
  // Null means that the user has not chosen, so the default applies.
  initialState: { language: null, serverUrl: null },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    // An update with another default address must not redirect the session's token and outbox.
    builder.addCase(signedIn, (state, { payload: { serverUrl } }) => ({ ...state, serverUrl })),
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
