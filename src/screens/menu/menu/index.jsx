import { hasPermission } from '@kantari/core';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Avatar, MenuRow, Screen, ScreenHeader, SectionHeader } from '../../../components';
import { selectCompany, selectUser } from '../../../redux/selectors/session';
import { useTranslation } from '../../../translations';
import { useAdapters } from '../../../utils/adaptersContext';
import { truncateName } from '../../shared/truncateName';
import SyncIndicator from '../../sync/syncIndicator';
import SignOutSheet from './SignOutSheet';

const MAX_COMPANY_NAME_LENGTH = 70;
const COMPANY_ROWS = [
  { key: 'producers', routeName: 'Producers', icon: 'account-group-outline', permission: 'weigh' },
  { key: 'export', routeName: 'Export', icon: 'file-export-outline', permission: 'export' },
  { key: 'admin', routeName: 'AdminSettings', icon: 'cog-outline', permission: 'administer' },
];

/**
 * @param {import('@react-navigation/bottom-tabs').BottomTabScreenProps} props
 * @returns {import('react').ReactNode}
 */
const MenuScreen = ({ navigation }) => {
  const { t, language } = useTranslation();
  const { config } = useAdapters();
  const user = useSelector(selectUser);
  const company = useSelector(selectCompany);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const permittedRows = COMPANY_ROWS.filter(({ permission }) =>
    hasPermission(user.role, permission),
  );

  return (
    <Screen>
      <ScreenHeader title={t('menu.title')} right={<SyncIndicator />}>
        <View accessible className="flex-row items-center gap-3.5">
          <Avatar name={user.displayName} size={56} />
          <View className="flex-1">
            <AppText variant="value" numberOfLines={2}>
              {user.displayName}
            </AppText>
            <AppText variant="detail" weight="semibold">
              {t(`common.roles.${user.role}`)}
            </AppText>
            <AppText variant="detail" numberOfLines={1}>
              {user.email}
            </AppText>
          </View>
        </View>
      </ScreenHeader>
      <ScrollView>
        <SectionHeader title={truncateName(company.name, MAX_COMPANY_NAME_LENGTH)} />
        {permittedRows.map(({ key, routeName, icon }) => (
          <MenuRow
            key={key}
            icon={icon}
            title={t(`menu.rows.${key}.title`)}
            detail={t(`menu.rows.${key}.detail`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
        <SectionHeader title={t('menu.account')} />
        <MenuRow
          icon="web"
          title={t('menu.language')}
          detail={t(`common.languages.${language}`)}
          onPress={() => navigation.navigate('Language')}
        />
        <MenuRow
          icon="lock-outline"
          title={t('menu.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuRow
          danger
          icon="logout"
          title={t('menu.signOut')}
          onPress={() => setIsSignOutVisible(true)}
        />
        <AppText variant="caption" color="textSecondary" className="p-5 text-center">
          {t('menu.version', { version: config.appVersion })}
        </AppText>
      </ScrollView>
      <SignOutSheet visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
};

export default MenuScreen;
