import { useState } from 'react';
import { useSelector } from 'react-redux';

import { SyncPill } from '../../../components';
import { selectOutboxItems } from '../../../redux/selectors/outbox';
import { selectSyncStatus } from '../../../redux/selectors/sync';
import { useTranslation } from '../../../translations';
import { useAdapters } from '../../../utils/adaptersContext';
import SyncSheet from '../syncSheet';
import { describeIndicator } from './controller';

const selectHasBlockedItem = (state) => selectOutboxItems(state).some(({ isBlocked }) => isBlocked);

/**
 * The pending count in a tab's header. It opens the sync sheet.
 * @returns {import('react').ReactNode}
 */
const SyncIndicator = () => {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const syncStatus = useSelector(selectSyncStatus);
  const hasBlockedItem = useSelector(selectHasBlockedItem);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SyncPill
        {...describeIndicator(t, { ...syncStatus, hasBlockedItem }, clock.now())}
        onPress={() => setIsSheetVisible(true)}
      />
      <SyncSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
};

export default SyncIndicator;
