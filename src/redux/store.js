import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createApiClient } from '../api/apiClient';
import { createHttpClient } from '../api/httpClient';
import { createReceiptStorage } from '../storage/receiptStorage';
import { FORMAT_VERSION, openStateStorage, PERSISTED_SLICE_NAMES } from '../storage/stateStorage';
import { createSyncRunner } from '../sync/syncRunner';
import { getSystemLanguage } from '../utils/systemLanguage';
import { createCommitter } from './committer';
import { rootReducer } from './rootReducer';
import { selectPendingCount } from './selectors/outbox';
import { selectServerUrl, selectUser } from './selectors/session';
import { runSync } from './thunks/sync';

/** @import { Adapters } from '../adapters/types' */

/**
 * The extra argument of every thunk.
 * @typedef {Adapters & import('./committer').Committer & {
 *   api: import('../api/apiClient').ApiClient,
 *   abortRequests: () => void,
 *   stateStorage: import('../storage/stateStorage').StateStorage,
 *   receiptStorage: import('../storage/receiptStorage').ReceiptStorage,
 *   syncRunner: import('../sync/syncRunner').SyncRunner,
 *   getTimestamp: () => string,
 * }} Services
 */

/**
 * @template [Result=void]
 * @typedef {import('@reduxjs/toolkit').ThunkAction<Promise<Result>, import('./rootReducer').RootState, Services, import('@reduxjs/toolkit').UnknownAction>} Thunk
 */

const createPersistConfig = (storage) => ({
  key: 'root',
  version: FORMAT_VERSION,
  storage,
  whitelist: PERSISTED_SLICE_NAMES,
  // The engine serializes each changed entry by itself.
  serialize: false,
  deserialize: false,
  timeout: 0,
});

const getSessionHeaders = async (state, keychain) => {
  if (!selectUser(state)) return {};
  return {
    Authorization: `Bearer ${await keychain.getToken()}`,
    'X-Pending-Count': String(selectPendingCount(state)),
  };
};

/**
 * Creates the store from the stored state. If that cannot be read, it rejects and writes nothing.
 * @param {Adapters} adapters
 * @returns {Promise<import('@reduxjs/toolkit').EnhancedStore>}
 */
export const openStore = async (adapters) => {
  const stateStorage = await openStateStorage(adapters.openStorage);
  const services = { ...adapters, stateStorage };
  const store = configureStore({
    reducer: persistReducer(createPersistConfig(stateStorage), rootReducer),
    preloadedState: {
      defaultSettings: {
        language: getSystemLanguage(),
        serverUrl: adapters.config.defaultServerUrl,
      },
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole season on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let persistor;
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  // Rehydration schedules a write, which must not overlap the first commit.
  await persistor.flush();

  const httpClient = createHttpClient({
    httpAdapter: adapters.httpAdapter,
    getServerUrl: () => selectServerUrl(store.getState()),
    getHeaders: () => getSessionHeaders(store.getState(), adapters.keychain),
  });
  Object.assign(services, createCommitter(store, persistor, stateStorage), {
    api: createApiClient(httpClient),
    abortRequests: httpClient.abortRequests,
    receiptStorage: createReceiptStorage(adapters.openStorage),
    syncRunner: createSyncRunner((options) => store.dispatch(runSync(options))),
    getTimestamp: () => new Date(adapters.clock.now()).toISOString(),
  });
  return store;
};
