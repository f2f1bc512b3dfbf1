import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../../redux/selectors/sync';
import { loadUsers } from '../../../redux/thunks/admin';
import { useTranslation } from '../../../translations';
import { useThunkResult } from '../../shared/hooks/useThunkResult';

const SECTION_KEYS = ['invited', 'active', 'disabled'];

const getSectionKey = ({ active, isInvitationPending }) => {
  if (!active) return 'disabled';
  return isInvitationPending ? 'invited' : 'active';
};

/**
 * Loads the users, and again when the connection or the focus returns.
 * @returns {{sections: {key: string, title: string, data: import('@kantari/core').User[]}[], isOnline: boolean, isLoading: boolean, error: Error | undefined, reload: () => Promise<void>}}
 */
export const useUserSections = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const thunk = useMemo(() => (isOnline ? loadUsers() : null), [isOnline]);
  const { value: users = [], isLoading, error, reload } = useThunkResult(thunk);

  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);

  const sections = SECTION_KEYS.map((key) => ({
    key,
    title: t(`admin.users.sections.${key}`),
    data: users.filter((user) => getSectionKey(user) === key),
  })).filter(({ data }) => data.length > 0);

  return { sections, isOnline, isLoading, error, reload };
};
