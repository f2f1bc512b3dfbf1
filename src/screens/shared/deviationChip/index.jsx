import { StatusChip } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';

export const TONES_BY_BAND = { green: 'success', amber: 'warning', red: 'danger' };

/**
 * Says by how many percent the net weight differs from the expected one.
 * @param {{deviation: import('@kantari/core').Deviation}} props
 * @returns {import('react').ReactNode}
 */
const DeviationChip = ({ deviation: { band, kg, pct } }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const values = { percent: formatPercent(pct) };
  const deviationLabel =
    kg > 0 ? t('weighing.percentOver', values) : t('weighing.percentUnder', values);

  return (
    <StatusChip
      tone={TONES_BY_BAND[band]}
      label={band === 'green' ? t('weighing.withinTolerance') : deviationLabel}
    />
  );
};

export default DeviationChip;
