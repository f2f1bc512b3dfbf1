// Polling for an email's status syncs every few seconds, which must not make the label flicker.
const RECENT_SYNC_INTERVAL_MS = 10_000;

const getPendingStatus = ({ isOnline, isSyncing, hasBlockedItem }) => {
  if (hasBlockedItem) return 'error';
  if (!isOnline) return 'offline';
  return isSyncing ? 'syncing' : 'pending';
};

/**
 * @param {import('../../../translations/translate').Translate} t
 * @param {import('../../../redux/selectors/sync').SyncStatus & {hasBlockedItem: boolean}} syncStatus
 * @param {number} now
 * @returns {{status: string, label: string}} Props for the SyncPill.
 */
export const describeIndicator = (t, syncStatus, now) => {
  const { pendingCount, isOnline, isSyncing, errorCode, lastSyncAt, remainingReceiptCount } =
    syncStatus;
  if (pendingCount > 0) {
    return {
      status: getPendingStatus(syncStatus),
      label: t('sync.pendingCount', { count: pendingCount }),
    };
  }
  if (!isOnline) return { status: 'offline', label: t('sync.offline') };
  const isUpToDate = remainingReceiptCount === 0 && now - lastSyncAt < RECENT_SYNC_INTERVAL_MS;
  if (isSyncing && !isUpToDate) return { status: 'syncing', label: t('sync.syncing') };
  if (errorCode) return { status: 'error', label: t('sync.notSynced') };
  return { status: 'synced', label: t('sync.synced') };
};
