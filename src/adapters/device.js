import { getDeviceName, getModel, getUniqueId } from 'react-native-device-info';

// What Android and iOS 16 or later report when they withhold the name that the owner chose.
const GENERIC_DEVICE_NAMES = ['', 'unknown', 'iPhone'];

/** @type {import('./types').Adapters['device']} */
export const device = {
  getIdentity: async () => {
    const [deviceId, name] = await Promise.all([getUniqueId(), getDeviceName()]);
    return { deviceId, deviceName: GENERIC_DEVICE_NAMES.includes(name) ? getModel() : name };
  },
};
