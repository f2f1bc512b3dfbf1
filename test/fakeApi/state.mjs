import { ApiError } from './errors.mjs';

/** @typedef {ReturnType<typeof createState>} State */
/** @typedef {'companies' | 'products' | 'producers' | 'receipts'} SyncedTable */

/**
 * Every row has a `companyId`, which the response schemas remove.
 * @param {{now: () => number}} clock
 * @returns {object} The fake API's database, records and switches.
 */
export const createState = (clock) => ({
  clock,
  companies: new Map(),
  products: new Map(),
  producers: new Map(),
  receipts: new Map(),
  users: new Map(),
  notices: new Map(),
  sessions: new Map(),
  loginFailures: new Map(),
  devicePrefixes: new Map(),
  photos: new Map(),
  counters: new Map(),
  inputsById: new Map(),
  unsentReceiptIds: new Set(),
  receiptIdsWithLostPhoto: new Set(),
  sentEmails: [],
  requests: [],
  faults: [],
  queuedReadings: [],
  importHandler: null,
  latencyMs: 0,
  isOffline: false,
  isAccessRevoked: false,
  isSmtpFailing: false,
  syncPageSize: 200,
});

/**
 * @param {State} state
 * @returns {string}
 */
export const getTimestamp = (state) => new Date(state.clock.now()).toISOString();

/**
 * @param {State} state
 * @param {string} name
 * @returns {number} The counter's new value, starting at 1.
 */
export const incrementCounter = (state, name) => {
  state.counters.set(name, (state.counters.get(name) ?? 0) + 1);
  return state.counters.get(name);
};

/**
 * @param {State} state
 * @param {string} companyId
 * @returns {number}
 */
export const getCompanyVersion = (state, companyId) => state.counters.get(`${companyId}/version`);

/**
 * Inserts or replaces a row under the company's next version.
 * @param {State} state
 * @param {SyncedTable} table
 * @param {object} row
 * @returns {object} The stored row.
 */
export const saveRow = (state, table, row) => {
  state[table].set(row.id, {
    ...row,
    version: incrementCounter(state, `${row.companyId}/version`),
  });
  return state[table].get(row.id);
};

/**
 * @param {State} state
 * @param {SyncedTable | 'users' | 'notices'} table
 * @param {string} companyId
 * @returns {object[]}
 */
export const listRows = (state, table, companyId) =>
  [...state[table].values()].filter((row) => row.companyId === companyId);

/**
 * @param {State} state
 * @param {SyncedTable | 'users' | 'notices'} table
 * @param {string} companyId
 * @param {string} id
 * @returns {object}
 * @throws {ApiError} 404 for an unknown id or another company's.
 */
export const getRow = (state, table, companyId, id) => {
  const row = state[table].get(id);
  if (row?.companyId !== companyId) throw new ApiError(404, 'not_found', `No id=${id} in ${table}`);
  return row;
};

/**
 * @param {State} state
 * @param {SyncedTable} table
 * @param {string} companyId
 * @param {string} id
 * @throws {ApiError} 409 when another company has the id.
 */
export const checkIdAvailable = (state, table, companyId, id) => {
  if (state[table].has(id) && state[table].get(id).companyId !== companyId) {
    throw new ApiError(409, 'id_conflict', `id=${id} is in use`);
  }
};

/**
 * @param {State} state
 * @param {string} companyId
 * @param {string[]} steps
 * @returns {object} The company.
 */
export const completeSetupSteps = (state, companyId, steps) => {
  const company = state.companies.get(companyId);
  const completedSetupSteps = [...new Set([...company.completedSetupSteps, ...steps])];
  return saveRow(state, 'companies', { ...company, completedSetupSteps });
};
