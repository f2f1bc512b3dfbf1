import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, BottomSheet, Button, Notice } from '../../../components';
import { selectHasPermission } from '../../../redux/selectors/session';
import { selectPendingRecords, selectSyncStatus } from '../../../redux/selectors/sync';
import { syncNow } from '../../../redux/thunks/sync';
import { useFormat, useTranslation } from '../../../translations';
import { describeConnection, getSheetTitle, sortBlockedFirst } from './controller';
import PendingRecordRow from './PendingRecordRow';

// A sheet's content is not virtualised.
const MAX_RECORD_COUNT = 30;

const SheetContent = ({ records, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const canSend = useSelector((state) => selectHasPermission(state, 'weigh'));
  const status = { ...useSelector(selectSyncStatus), canSend };
  const listedRecords = sortBlockedFirst(records).slice(0, MAX_RECORD_COUNT);
  const unlistedCount = records.length - listedRecords.length;

  return (
    <View>
      <Notice {...describeConnection(t, format, status)} className="mb-1" />
      {listedRecords.map((record) => (
        <PendingRecordRow key={record.id} record={record} status={status} onNavigate={onClose} />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="label" className="pt-3 text-center">
          {t('sync.moreRecords', { count: unlistedCount })}
        </AppText>
      )}
      <AppText variant="detail" color="textSecondary" className="pt-3 text-center">
        {t('sync.lastSynced', { dateTime: format.formatDateTime(status.lastSyncAt) })}
      </AppText>
    </View>
  );
};

/**
 * Lists what waits to be sent, why, and when the next attempt is.
 * @param {{visible: boolean, onClose: () => void}} props
 * @returns {import('react').ReactNode}
 */
const SyncSheet = ({ visible, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const records = useSelector(selectPendingRecords);

  return (
    <BottomSheet
      visible={visible}
      title={getSheetTitle(t, records)}
      onClose={onClose}
      footer={<Button icon="sync" label={t('sync.tryNow')} onPress={() => dispatch(syncNow())} />}
    >
      <SheetContent records={records} onClose={onClose} />
    </BottomSheet>
  );
};

export default SyncSheet;
