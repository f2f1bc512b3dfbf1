import { View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { tones } from '../../../themes';
import { useFormat, useTranslation } from '../../../translations';
import { TONES_BY_BAND } from '../../shared/deviationChip';

// The gauge spans three tolerances on each side of the expected weight.
const GAUGE_RANGE = 3;
const TICK_MULTIPLES = [-2, -1, 0, 1, 2];

const getMarkerPercent = ({ kg, pct }, tolerancePct) => {
  const multiple = tolerancePct > 0 ? Math.min(pct / tolerancePct, GAUGE_RANGE) : GAUGE_RANGE;
  return 50 + (Math.sign(kg) * multiple * 50) / GAUGE_RANGE;
};

const Gauge = ({ deviation, tolerancePct }) => {
  const { formatPercent } = useFormat();
  const formatTick = (multiple) =>
    multiple === 0
      ? ''
      : `${multiple < 0 ? '−' : '+'}${formatPercent(Math.abs(multiple) * tolerancePct)}`;

  return (
    <View aria-hidden className="mt-2 gap-2">
      <View className="h-2.5 flex-row gap-0.5">
        <View className="flex-1 rounded-sm bg-dangerFill" />
        <View className="flex-1 rounded-sm bg-warningFill" />
        <View className="flex-[2] rounded-sm bg-successFill" />
        <View className="flex-1 rounded-sm bg-warningFill" />
        <View className="flex-1 rounded-sm bg-dangerFill" />
        <View
          className="absolute -top-1.5 -ml-[11px] h-[22px] w-[22px] rounded-full border-[3px] border-white bg-text"
          style={{ left: `${getMarkerPercent(deviation, tolerancePct)}%` }}
        />
      </View>
      <View className="flex-row justify-center">
        {TICK_MULTIPLES.map((multiple) => (
          <AppText key={multiple} variant="tab" color="textSecondary" className="w-1/6 text-center">
            {formatTick(multiple)}
          </AppText>
        ))}
      </View>
    </View>
  );
};

/**
 * The net weight and, if there is an expected weight, the colour band.
 * @param {{details: import('../../../redux/selectors/drafts').DraftDetails}} props
 * @returns {import('react').ReactNode}
 */
const ToleranceCard = ({ details: { draft, totals, deviation, tolerancePct } }) => {
  const { t } = useTranslation();
  const { formatKg, formatPercent } = useFormat();
  const tone = tones[TONES_BY_BAND[deviation?.band] ?? 'info'];

  const describeDeviation = ({ band, kg, pct }) => {
    if (band === 'green') return t('weighing.withinTolerance');
    const values = { weight: formatKg(Math.abs(kg)), percent: formatPercent(pct) };
    return kg > 0 ? t('weighing.weightOver', values) : t('weighing.weightUnder', values);
  };

  return (
    <View className={`gap-2 rounded-md p-4 ${tone.surfaceClassName}`}>
      {deviation && (
        <View className="flex-row items-center gap-2">
          <View accessible role="img" aria-label={t(`weighing.bands.${deviation.band}`)}>
            <Icon name={tone.icon} size={22} color={tone.color} />
          </View>
          <AppText variant="label" color={tone.color} className="flex-1">
            {describeDeviation(deviation)}
          </AppText>
        </View>
      )}
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View accessible>
          <AppText variant="detail" color="textSecondary">
            {t('weighing.actualNet')}
          </AppText>
          <AppText variant="headline">{formatKg(totals.netKg)}</AppText>
        </View>
        {deviation && (
          <View accessible className="grow items-end pb-1">
            <AppText variant="detail" color="textSecondary">
              {t('weighing.expected')}
            </AppText>
            <AppText variant="value">{formatKg(draft.expectedKg)}</AppText>
          </View>
        )}
      </View>
      {deviation && <Gauge deviation={deviation} tolerancePct={tolerancePct} />}
    </View>
  );
};

export default ToleranceCard;
