import { KeyValueCard } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';

/**
 * @param {{report: import('@kantari/core').ImportReport}} props
 * @returns {import('react').ReactNode}
 */
const ReportTotals = ({ report }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const counts = {
    new: report.newRows.length,
    changed: report.changedRows.length,
    unchanged: report.unchangedCount,
    rejected: report.rejectedRows.length,
  };

  return (
    <KeyValueCard
      rows={Object.entries(counts).map(([kind, count]) => ({
        label: t(`producerImport.totals.${kind}`),
        value: formatNumber(count),
      }))}
    />
  );
};

export default ReportTotals;
