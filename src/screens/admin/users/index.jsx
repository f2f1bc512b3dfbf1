import { useState } from 'react';
import { SectionList, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  FloatingButton,
  LoadingState,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useTranslation } from '../../../translations';
import { getErrorMessage } from '../../../utils/errorMessages';
import { useAsyncPress } from '../../../utils/useAsyncPress';
import { renderCountedSection } from '../shared/renderCountedSection';
import { useUserSections } from './controller';
import UserRow from './UserRow';
import UserSheets from './UserSheets';

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const UsersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { sections, isOnline, isLoading, error, reload } = useUserSections();
  const refresh = useAsyncPress(reload);
  const [selectedUser, setSelectedUser] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openActions = (user) => {
    setSelectedUser(user);
    setIsSheetVisible(true);
  };

  return (
    <Screen>
      <ScreenHeader title={t('admin.users.title')} onBack={navigation.goBack} />
      {!isOnline && (
        <EmptyState
          illustration="producers"
          title={t('admin.offlineTitle')}
          message={t('admin.users.offlineMessage')}
        />
      )}
      {isLoading && sections.length === 0 && <LoadingState />}
      {error ? <ErrorState message={getErrorMessage(t, error)} onRetry={reload} /> : null}
      {sections.length > 0 && (
        <>
          <SectionList
            sections={sections}
            keyExtractor={({ uid }) => uid}
            renderItem={({ item }) => <UserRow user={item} onPress={() => openActions(item)} />}
            renderSectionHeader={renderCountedSection}
            refreshing={refresh.isPending}
            onRefresh={refresh.handlePress}
            ListFooterComponent={<View className="h-32" />}
          />
          <FloatingButton
            label={t('admin.users.invite')}
            onPress={() => navigation.navigate('InviteUser')}
          />
        </>
      )}
      {selectedUser ? (
        <UserSheets
          user={selectedUser}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          onChanged={reload}
        />
      ) : null}
    </Screen>
  );
};

export default UsersScreen;
