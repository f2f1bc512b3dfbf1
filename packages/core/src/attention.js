import { REVIEWABLE_REASONS } from './enums.js';
import { getReceiptDeviation } from './tolerance.js';

/** A reading below this confidence is highlighted for checking. */
export const CONFIDENCE_THRESHOLD = 0.8;

/**
 * @param {{photoChecksum: string | null, isPhotoLost?: boolean}} weighing
 * @returns {boolean}
 */
export const hasPhoto = ({ photoChecksum, isPhotoLost }) => photoChecksum !== null && !isPhotoLost;

// An unreachable reader leaves readConfidence null, which is not a refusal.
const isReadingRefused = ({ readKg, readConfidence }) => readKg === null && readConfidence !== null;

/**
 * @param {Pick<import('./schemas/receipts.js').Weighing, 'grossKg' | 'readKg' | 'readConfidence' | 'readState' | 'isReadingReplaced'>} weighing
 * @returns {boolean} Whether a confident reading that the operator did not see differs from the
 *   typed weight.
 */
export const hasConflictingLateReading = (weighing) =>
  weighing.readState === 'manual' &&
  !weighing.isReadingReplaced &&
  weighing.readKg !== null &&
  weighing.readConfidence >= CONFIDENCE_THRESHOLD &&
  weighing.readKg !== weighing.grossKg;

/**
 * Lists why a receipt needs attention, most important first. A review clears only the reasons
 * that the reviewer saw, so a reason that arises later is listed.
 * @param {import('./schemas/receipts.js').Receipt} receipt
 * @returns {string[]} Reviewable reasons, then `email_pending` if it applies.
 */
export const getAttentionReasons = (receipt) => {
  const { weighings, emailState, revision, review } = receipt;
  const isShared = receipt.sharedRevision === revision;
  const conditions = {
    out_of_tolerance: ['amber', 'red'].includes(getReceiptDeviation(receipt)?.band),
    voided: receipt.isVoid,
    corrected: revision > 1 && !receipt.isVoid,
    send_failed: emailState === 'failed' && !isShared,
    reading_disagrees: weighings.some(hasConflictingLateReading),
    reading_replaced: weighings.some(({ isReadingReplaced }) => isReadingReplaced),
    reading_refused: weighings.some(isReadingRefused),
    no_photo: !weighings.every(hasPhoto),
    no_email: emailState === 'no_address' && !isShared,
    author_disabled: receipt.isAuthorDisabled,
  };
  const reviewedReasons = review?.revision === revision ? review.reasons : [];
  const reasons = REVIEWABLE_REASONS.filter(
    (reason) => conditions[reason] && !reviewedReasons.includes(reason),
  );
  const isEmailPending = emailState === 'queued' || emailState === 'waiting_for_photos';
  return isEmailPending ? [...reasons, 'email_pending'] : reasons;
};

/**
 * @param {import('./schemas/receipts.js').Receipt} receipt
 * @returns {string[]} The attention reasons that a review would clear.
 */
export const getReviewableReasons = (receipt) =>
  getAttentionReasons(receipt).filter((reason) => REVIEWABLE_REASONS.includes(reason));
