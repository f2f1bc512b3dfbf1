import { StatusChip } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';

export const TONES_BY_BAND = { green: 'success', amber: 'warning', red: 'danger' };

/**
 * @param {import('../../../translations/translate').Translate} t
 * @param {import('../../../utils/format').Formatters} format
 * @param {import('@kantari/core').Deviation} deviation
 * @returns {{label: string, tone: import('../../../themes').Tone}}
 */
export const getDeviationChip = (t, { formatPercent }, { band, kg, pct }) => {
  const deviationKey = kg > 0 ? 'weighing.percentOver' : 'weighing.percentUnder';
  const key = band === 'green' ? 'weighing.withinTolerance' : deviationKey;
  return { label: t(key, { percent: formatPercent(pct) }), tone: TONES_BY_BAND[band] };
};

/**
 * Says by how many percent the net weight differs from the expected one.
 * @param {{deviation: import('@kantari/core').Deviation}} props
 * @returns {import('react').ReactNode}
 */
const DeviationChip = ({ deviation }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return <StatusChip {...getDeviationChip(t, format, deviation)} />;
};

export default DeviationChip;
