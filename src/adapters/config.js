import { Config } from 'react-native-config';
import { getVersion } from 'react-native-device-info';

/** @type {import('./types').BuildConfig} */
export const config = {
  defaultServerUrl: Config.SERVER_URL ?? '',
  isCleartextAllowed: __DEV__,
  appVersion: getVersion(),
};
