import { parseServerUrl } from '../../api/serverUrl';
import { getScopeId } from '../../storage/stateStorage';
import { AppError } from '../../utils/AppError';
import { signedIn } from '../actions';
import { selectServerUrl } from '../selectors/session';
import { signedOut } from '../slices/session';
import { settingsChanged } from '../slices/settings';

/** @import { Thunk } from '../store' */

const startSession =
  (requestSession) =>
  async (dispatch, getState, { api, commit, device, keychain, stateStorage, syncRunner }) => {
    const serverUrl = selectServerUrl(getState());
    if (!serverUrl) throw new AppError('server_url_missing', 'serverUrl is empty');
    const { token, user, devicePrefix } = await requestSession(api, await device.getIdentity());

    // A run of the previous session must not write into another company's state.
    await syncRunner.waitUntilIdle();
    await keychain.setToken(token);
    const scopeId = getScopeId(serverUrl, user.companyId);
    await commit(async ({ session }) => {
      const companyState =
        session.scopeId === scopeId ? null : await stateStorage.readScope(scopeId);
      return signedIn({ serverUrl, scopeId, user, devicePrefix, companyState });
    });
    syncRunner.requestRun({ isForced: true });
  };

/**
 * Rejects with the code `password_required` when the password is a one-time code.
 * @param {{email: string, password: string}} credentials
 * @returns {Thunk}
 */
export const signIn = (credentials) =>
  startSession((api, identity) => api.logIn({ ...credentials, ...identity }));

/**
 * Exchanges a one-time code for a password and signs in.
 * @param {{email: string, code: string, newPassword: string}} credentials
 * @returns {Thunk}
 */
export const activateAccount = (credentials) =>
  startSession((api, identity) => api.activateAccount({ ...credentials, ...identity }));

/**
 * Ends the session on the phone. Drafts and the outbox stay stored.
 * @param {string | null} signOutCode The server's error code, or null if the user signed out.
 * @returns {Thunk}
 */
export const endSession =
  (signOutCode) =>
  async (dispatch, getState, { abortRequests, commit, keychain }) => {
    await commit(signedOut(signOutCode));
    abortRequests();
    await keychain.deleteToken();
  };

/** @returns {Thunk} */
export const signOut =
  () =>
  async (dispatch, getState, { api, keychain }) => {
    const token = await keychain.getToken();
    await dispatch(endSession(null));
    // Signing out must not wait for the network. An unrevoked token exists nowhere and expires.
    if (getState().connection.isOnline) Promise.allSettled([api.logOut(token)]);
  };

/**
 * @param {{currentPassword: string, newPassword: string}} passwords
 * @returns {Thunk}
 */
export const changePassword =
  (passwords) =>
  (dispatch, getState, { api }) =>
    api.changePassword(passwords);

/**
 * @param {'en' | 'el'} language
 * @returns {Thunk}
 */
export const changeLanguage =
  (language) =>
  (dispatch, getState, { commit }) =>
    commit(settingsChanged({ language }));

/**
 * Saves the address once a Kantari server has answered there. Only for a signed-out phone.
 * @param {string} address As typed.
 * @returns {Thunk}
 */
export const changeServer =
  (address) =>
  async (dispatch, getState, { api, commit, config }) => {
    const serverUrl = parseServerUrl(address, config);
    await api.checkHealth(serverUrl);
    await commit(settingsChanged({ serverUrl }));
  };
