import { createAction } from '@reduxjs/toolkit';

// Actions that change several slices, which are then stored in one transaction.

/** Payload: `{ serverUrl, scopeId, user, devicePrefix, companyState? }`. */
export const signedIn = createAction('signedIn');

/** Payload: the persisted slices as they were before a write that failed. */
export const stateRolledBack = createAction('stateRolledBack');

/** Payload: `{ receipt, items }`. */
export const receiptIssued = createAction('receiptIssued');

/** Payload: `{ receipt, item }`, where `receipt` already reflects `item`. */
export const receiptChanged = createAction('receiptChanged');

/** Payload: `{ items, storedReceipts }`, where the items' receipts already reflect them. */
export const correctionsRequeued = createAction('correctionsRequeued');

/** Payload: `{ receiptId, draft }`. */
export const receiptReopened = createAction('receiptReopened');

/**
 * Payload: the server's `company`, `products`, `producers` and `receipts`; `acknowledgedItemIds`;
 * `unsyncedReceipts` by id, null where no item remains; and `pull` if they come from a sync page.
 */
export const recordsReceived = createAction('recordsReceived');
