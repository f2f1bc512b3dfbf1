import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../../components';
import { selectOpenDrafts } from '../../../redux/selectors/drafts';
import { selectPendingCount } from '../../../redux/selectors/outbox';
import { selectIsOnline } from '../../../redux/selectors/sync';
import { signOut } from '../../../redux/thunks/session';
import { useTranslation } from '../../../translations';
import ActionConfirmSheet from '../../shared/actionConfirmSheet';

/**
 * @param {{visible: boolean, onClose: () => void}} props
 * @returns {import('react').ReactNode}
 */
const SignOutSheet = ({ visible, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingCount);
  const draftCount = useSelector((state) => selectOpenDrafts(state).length);

  return (
    <ActionConfirmSheet
      danger
      visible={visible}
      title={t('menu.signOutSheet.title')}
      message={isOnline ? t('menu.signOutSheet.message') : undefined}
      confirmLabel={t('menu.signOutSheet.confirm')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {!isOnline && (
        <Notice tone="warning" icon="wifi-off" message={t('menu.signOutSheet.offline')} />
      )}
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t('menu.signOutSheet.unsentWork', { count: pendingCount })}
        />
      )}
      {draftCount > 0 && (
        <Notice
          icon="file-edit-outline"
          message={t('menu.signOutSheet.drafts', { count: draftCount })}
        />
      )}
    </ActionConfirmSheet>
  );
};

export default SignOutSheet;
