import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../../components';
import { selectIsOnline, selectNotices } from '../../../redux/selectors/sync';
import { dismissNotice } from '../../../redux/thunks/admin';
import { useTranslation } from '../../../translations';
import { useErrorToast } from '../../shared/hooks/useErrorToast';

/**
 * Tells an admin how much unsent work remains on the phone of a disabled user. Dismissing a notice
 * is a request to the server, so it is offered only online.
 * @returns {import('react').ReactNode}
 */
const RevocationNotices = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const withErrorToast = useErrorToast();
  const isOnline = useSelector(selectIsOnline);
  const notices = useSelector(selectNotices);

  if (notices.length === 0) return null;
  return (
    <View className="gap-2 px-5 py-4">
      {notices.map(({ id, userName, deviceName, devicePrefix, pendingCount }) => (
        <Notice
          key={id}
          tone={pendingCount > 0 ? 'warning' : 'info'}
          icon="account-off-outline"
          title={t('summary.revocationTitle', { userName })}
          message={t('summary.revocationMessage', {
            count: pendingCount,
            deviceName,
            devicePrefix,
          })}
          onDismiss={isOnline ? withErrorToast(() => dispatch(dismissNotice(id))) : undefined}
        />
      ))}
    </View>
  );
};

export default RevocationNotices;
