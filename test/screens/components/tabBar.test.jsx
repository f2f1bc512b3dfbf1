import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Screen, TabBar } from '../../../src/components';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();
const renderTabBar = (props) => <TabBar {...props} />;

const MainTabs = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false, tabBarIconName: 'history' }}
  >
    <Tabs.Screen name="Attention" component={Screen} options={{ tabBarBadge: 4 }} />
    <Tabs.Screen name="History" component={Screen} />
  </Tabs.Navigator>
);

describe('TabBar', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    render(
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Main" component={MainTabs} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
  });

  it('includes the badge in the label of its tab', () => {
    expect(screen.getByRole('tab', { name: 'Attention, 4' })).toBeOnTheScreen();
  });

  it('selects the pressed tab', () => {
    fireEvent.press(screen.getByRole('tab', { name: 'History' }));

    expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
  });
});
