import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { KeyValueCard, Notice } from '../../../components';
import { filterDays, selectDays } from '../../../redux/selectors/receipts';
import { summarizeDays } from '../../../redux/selectors/summary';
import { useFormat, useTranslation } from '../../../translations';
import { useAdapters } from '../../../utils/adaptersContext';

const isUnsent = ({ reasons }) =>
  reasons.includes('not_uploaded') || reasons.includes('upload_blocked');

const summarizeRange = (allDays, range) => {
  const days = filterDays(allDays, range);
  const rows = days.flatMap((day) => day.rows);
  return {
    ...summarizeDays(days),
    voidCount: rows.filter(({ isVoid }) => isVoid).length,
    unsentCount: rows.filter(isUnsent).length,
  };
};

/**
 * What the export of a range will hold.
 * @param {{from: string, to: string, lastSyncAt: number}} props
 * @returns {import('react').ReactNode}
 */
const RangeSummary = ({ from, to, lastSyncAt }) => {
  const { t } = useTranslation();
  const { formatKg, formatNumber, formatRelativeTime } = useFormat();
  const { clock } = useAdapters();
  const allDays = useSelector(selectDays);
  const { days, receiptCount, weighingCount, netKg, voidCount, unsentCount } = useMemo(
    () => summarizeRange(allDays, { from, to }),
    [allDays, from, to],
  );

  const rows = [
    { label: t('exports.receipts'), value: formatNumber(receiptCount) },
    { label: t('exports.weighings'), value: formatNumber(weighingCount) },
    { label: t('exports.netWeight'), value: formatKg(netKg) },
    voidCount > 0 && { label: t('exports.voidReceipts'), value: formatNumber(voidCount) },
    { label: t('exports.lastSynced'), value: formatRelativeTime(lastSyncAt, clock.now()) },
  ].filter(Boolean);

  if (days.length === 0) {
    return <Notice icon="calendar-remove-outline" message={t('exports.emptyRange')} />;
  }
  return (
    <>
      <KeyValueCard rows={rows} />
      {unsentCount > 0 && (
        <Notice tone="warning" message={t('exports.unsentReceipts', { count: unsentCount })} />
      )}
    </>
  );
};

export default RangeSummary;
