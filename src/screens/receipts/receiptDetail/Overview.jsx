import { View } from 'react-native';

import { AppText, Avatar, SplitLine, StatusChip, SuccessBanner } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { useHasLargeText } from '../../../utils/useHasLargeText';
import { STYLES_BY_REASON } from '../shared/reasonChips';

const getStatusChip = (t, { formatDate, formatDayMonth, formatTime }, receipt) => {
  const { status, sentAt, issuedAt } = receipt;
  const label = t(`common.statuses.${status}`);
  if (status === 'issued') return { label, icon: 'file-check-outline' };
  if (status === 'send_failed') return { label, ...STYLES_BY_REASON.send_failed };
  const isSameDay = formatDate(sentAt) === formatDate(issuedAt);
  const sendTime = isSameDay ? formatTime(sentAt) : formatDayMonth(sentAt);
  return { label: `${label} ${sendTime}`, tone: 'success' };
};

/**
 * The producer, the product, the net total and the send status.
 * @param {{receipt: import('@kantari/core').Receipt, isJustIssued: boolean}} props
 * @returns {import('react').ReactNode}
 */
const Overview = ({ receipt, isJustIssued }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { producer, product, size } = receipt.snapshot;

  return (
    <>
      {isJustIssued && <SuccessBanner title={t('receipt.issued')} />}
      <View className="flex-row items-center gap-3.5 px-5 py-4">
        {!hasLargeText && <Avatar name={producer.name} />}
        <View className="flex-1 gap-1">
          <SplitLine
            centered
            end={
              <AppText variant="title" tabular>
                {format.formatKg(receipt.netTotalKg)}
              </AppText>
            }
          >
            <AppText variant="rowTitle" numberOfLines={4}>
              {producer.name}
            </AppText>
          </SplitLine>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={3}
              className="max-w-full"
            >
              {size ? `${product.name} · ${size.label}` : product.name}
            </AppText>
            <StatusChip {...getStatusChip(t, format, receipt)} />
          </View>
        </View>
      </View>
    </>
  );
};

export default Overview;
