import { useFormat, useTranslation } from '../../../translations';
import ListRow from '../listRow';

/**
 * One bin with its gross, tare and net weight. Other props go to the ListRow.
 * @param {object} props
 * @param {number} props.number
 * @param {number} props.grossKg
 * @param {number} props.tareKg
 * @param {number} props.netKg
 * @param {import('react').ReactNode} props.thumbnail
 * @returns {import('react').ReactNode}
 */
const WeighingRow = ({ number, grossKg, tareKg, netKg, thumbnail, ...rowProps }) => {
  const { t } = useTranslation();
  const { formatKg, formatNumber } = useFormat();

  return (
    <ListRow
      leading={thumbnail}
      title={t('common.binNumber', { number })}
      detail={t('common.grossAndTare', {
        gross: formatNumber(grossKg, 1),
        tare: formatNumber(tareKg, 1),
      })}
      value={formatKg(netKg, 1)}
      {...rowProps}
    />
  );
};

export default WeighingRow;
