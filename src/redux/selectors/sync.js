import { createSelector } from '@reduxjs/toolkit';

import { selectItemsByRecordId, selectPendingCount } from './outbox';
import { selectProducerLookup } from './producers';
import { selectHasPermission } from './session';

/** @import { OutboxItem } from '../../sync/outbox' */
/** @import { RootState } from '../rootReducer' */

const NO_NOTICES = [];

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isOnline
 * @property {boolean} isSyncing
 * @property {number} pendingCount
 * @property {string | null} errorCode Why the last run failed.
 * @property {number | null} lastSyncAt
 * @property {number | null} nextRunAt
 * @property {number} pulledReceiptCount Downloaded by the current run.
 * @property {number} remainingReceiptCount Still to download.
 */

/** @type {(state: RootState) => SyncStatus} */
export const selectSyncStatus = createSelector(
  [(state) => state.connection, (state) => state.lastPull.phoneTime, selectPendingCount],
  (connection, lastSyncAt, pendingCount) => ({ ...connection, lastSyncAt, pendingCount }),
);

/** @type {(state: RootState) => boolean} */
export const selectIsOnline = (state) => state.connection.isOnline;

/** @type {(state: RootState) => boolean} */
export const selectIsFirstSyncComplete = (state) => state.lastPull.isFirstSyncComplete;

/** @type {(state: RootState) => import('@kantari/core').Notice[]} */
export const selectNotices = (state) =>
  selectHasPermission(state, 'administer') && state.lastPull.notices.length > 0
    ? state.lastPull.notices
    : NO_NOTICES;

/**
 * @typedef {object} PendingRecord
 * @property {string} id
 * @property {'receipt' | 'producer'} kind
 * @property {string} producerName
 * @property {OutboxItem[]} items In sequence order.
 * @property {OutboxItem | undefined} blockedItem
 * @property {boolean} isWaitingForProducer
 */

/** @type {(state: RootState) => PendingRecord[]} */
export const selectPendingRecords = createSelector(
  [selectItemsByRecordId, selectProducerLookup],
  (itemsByRecordId, findProducer) =>
    [...itemsByRecordId].map(([id, items]) => {
      const [{ kind, producerId, sequence }] = items;
      return {
        id,
        kind: kind === 'producer' ? 'producer' : 'receipt',
        producerName: findProducer(producerId)?.name ?? '',
        items,
        blockedItem: items.find(({ isBlocked }) => isBlocked),
        isWaitingForProducer: itemsByRecordId.get(producerId)?.[0].sequence < sequence,
      };
    }),
);
