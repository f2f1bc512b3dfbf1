import { View } from 'react-native';

import { AppText, SplitLine, StatusChip } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import BlockedRecord from '../blockedRecord';
import { describeDelay, describeItems } from './controller';

/**
 * @param {object} props
 * @param {import('../../../redux/selectors/sync').PendingRecord} props.record
 * @param {import('./controller').SheetStatus} props.status
 * @param {() => void} props.onNavigate
 * @returns {import('react').ReactNode}
 */
const PendingRecordRow = ({ record, status, onNavigate }) => {
  const { t } = useTranslation();
  const delay = describeDelay(t, useFormat(), record, status);
  const { blockedItem, producerName } = record;
  const statusChip = blockedItem ? (
    <StatusChip tone="danger" label={t('sync.blocked')} />
  ) : (
    <StatusChip icon="clock-outline" label={t('sync.waiting')} />
  );

  return (
    <View className="gap-1.5 border-b border-divider py-3">
      <View>
        <SplitLine end={statusChip}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {producerName}
          </AppText>
        </SplitLine>
        <AppText variant="detail" color="textSecondary">
          {describeItems(t, record)}
        </AppText>
      </View>
      {delay ? (
        <AppText variant="detail" color="warning">
          {delay}
        </AppText>
      ) : null}
      {blockedItem ? <BlockedRecord item={blockedItem} onNavigate={onNavigate} /> : null}
    </View>
  );
};

export default PendingRecordRow;
