import { useSelector } from 'react-redux';

import { ListRow } from '../../../components';
import { selectUser } from '../../../redux/selectors/session';
import { useTranslation } from '../../../translations';
import { ROLE_ICONS } from '../shared/roleIcons';

/**
 * The signed-in admin's own row has no actions, so that nobody locks themselves out.
 * @param {{user: import('@kantari/core').User, onPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
const UserRow = ({ user: { uid, displayName, email, role }, onPress }) => {
  const { t } = useTranslation();
  const isCurrentUser = useSelector((state) => selectUser(state)?.uid === uid);
  const roleChip = { label: t(`common.roles.${role}`), icon: ROLE_ICONS[role] };
  const currentUserChip = { label: t('admin.users.you'), icon: 'account-outline', tone: 'success' };

  return (
    <ListRow
      avatarName={displayName}
      title={displayName}
      detail={email}
      chips={isCurrentUser ? [roleChip, currentUserChip] : [roleChip]}
      chevron={!isCurrentUser}
      onPress={isCurrentUser ? undefined : onPress}
    />
  );
};

export default UserRow;
