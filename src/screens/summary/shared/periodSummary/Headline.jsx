import { View } from 'react-native';

import { AppText, FieldRow, Icon } from '../../../../components';
import { useFormat, useTranslation } from '../../../../translations';

// A longer number does not fit a 360-point screen at the display size.
const MAX_DISPLAY_LENGTH = 11;

const CountCard = ({ icon, count, label }) => (
  <View accessible className="flex-row items-center gap-3 rounded-md bg-white px-3.5 py-2">
    <Icon name={icon} color="textSecondary" />
    <View className="flex-1">
      <AppText variant="heading" tabular>
        {count}
      </AppText>
      <AppText variant="detail" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </View>
  </View>
);

/**
 * A period's net weight, with its receipt and producer counts.
 * @param {{period: string, summary: import('../../../../redux/selectors/summary').Summary}} props
 * @returns {import('react').ReactNode}
 */
const Headline = ({ period, summary: { netKg, receiptCount, producerCount } }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const netText = formatNumber(netKg);

  return (
    <View className="bg-header px-5 pb-4">
      <AppText>{period}</AppText>
      <View accessible className="mb-2 flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant={netText.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'}>
          {netText}
        </AppText>
        <AppText variant="heading" weight="semibold">
          {t('summary.kgNet')}
        </AppText>
      </View>
      <FieldRow>
        <CountCard
          icon="receipt-text-outline"
          count={formatNumber(receiptCount)}
          label={t('summary.receipts', { count: receiptCount })}
        />
        <CountCard
          icon="account-group-outline"
          count={formatNumber(producerCount)}
          label={t('summary.producers', { count: producerCount })}
        />
      </FieldRow>
    </View>
  );
};

export default Headline;
