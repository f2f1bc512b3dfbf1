const TOKEN_KEY = 'keychainToken';
const DEVICE_ID_KEY = 'deviceId';

/** @type {import('../../../src/adapters/types').Keychain} */
export const keychain = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** @type {import('../../../src/adapters/types').Adapters['device']} */
export const device = {
  getIdentity: async () => {
    const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
    localStorage.setItem(DEVICE_ID_KEY, deviceId);
    return { deviceId, deviceName: 'Browser preview' };
  },
};
