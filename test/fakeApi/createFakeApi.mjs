import {
  companySchema,
  producerSchema,
  productSchema,
  receiptSchema,
  userSchema,
} from '@kantari/core';

import { ApiError } from './errors.mjs';
import { createFaultControls } from './faults.mjs';
import { createHttpAdapter } from './httpAdapter.mjs';
import { sendQueuedEmails } from './receiptEmails.mjs';
import { createSession, revokeTokens } from './routes/auth.mjs';
import { createSeeders } from './seeding.mjs';
import { createState } from './state.mjs';

const EMPTY_IMPORT_REPORT = {
  newRows: [],
  changedRows: [],
  rejectedRows: [],
  unchangedCount: 0,
  missingVatStatusCount: 0,
  ignoredColumns: [],
};

const createSwitches = (state) => ({
  setLatency: (latencyMs) => {
    state.latencyMs = latencyMs;
  },
  // The server is unreachable, although the phone may report a connection.
  setOffline: (isOffline) => {
    state.isOffline = isOffline;
  },
  // Every user gets 403 access_revoked. For one user, call `updateUser(uid, {active: false})`.
  setAccessRevoked: (isAccessRevoked) => {
    state.isAccessRevoked = isAccessRevoked;
  },
  setSmtpFailing: (isSmtpFailing) => {
    sendQueuedEmails(state);
    state.isSmtpFailing = isSmtpFailing;
  },
  setSyncPageSize: (syncPageSize) => {
    state.syncPageSize = syncPageSize;
  },
});

const completeReading = ({ readKg, confidence = readKg === null ? 0.1 : 0.99 }) => ({
  readKg,
  confidence,
});

const createReaderControls = (state) => ({
  // `readKg: null` is a refusal, which is also the answer when nothing is queued.
  queueReading: (reading) => state.queuedReadings.push(completeReading(reading)),
  queueUnreachableReader: () => state.queuedReadings.push({ isUnreachable: true }),
});

const createImportControls = (state) => ({
  // `onSave({missingVatStatus})` runs when the import is saved, and may call `addProducer`.
  setImportReport: (report, onSave = () => {}) => {
    state.importHandler = () => ({ report: { ...EMPTY_IMPORT_REPORT, ...report }, onSave });
  },
  setImportError: (code) => {
    state.importHandler = () => {
      throw new ApiError(code === 'import_too_large' ? 413 : 422, code, `Scripted code=${code}`);
    };
  },
});

const createInspectors = (state) => {
  const parseRows = (table, schema) => [...state[table].values()].map((row) => schema.parse(row));
  return {
    listCompanies: () => parseRows('companies', companySchema),
    listUsers: () => parseRows('users', userSchema),
    listProducts: () => parseRows('products', productSchema),
    listProducers: () => parseRows('producers', producerSchema),
    listReceipts: () => parseRows('receipts', receiptSchema),
    getReceipt: (id) => receiptSchema.parse(state.receipts.get(id)),
    listPhotos: () => [...state.photos.values()],
    // Sends the queued emails first. An email's `kind` is `receipt`, `invitation` or `notice`.
    listEmails: () => {
      sendQueuedEmails(state);
      return [...state.sentEmails];
    },
    // A request's `status` is null until the server has answered it.
    listRequests: (route) => state.requests.filter((request) => !route || request.route === route),
  };
};

/**
 * An in-memory Kantari server behind an axios adapter. The suite in test/contract checks that it
 * answers as the real server does.
 * @param {{clock?: {now: () => number}}} [options]
 * @returns {object} `httpAdapter`, and the functions that seed, script and inspect the server.
 */
export const createFakeApi = ({ clock = { now: () => Date.now() } } = {}) => {
  const state = createState(clock);
  return {
    httpAdapter: createHttpAdapter(state),
    createSession: (user, device) => createSession(state, user, device),
    revokeTokens: (uid) => revokeTokens(state, uid),
    ...createSeeders(state),
    ...createSwitches(state),
    ...createFaultControls(state),
    ...createReaderControls(state),
    ...createImportControls(state),
    ...createInspectors(state),
  };
};
