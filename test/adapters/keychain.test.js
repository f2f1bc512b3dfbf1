import { TurboModuleRegistry } from 'react-native';

const nativeModule = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};

// Only the native module is replaced, so the adapter is tested against the library's own enums.
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
const { keychain } = jest.requireActual('../../src/adapters/keychain');

const createNativeError = (code) => Object.assign(new Error(code), { code });

it('returns the stored token', async () => {
  nativeModule.getGenericPasswordForOptions.mockResolvedValue({ password: 'abc' });

  expect(await keychain.getToken()).toBe('abc');
});

it('returns null when no token is stored', async () => {
  nativeModule.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await keychain.getToken()).toBeNull();
});

it.each(['E_AUTH_INVALIDATED', 'E_INTERNAL_ERROR'])(
  'returns null when decryption fails with %s',
  async (code) => {
    nativeModule.getGenericPasswordForOptions.mockRejectedValue(createNativeError(code));

    expect(await keychain.getToken()).toBeNull();
  },
);

it('rejects when the keychain is temporarily inaccessible', async () => {
  const error = createNativeError('E_STORAGE_ACCESS_ERROR');
  nativeModule.getGenericPasswordForOptions.mockRejectedValue(error);

  await expect(keychain.getToken()).rejects.toBe(error);
});

it('stores the token for this phone only and without biometrics', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValue({ storage: 'keychain' });

  await keychain.setToken('abc');

  expect(nativeModule.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({
      service: 'gr.kantari.app.session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'token',
    'abc',
  );
});

it('rejects when the library resolves a write with false', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.setToken('abc')).rejects.toThrow('did not store the token');
});

it('deletes the entry of its own service', async () => {
  await keychain.deleteToken();

  expect(nativeModule.resetGenericPasswordForOptions).toHaveBeenLastCalledWith({
    service: 'gr.kantari.app.session',
  });
});
