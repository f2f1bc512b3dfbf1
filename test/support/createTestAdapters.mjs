import { randomUUID } from 'node:crypto';

import { createAppProcess } from './adapters/appProcess.mjs';
import { createScriptedCamera } from './adapters/camera.mjs';
import { createTestClock } from './adapters/clock.mjs';
import { createScriptedDialogs } from './adapters/dialogs.mjs';
import { createMemoryFiles } from './adapters/files.mjs';
import { createSwitchableNetwork } from './adapters/network.mjs';
import { createMemoryStorage } from './adapters/storage.mjs';

const DEFAULT_CONFIG = {
  defaultServerUrl: 'https://kantari.example',
  isCleartextAllowed: false,
  appVersion: '1.0.0',
};

const createMemoryKeychain = () => {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
};

/**
 * One phone in memory: every adapter except `PdfView` and `DatePicker`, and its controls.
 * @param {object} options
 * @param {import('axios').AxiosRequestConfig['adapter']} options.httpAdapter The fake API's, or
 *   `'http'` for a real server.
 * @param {import('./adapters/clock.mjs').TestClock} [options.clock]
 * @param {Partial<import('../../src/adapters/types.js').BuildConfig>} [options.config]
 * @param {string} [options.deviceId]
 * @param {string} [options.deviceName]
 * @returns {{adapters: object, controls: object}}
 */
export const createTestAdapters = ({
  httpAdapter,
  clock = createTestClock(),
  config = {},
  deviceId = randomUUID(),
  deviceName = 'Test phone',
}) => {
  const storage = createMemoryStorage();
  const keychain = createMemoryKeychain();
  const network = createSwitchableNetwork(httpAdapter);
  const { files, controls: fileControls } = createMemoryFiles(clock);
  const { camera, controls: cameraControls } = createScriptedCamera(files);
  const dialogs = createScriptedDialogs(fileControls.readUri);
  let appProcess;

  const startApp = () => {
    appProcess?.terminate();
    appProcess = createAppProcess();
    const { bindAdapter, isRunning } = appProcess;
    return {
      config: { ...DEFAULT_CONFIG, ...config },
      clock: { now: () => clock.now() },
      ...bindAdapter({ httpAdapter: network.sendRequest }),
      openStorage: (databaseName) => bindAdapter(storage.openStorage(databaseName, isRunning)),
      keychain: bindAdapter(keychain),
      device: bindAdapter({ getIdentity: async () => ({ deviceId, deviceName }) }),
      network: {
        subscribe: (listener) => network.subscribe((isOnline) => isRunning() && listener(isOnline)),
      },
      camera: bindAdapter(camera),
      files: bindAdapter(files),
      shareSheet: bindAdapter(dialogs.shareSheet),
      documentPicker: bindAdapter(dialogs.documentPicker),
    };
  };

  const controls = {
    // Terminates the app and returns new adapters over the same data. The controls stay valid.
    restart: startApp,
    terminate: () => appProcess.terminate(),
    setTime: clock.setTime,
    advanceTime: clock.advanceTime,
    ...network.controls,
    ...storage.controls,
    ...fileControls,
    ...cameraControls,
    ...dialogs.controls,
  };

  return { adapters: startApp(), controls };
};
