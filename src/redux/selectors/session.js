import { DEFAULT_TIME_ZONE, hasPermission } from '@kantari/core';

/** @import { RootState } from '../rootReducer' */

/** @type {(state: RootState) => import('@kantari/core').User | null} */
export const selectUser = (state) => state.session.user;

/** @type {(state: RootState, permission: 'weigh' | 'export' | 'administer') => boolean} */
export const selectHasPermission = (state, permission) =>
  hasPermission(state.session.user?.role, permission);

/**
 * The error code with which the server ended the last session.
 * @type {(state: RootState) => string | null}
 */
export const selectSignOutCode = (state) => state.session.signOutCode;

/** @type {(state: RootState) => string} */
export const selectServerUrl = (state) =>
  state.settings.serverUrl ?? state.defaultSettings.serverUrl;

/** @type {(state: RootState) => 'en' | 'el'} */
export const selectLanguage = (state) => state.settings.language ?? state.defaultSettings.language;

/** @type {(state: RootState) => import('@kantari/core').Company | null} */
export const selectCompany = (state) => state.company;

/** @type {(state: RootState) => string} */
export const selectTimeZone = (state) => state.company?.timeZone ?? DEFAULT_TIME_ZONE;
