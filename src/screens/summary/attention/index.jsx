import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { Screen, ScreenHeader, SectionHeader } from '../../../components';
import { selectAttentionRows } from '../../../redux/selectors/receipts';
import { useTranslation } from '../../../translations';
import SetupChecklist from '../../admin/setupChecklist';
import ReceiptListRow from '../../receipts/shared/receiptListRow';
import { usePullToSync } from '../../shared/hooks/usePullToSync';
import { useToday } from '../../shared/hooks/useToday';
import SyncIndicator from '../../sync/syncIndicator';
import SyncSheet from '../../sync/syncSheet';
import NewReceiptButton from '../shared/newReceiptButton';
import { selectHasHeaderItems } from './controller';
import EmptyAttention from './EmptyAttention';
import OpenDrafts from './OpenDrafts';
import RevocationNotices from './RevocationNotices';

/**
 * The open drafts, and the receipts that have an attention reason.
 * @returns {import('react').ReactNode}
 */
const AttentionScreen = () => {
  const { t } = useTranslation();
  const today = useToday();
  const rows = useSelector(selectAttentionRows);
  const hasHeaderItems = useSelector(selectHasHeaderItems);
  const refreshProps = usePullToSync();
  const [isSyncSheetVisible, setIsSyncSheetVisible] = useState(false);

  const emptyState = (
    <EmptyAttention isCondensed={hasHeaderItems} onShowOutbox={() => setIsSyncSheetVisible(true)} />
  );
  const listHeader = (
    <>
      {/* Below the other items, the badge could lie behind the floating button. */}
      {rows.length === 0 && hasHeaderItems && emptyState}
      <RevocationNotices />
      <SetupChecklist />
      <OpenDrafts />
      {rows.length > 0 && <SectionHeader title={t('summary.toCheck')} value={rows.length} />}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('summary.attention')} right={<SyncIndicator />} />
      <FlatList
        data={rows}
        renderItem={({ item }) => <ReceiptListRow row={item} currentDay={today} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={hasHeaderItems ? null : emptyState}
        contentContainerClassName="grow pb-24"
        {...refreshProps}
      />
      <SyncSheet visible={isSyncSheetVisible} onClose={() => setIsSyncSheetVisible(false)} />
      <NewReceiptButton />
    </Screen>
  );
};

export default AttentionScreen;
