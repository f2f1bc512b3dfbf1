import { CONFIDENCE_THRESHOLD } from '@kantari/core';

/** @typedef {{messageKey: string, icon: string, color: import('../../../themes').ColorName}} EntryStatus */

const STATUSES = {
  no_photo: { messageKey: 'common.photo.none', icon: 'camera-off-outline', color: 'textSecondary' },
  reading: { messageKey: 'weighing.reading', icon: 'line-scan', color: 'textSecondary' },
  pending: { messageKey: 'weighing.typeWeight', icon: 'cloud-off-outline', color: 'textSecondary' },
  failed: { messageKey: 'weighing.readFailed', icon: 'eye-off-outline', color: 'textSecondary' },
  read: { messageKey: 'weighing.readFromPhoto', icon: 'check-circle-outline', color: 'success' },
  lowConfidence: { messageKey: 'weighing.checkReading', icon: 'eye-outline', color: 'warning' },
  different: { messageKey: 'weighing.readingDiffers', icon: 'pencil-outline', color: 'warning' },
  outlier: { messageKey: 'weighing.checkOutlier', icon: 'alert-outline', color: 'warning' },
};

/**
 * Chooses the line under the gross weight. The colour `warning` also highlights the field.
 * @param {object} state
 * @param {import('../../../redux/draftModel').Entry} state.entry
 * @param {import('./entryValues').EntryValues} state.values
 * @param {'no_photo' | 'reading' | 'pending' | 'failed' | 'read'} state.readStatus
 * @param {{messageKey: string} | null} state.shownError
 * @returns {EntryStatus}
 */
export const getEntryStatus = ({ entry, values, readStatus, shownError }) => {
  if (shownError)
    return { messageKey: shownError.messageKey, icon: 'alert-circle-outline', color: 'danger' };
  if (values.isOutlier) return STATUSES.outlier;
  if (readStatus !== 'read') return STATUSES[readStatus];
  if (values.grossKg !== entry.readKg) return STATUSES.different;
  return !values.isTyped && entry.readConfidence < CONFIDENCE_THRESHOLD
    ? STATUSES.lowConfidence
    : STATUSES.read;
};
