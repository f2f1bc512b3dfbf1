import { getWeighingReasons, WEIGHING_REASONS } from '../shared/weighingReasons';

const MAX_LISTED_WEIGHING_COUNT = 5;

const explainWeighingReason = (reason, { t, format: { formatKg }, receipt }) => {
  const weighings = receipt.weighings.filter((weighing) =>
    getWeighingReasons(receipt, weighing).includes(reason),
  );
  const lines = weighings.slice(0, MAX_LISTED_WEIGHING_COUNT).map(({ seq, grossKg, readKg }) =>
    t(`receipt.explanations.${reason}`, {
      number: seq,
      gross: formatKg(grossKg),
      reading: readKg === null ? '' : formatKg(readKg),
    }),
  );
  const unlistedCount = weighings.length - lines.length;
  if (unlistedCount > 0) lines.push(t('receipt.moreBins', { count: unlistedCount }));
  return lines.join('\n');
};

/**
 * @param {string} reason Why the receipt needs attention.
 * @param {object} context
 * @param {import('../../../translations/translate').Translate} context.t
 * @param {import('../../../utils/format').Formatters} context.format
 * @param {import('@kantari/core').Receipt} context.receipt
 * @param {string | null} context.email The producer's current address.
 * @returns {string}
 */
export const explainReason = (reason, context) => {
  const { t, format, receipt, email } = context;
  if (WEIGHING_REASONS.includes(reason)) return explainWeighingReason(reason, context);
  if (reason === 'no_email' && email) return t('receipt.emailAddedLater', { email });
  if (reason === 'out_of_tolerance') {
    return t('receipt.explanations.out_of_tolerance', {
      actual: format.formatKg(receipt.netTotalKg),
      expected: format.formatKg(receipt.expectedKg),
      tolerance: format.formatPercent(receipt.snapshot.tolerancePct),
    });
  }
  return t(`receipt.explanations.${reason}`, { operatorName: receipt.operatorName });
};
