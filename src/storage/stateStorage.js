import { v5 as uuidv5 } from 'uuid';

import { AppError } from '../utils/AppError';
import { createChunkedStorage } from './chunkedStorage';

export const FORMAT_VERSION = 1;

const DEVICE_SCOPE_ID = 'device';

// A value is stored under one key. A collection has a key per entry, so a change writes only the
// entries that it touched.
const DEVICE_LAYOUT = { values: ['session', 'settings'], collections: [] };
const COMPANY_LAYOUT = {
  values: ['company', 'lastPull', 'numbering'],
  collections: ['products', 'producers', 'drafts', 'unsyncedReceipts', 'outbox', 'history'],
};

export const COMPANY_SLICE_NAMES = [...COMPANY_LAYOUT.values, ...COMPANY_LAYOUT.collections];
export const PERSISTED_SLICE_NAMES = [...DEVICE_LAYOUT.values, ...COMPANY_SLICE_NAMES];

/**
 * @param {string} serverUrl
 * @param {string} companyId
 * @returns {string} The id under which that company's state, receipts and photos are stored.
 */
export const getScopeId = (serverUrl, companyId) => uuidv5(`${serverUrl}/${companyId}`, uuidv5.URL);

const diffCollection = (prefix, previous, next) => {
  if (previous === next) return [];
  const removedIds = Object.keys(previous).filter((id) => !(id in next));
  const changedIds = Object.keys(next).filter((id) => next[id] !== previous[id]);
  return [...removedIds, ...changedIds].map((id) => [`${prefix}/${id}`, next[id]]);
};

const diffScope = (scopeId, previous, next) => {
  const layout = scopeId === DEVICE_SCOPE_ID ? DEVICE_LAYOUT : COMPANY_LAYOUT;
  const changes = [
    ...layout.values
      .filter((name) => next[name] !== previous[name])
      .map((name) => [`${scopeId}/${name}`, next[name]]),
    ...layout.collections.flatMap((name) =>
      diffCollection(`${scopeId}/${name}`, previous[name] ?? {}, next[name]),
    ),
  ];
  return changes.length > 0 ? [...changes, [`${scopeId}/formatVersion`, FORMAT_VERSION]] : [];
};

const listScopeIds = ({ session }) => [DEVICE_SCOPE_ID, session.scopeId].filter(Boolean);

/**
 * A redux-persist storage engine, for use with `serialize: false`.
 * @typedef {object} StateStorage
 * @property {() => Promise<object>} getItem
 * @property {(key: string, state: object) => Promise<void>} setItem
 * @property {() => Error | null} getWriteError The failure of the last write, which redux-persist's
 *   `flush` does not report.
 * @property {(scopeId: string) => Promise<object>} readScope The stored slices of one company.
 */

/**
 * Reads the stored state and only then returns the engine, so that no write can follow a slow or
 * failed read.
 * @param {import('../adapters/types').Adapters['openStorage']} openStorage
 * @returns {Promise<StateStorage>}
 */
export const openStateStorage = async (openStorage) => {
  const storage = createChunkedStorage(openStorage('kantari-state'));
  const storedSlicesByScopeId = new Map();

  const readScope = async (scopeId) => {
    const scope = {};
    (await storage.readValues(`${scopeId}/`)).forEach((value, key) => {
      const [, name, id] = key.split('/');
      if (id === undefined) {
        scope[name] = value;
      } else {
        scope[name] ??= {};
        scope[name][id] = value;
      }
    });
    const { formatVersion, ...slices } = scope;
    if (formatVersion > FORMAT_VERSION) {
      throw new AppError(
        'storage_too_new',
        `formatVersion=${formatVersion} exceeds ${FORMAT_VERSION}`,
      );
    }
    storedSlicesByScopeId.set(scopeId, slices);
    return slices;
  };

  const deviceState = await readScope(DEVICE_SCOPE_ID);
  const companyScopeId = deviceState.session?.scopeId;
  const initialState = { ...deviceState, ...(companyScopeId && (await readScope(companyScopeId))) };
  let writeError = null;

  const setItem = async (key, stagedState) => {
    // redux-persist mutates stagedState for its next write.
    const state = { ...stagedState };
    const scopeIds = listScopeIds(state);
    try {
      const changes = scopeIds.flatMap((scopeId) =>
        diffScope(scopeId, storedSlicesByScopeId.get(scopeId), state),
      );
      if (changes.length > 0) await storage.writeValues(new Map(changes));
      scopeIds.forEach((scopeId) => storedSlicesByScopeId.set(scopeId, state));
      writeError = null;
    } catch (error) {
      writeError = error;
    }
  };

  return { getItem: async () => initialState, setItem, getWriteError: () => writeError, readScope };
};
