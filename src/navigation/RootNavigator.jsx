import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';

import { selectUser } from '../redux/selectors/session';
import { selectIsFirstSyncComplete } from '../redux/selectors/sync';
import { colors } from '../themes';
import { listRoutes } from './routes';

const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** @returns {import('react').ReactNode} */
const RootNavigator = () => {
  const user = useSelector(selectUser);
  const isFirstSyncComplete = useSelector(selectIsFirstSyncComplete);

  return (
    // The key discards one user's screens when the session changes.
    <NavigationContainer key={user?.uid} theme={THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {listRoutes({ role: user?.role, isFirstSyncComplete }).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
