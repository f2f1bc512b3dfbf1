import { selectSignOutCode, selectUser } from '../../src/redux/selectors/session';
import { openStore } from '../../src/redux/store';
import { recoverCapture } from '../../src/redux/thunks/capture';
import { evictOldPhotos } from '../../src/redux/thunks/photos';
import { signIn } from '../../src/redux/thunks/session';
import { startAutoSync } from '../../src/redux/thunks/sync';
import { createTestClock } from '../support/adapters/clock.mjs';
import { createTestAdapters } from '../support/createTestAdapters.mjs';
import { createFaultyNetwork } from './faultyNetwork';
import { createFaultyStorage } from './faultyStorage';

/** @import { Login, SimulatedCompany } from './companyFactory' */

// Any other error fails the run.
const EXPECTED_ERROR_CODES = [
  'access_revoked',
  'implausible_clock',
  'invalid_response',
  'receipt_void',
  'server_error',
  'server_unreachable',
  'storage_write_failed',
  'vat_taken',
];

/**
 * What the operator saw. After a crash, the action may or may not have been stored.
 * @typedef {'succeeded' | 'failed' | 'crashed'} Outcome
 */

/**
 * @typedef {object} SimulatedPhone
 * @property {Login} operator
 * @property {import('../support/adapters/clock.mjs').TestClock} clock
 * @property {object} controls Of the test adapters.
 * @property {import('./faultyNetwork').FaultyNetwork} network
 * @property {import('./faultyStorage').FaultyStorage} storage
 * @property {() => Promise<object>} getState Like `dispatch`, it starts the app if necessary.
 * @property {(thunk: unknown) => Promise<{outcome: Outcome, value?: unknown, errorCode?: string}>} dispatch
 * @property {() => Promise<boolean>} ensureSignedIn False if the faults prevented it.
 * @property {() => void} terminateApp
 * @property {(photo: Uint8Array) => void} setCameraPhoto The result of every capture from now on.
 */

/**
 * The app's real store and sync code on a phone whose network and storage can fail.
 * @param {SimulatedCompany} company
 * @param {Login} operator
 * @param {(name: string) => void} countEvent
 * @returns {SimulatedPhone}
 */
export const createPhone = ({ admin, serverUrls }, operator, countEvent) => {
  const clock = createTestClock(Date.now());
  const network = createFaultyNetwork(serverUrls, countEvent);
  const storage = createFaultyStorage(countEvent);
  const { controls } = createTestAdapters({
    httpAdapter: network.httpAdapter,
    clock,
    config: { defaultServerUrl: serverUrls[0] },
  });
  let runningApp = null;
  let cameraPhoto = null;

  const terminateApp = () => {
    controls.terminate();
    runningApp?.stop();
    runningApp = null;
  };

  const startApp = async () => {
    await network.waitForResponses();
    const app = {};
    const crashApp = () => {
      if (runningApp === app) terminateApp();
      return new Promise(() => {});
    };
    const adapters = controls.restart();
    const openStorage = storage.wrapAdapter(adapters.openStorage, crashApp);
    const capturePhoto = () => adapters.files.writeTemporaryFile('photo.jpg', cameraPhoto);
    const camera = { ...adapters.camera, capturePhoto };
    let stopAutoSync;
    app.termination = new Promise((resolve) => {
      app.stop = () => {
        stopAutoSync?.();
        resolve({ outcome: 'crashed' });
      };
    });
    runningApp = app;

    const launch = async () => {
      app.store = await openStore({ ...adapters, camera, openStorage });
      stopAutoSync = app.store.dispatch(startAutoSync());
      await Promise.allSettled([recoverCapture(), evictOldPhotos()].map(app.store.dispatch));
    };
    await Promise.race([launch(), app.termination]);
  };

  const getRunningApp = async () => {
    while (!runningApp) await startApp();
    return runningApp;
  };

  const getState = async () => (await getRunningApp()).store.getState();

  const dispatch = async (thunk) => {
    const { store, termination } = await getRunningApp();
    const completion = store.dispatch(thunk).then(
      (value) => ({ outcome: 'succeeded', value }),
      (error) => {
        const isSignedOut = selectUser(store.getState()) === null;
        if (!isSignedOut && !EXPECTED_ERROR_CODES.includes(error.code)) throw error;
        return { outcome: 'failed', errorCode: error.code };
      },
    );
    return Promise.race([completion, termination]);
  };

  const ensureSignedIn = async () => {
    const state = await getState();
    if (selectUser(state)) return true;
    // The admin takes over the phone of an operator who is still disabled.
    for (const { email, password } of [operator, admin]) {
      const { outcome } = await dispatch(signIn({ email, password }));
      if (outcome === 'crashed') return false;
      if (outcome === 'succeeded') {
        if (selectSignOutCode(state) === 'access_revoked') countEvent('fault.revokedSession');
        return true;
      }
    }
    return false;
  };

  return {
    operator,
    clock,
    controls,
    network,
    storage,
    getState,
    dispatch,
    ensureSignedIn,
    terminateApp,
    setCameraPhoto: (photo) => {
      cameraPhoto = photo;
    },
  };
};
