import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { ActionSheet } from '../../../components';
import { setUserActive } from '../../../redux/thunks/admin';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import ActionConfirmSheet from '../../shared/actionConfirmSheet';
import { useErrorToast } from '../../shared/hooks/useErrorToast';

/**
 * The actions on one user, and the confirmation before disabling.
 * @param {{user: import('@kantari/core').User, visible: boolean, onClose: () => void, onChanged: () => Promise<void>}} props
 * @returns {import('react').ReactNode}
 */
const UserSheets = ({ user, visible, onClose, onChanged }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const withErrorToast = useErrorToast();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);

  const changeAccess = async (active) => {
    await dispatch(setUserActive(user.uid, active));
    await onChanged();
    showToast(t(active ? 'admin.users.enabled' : 'admin.users.disabled'));
  };

  const inviteAction = {
    label: t('admin.users.inviteAgain'),
    detail: t('admin.users.inviteAgainDetail'),
    icon: 'email-sync-outline',
    onPress: () => navigation.navigate('InviteUser', { user }),
  };
  const disableAction = {
    label: t('admin.users.disable'),
    detail: t('admin.users.disableDetail'),
    icon: 'account-cancel-outline',
    danger: true,
    onPress: () => setIsConfirmVisible(true),
  };
  const enableAction = {
    label: t('admin.users.enable'),
    detail: t('admin.users.enableDetail'),
    icon: 'account-check-outline',
    onPress: withErrorToast(() => changeAccess(true)),
  };

  return (
    <>
      <ActionSheet
        visible={visible}
        title={user.displayName}
        actions={user.active ? [inviteAction, disableAction] : [enableAction]}
        onClose={onClose}
      />
      <ActionConfirmSheet
        danger
        visible={isConfirmVisible}
        title={t('admin.users.disableTitle')}
        message={t('admin.users.disableMessage', { name: user.displayName })}
        confirmLabel={t('admin.users.disable')}
        onConfirm={() => changeAccess(false)}
        onClose={() => setIsConfirmVisible(false)}
      />
    </>
  );
};

export default UserSheets;
