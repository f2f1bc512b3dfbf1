import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from '../../src/adapters/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

// The adapter configures the library at import, and recorded calls are cleared between tests.
const [netInfoConfiguration] = configure.mock.lastCall;

const collectReports = (networkStates) => {
  const reports = [];
  network.subscribe((isOnline) => reports.push(isOnline));
  const [emitNetworkState] = addEventListener.mock.lastCall;
  networkStates.forEach((networkState) => emitNetworkState(networkState));
  return reports;
};

it('reports a LAN without internet as online', () => {
  expect(collectReports([{ isConnected: true, isInternetReachable: false }])).toEqual([true]);
});

it('reports an unknown connection as online', () => {
  expect(collectReports([{ isConnected: null }])).toEqual([true]);
});

it('reports the initial state and then only changes', () => {
  const networkStates = [false, false, true, true, false].map((isConnected) => ({ isConnected }));

  expect(collectReports(networkStates)).toEqual([false, true, false]);
});

it('disables the reachability request to a third-party host', () => {
  expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
});

it('refreshes the state when the app returns to the foreground', () => {
  network.subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});

it('removes both listeners on unsubscribe', () => {
  const removeListener = jest.fn();
  addEventListener.mockReturnValueOnce(removeListener);
  AppState.addEventListener.mockReturnValueOnce({ remove: removeListener });
  const unsubscribe = network.subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(2);
});
