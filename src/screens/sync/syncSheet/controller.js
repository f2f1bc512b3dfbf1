import { getErrorMessage } from '../../../utils/errorMessages';

/** @import { PendingRecord, SyncStatus } from '../../../redux/selectors/sync' */
/** @import { Translate } from '../../../translations/translate' */
/** @import { Formatters } from '../../../utils/format' */

/** @typedef {SyncStatus & {canSend: boolean}} SheetStatus */

/**
 * @param {Translate} t
 * @param {PendingRecord[]} records
 * @returns {string}
 */
export const getSheetTitle = (t, records) => {
  const count = records.length;
  if (count === 0) return t('sync.nothingToSend');
  return records.every(({ kind }) => kind === 'receipt')
    ? t('sync.receiptsToSend', { count })
    : t('sync.recordsToSend', { count });
};

/**
 * @param {Translate} t
 * @param {Formatters} format
 * @param {SheetStatus} status
 * @returns {{title: string, message: string, icon?: string, tone?: string}} Props for a Notice.
 */
export const describeConnection = (t, { formatTime }, status) => {
  const { canSend, errorCode, isOnline, nextRunAt, pendingCount } = status;
  const translateState = (name) => ({
    title: t(`sync.states.${name}.title`),
    message: t(`sync.states.${name}.message`),
  });

  if (pendingCount > 0 && !canSend) {
    return { ...translateState('operatorNeeded'), tone: 'warning', icon: 'account-alert-outline' };
  }
  if (!isOnline) return { ...translateState('offline'), icon: 'wifi-off' };
  if (errorCode) {
    const nextAttempt = t('sync.nextAttempt', { time: formatTime(nextRunAt) });
    const message = `${getErrorMessage(t, { code: errorCode })} ${nextAttempt}`;
    return { title: t('sync.failedTitle'), message, tone: 'warning', icon: 'cloud-alert-outline' };
  }
  if (pendingCount > 0) return { ...translateState('pending'), icon: 'cloud-upload-outline' };
  return { ...translateState('synced'), tone: 'success', icon: 'cloud-check-outline' };
};

/**
 * @param {Translate} t
 * @param {PendingRecord} record
 * @returns {string} For example "Receipt · 2 photos".
 */
export const describeItems = (t, { items }) => {
  const countsByName = new Map();
  for (const { kind, payload } of items) {
    const name = kind === 'producer' ? `producer_${payload.operation}` : kind;
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  }
  return [...countsByName].map(([name, count]) => t(`sync.items.${name}`, { count })).join(' · ');
};

/**
 * @param {Translate} t
 * @param {Formatters} format
 * @param {PendingRecord} record
 * @param {SheetStatus} status
 * @returns {string | null} Why the record waits, where the connection's notice does not say.
 */
export const describeDelay = (t, { formatTime }, record, { canSend, errorCode, isOnline }) => {
  const [{ lastError, nextTryAt }] = record.items;
  if (record.blockedItem || !isOnline || !canSend) return null;
  if (record.isWaitingForProducer) return t('sync.waitingForProducer');
  if (!lastError) return null;
  const nextAttempt = t('sync.nextAttempt', { time: formatTime(nextTryAt) });
  return lastError.code === errorCode ? null : `${getErrorMessage(t, lastError)} ${nextAttempt}`;
};

/**
 * @param {PendingRecord[]} records
 * @returns {PendingRecord[]}
 */
export const sortBlockedFirst = (records) => [
  ...records.filter(({ blockedItem }) => blockedItem),
  ...records.filter(({ blockedItem }) => !blockedItem),
];
