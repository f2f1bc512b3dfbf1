import { Platform } from 'react-native';

import AndroidDatePicker from './AndroidDatePicker';
import { camera } from './camera';
import { config } from './config';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { files } from './files';
import IosDatePicker from './IosDatePicker';
import { keychain } from './keychain';
import { network } from './network';
import PdfView from './PdfView';
import { shareSheet } from './shareSheet';
import { openStorage } from './storage';

/** @type {import('./types').Adapters} */
export const adapters = {
  config,
  clock: { now: Date.now },
  httpAdapter: 'xhr',
  openStorage,
  keychain,
  device,
  network,
  camera,
  files,
  shareSheet,
  documentPicker,
  PdfView,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
};
