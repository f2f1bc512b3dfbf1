import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';

import { TabBar } from '../components';
import { selectAttentionRows } from '../redux/selectors/receipts';
import HistoryScreen from '../screens/history/history';
import MenuScreen from '../screens/menu/menu';
import AttentionScreen from '../screens/summary/attention';
import SeasonScreen from '../screens/summary/season';
import TodayScreen from '../screens/summary/today';
import { useTranslation } from '../translations';
import { useCaptureRecovery } from './useCaptureRecovery';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const renderTabBar = (props) => <TabBar {...props} />;

/** @returns {import('react').ReactNode} */
const TabNavigator = () => {
  const { t } = useTranslation();
  const attentionCount = useSelector((state) => selectAttentionRows(state).length);
  useCaptureRecovery();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS} backBehavior="history">
      <Tab.Screen
        name="Attention"
        component={AttentionScreen}
        options={{
          title: t('summary.attention'),
          tabBarIconName: 'alert-circle-outline',
          tabBarBadge: attentionCount,
        }}
      />
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={{ title: t('summary.today'), tabBarIconName: 'calendar-today' }}
      />
      <Tab.Screen
        name="Season"
        component={SeasonScreen}
        options={{ title: t('summary.season'), tabBarIconName: 'chart-bar' }}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={{ title: t('history.title'), tabBarIconName: 'history' }}
      />
      <Tab.Screen
        name="Menu"
        component={MenuScreen}
        options={{ title: t('menu.title'), tabBarIconName: 'menu' }}
      />
    </Tab.Navigator>
  );
};

export default TabNavigator;
