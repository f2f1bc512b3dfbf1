import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The server may be on a LAN without internet, so only the link counts. The reachability check
// would also poll a Google host.
configure({ reachabilityShouldRun: () => false });

/** @type {import('./types').Network} */
export const network = {
  subscribe: (listener) => {
    let wasOnline;
    const removeNetworkListener = addEventListener(({ isConnected }) => {
      // isConnected is null when unknown, which must not stop the outbox.
      const isOnline = isConnected ?? true;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });

    // iOS does not deliver the changes that happened while the app was in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refresh();
    });

    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  },
};
