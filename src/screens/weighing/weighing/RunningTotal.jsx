import { View } from 'react-native';

import { AppText, ProgressBar } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import DeviationChip, { TONES_BY_BAND } from '../../shared/deviationChip';

/**
 * The net weight so far. An excess shows at once; a shortfall is normal until the last bin.
 * @param {{details: import('../../../redux/selectors/drafts').DraftDetails}} props
 * @returns {import('react').ReactNode}
 */
const RunningTotal = ({ details: { draft, totals, deviation } }) => {
  const { t } = useTranslation();
  const { formatKg, formatNumber } = useFormat();

  return (
    <View className="rounded-md bg-white px-4 py-3">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="detail" color="textSecondary">
          {t('weighing.netSoFar')}
        </AppText>
        {(deviation?.kg > 0 || deviation?.band === 'green') && (
          <DeviationChip deviation={deviation} />
        )}
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="headline">{formatNumber(totals.netKg)}</AppText>
        <AppText color="textSecondary">
          {deviation
            ? t('weighing.ofExpected', { weight: formatKg(draft.expectedKg) })
            : t('common.kg')}
        </AppText>
      </View>
      {deviation && (
        <ProgressBar
          label={t('weighing.netSoFar')}
          value={Math.max(0, totals.netKg)}
          max={draft.expectedKg}
          excessTone={TONES_BY_BAND[deviation.band]}
          className="my-1"
        />
      )}
    </View>
  );
};

export default RunningTotal;
