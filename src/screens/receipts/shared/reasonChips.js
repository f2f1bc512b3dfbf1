import { getDeviationChip } from '../../shared/deviationChip';

/** @typedef {{label: string, tone: import('../../../themes').Tone, icon?: string}} Chip */

export const STYLES_BY_REASON = {
  voided: { tone: 'danger', icon: 'cancel' },
  corrected: { tone: 'info', icon: 'pencil-outline' },
  send_failed: { tone: 'danger', icon: 'email-alert-outline' },
  reading_disagrees: { tone: 'warning', icon: 'not-equal-variant' },
  reading_replaced: { tone: 'warning', icon: 'keyboard-outline' },
  reading_refused: { tone: 'warning', icon: 'eye-off-outline' },
  no_photo: { tone: 'warning', icon: 'camera-off-outline' },
  no_email: { tone: 'warning', icon: 'email-off-outline' },
  author_disabled: { tone: 'warning', icon: 'account-off-outline' },
  email_pending: { tone: 'info', icon: 'email-fast-outline' },
  not_uploaded: { tone: 'info', icon: 'cloud-upload-outline' },
  upload_blocked: { tone: 'danger', icon: 'cloud-alert-outline' },
};

/**
 * @param {string} reason Why the receipt needs attention.
 * @param {object} context
 * @param {import('../../../translations/translate').Translate} context.t
 * @param {import('../../../utils/format').Formatters} context.format
 * @param {import('../../../redux/receiptRows').ReceiptRow} context.row
 * @param {boolean} context.isOnline
 * @returns {Chip}
 */
export const getReasonChip = (reason, { t, format, row: { deviation, revision }, isOnline }) => {
  if (reason === 'out_of_tolerance') return getDeviationChip(t, format, deviation);
  const label =
    reason === 'not_uploaded' && !isOnline
      ? t('receipt.waitingForSignal')
      : t(`receipt.reasons.${reason}`, { revision });
  return { label, ...STYLES_BY_REASON[reason] };
};

/**
 * A void receipt stays marked after its review, since the mark explains its 0 kg.
 * @param {import('../../../redux/receiptRows').ReceiptRow} row
 * @returns {string[]}
 */
export const listVisibleReasons = ({ isVoid, reasons }) =>
  isVoid && !reasons.includes('voided') ? ['voided', ...reasons] : reasons;
