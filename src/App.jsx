import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';

import { ErrorBoundary, ToastHost } from './components';
import RootNavigator from './navigation/RootNavigator';
import { selectLanguage, selectTimeZone } from './redux/selectors/session';
import { useBackgroundTasks } from './redux/useBackgroundTasks';
import { useOpenedStore } from './redux/useOpenedStore';
import LaunchScreen from './screens/startup/launch';
import { LanguageProvider } from './translations';
import { AdaptersContext } from './utils/adaptersContext';
import { getSystemLanguage } from './utils/systemLanguage';

const LoadedApp = () => {
  const language = useSelector(selectLanguage);
  const timeZone = useSelector(selectTimeZone);
  useBackgroundTasks();

  return (
    <LanguageProvider language={language} timeZone={timeZone}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </LanguageProvider>
  );
};

/**
 * @param {{adapters: import('./adapters/types').Adapters}} props
 * @returns {import('react').ReactNode}
 */
const App = ({ adapters }) => {
  const { store, error, retry } = useOpenedStore(adapters);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {store ? (
          <AdaptersContext value={adapters}>
            <Provider store={store}>
              <LoadedApp />
            </Provider>
          </AdaptersContext>
        ) : (
          <LanguageProvider language={getSystemLanguage()}>
            <LaunchScreen error={error} onRetry={retry} />
          </LanguageProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
