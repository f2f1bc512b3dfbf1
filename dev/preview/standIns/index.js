import { version } from '../../../package.json';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { device, keychain } from './device';
import { documentPicker, shareSheet } from './fileTransfer';
import { files } from './files';
import { httpAdapter, network } from './network';
import { PdfView } from './PdfView';
import { openStorage } from './storage';

/** @type {import('../../../src/adapters/types').Adapters} */
export const adapters = {
  config: {
    // Vite forwards this path to the server.
    defaultServerUrl: `${window.location.origin}/api`,
    isCleartextAllowed: true,
    appVersion: version,
  },
  clock: { now: () => Date.now() },
  httpAdapter,
  openStorage,
  keychain,
  device,
  network,
  camera,
  files,
  shareSheet,
  documentPicker,
  PdfView,
  DatePicker,
};
