import { combineReducers } from '@reduxjs/toolkit';

import { COMPANY_SLICE_NAMES } from '../storage/stateStorage';
import { signedIn, stateRolledBack } from './actions';
import { connectionReducer } from './slices/connection';
import { draftsReducer } from './slices/drafts';
import { lastPullReducer } from './slices/lastPull';
import { numberingReducer } from './slices/numbering';
import { outboxReducer } from './slices/outbox';
import {
  companyReducer,
  historyReducer,
  producersReducer,
  productsReducer,
} from './slices/serverRecords';
import { sessionReducer } from './slices/session';
import { settingsReducer } from './slices/settings';
import { unsyncedReceiptsReducer } from './slices/unsyncedReceipts';

const slicesReducer = combineReducers({
  defaultSettings: (state = {}) => state,
  settings: settingsReducer,
  session: sessionReducer,
  connection: connectionReducer,
  company: companyReducer,
  products: productsReducer,
  producers: producersReducer,
  history: historyReducer,
  lastPull: lastPullReducer,
  numbering: numberingReducer,
  drafts: draftsReducer,
  unsyncedReceipts: unsyncedReceiptsReducer,
  outbox: outboxReducer,
});

/** @typedef {ReturnType<typeof slicesReducer>} RootState */

// A slice that the other company never stored becomes undefined, which resets it.
const replaceCompanyState = (state, companyState) => ({
  ...state,
  ...Object.fromEntries(COMPANY_SLICE_NAMES.map((name) => [name, companyState[name]])),
});

/**
 * @param {RootState} state
 * @param {import('@reduxjs/toolkit').UnknownAction} action
 * @returns {RootState}
 */
export const rootReducer = (state, action) => {
  if (stateRolledBack.match(action)) return { ...state, ...action.payload };
  if (signedIn.match(action) && action.payload.companyState) {
    return slicesReducer(replaceCompanyState(state, action.payload.companyState), action);
  }
  return slicesReducer(state, action);
};
