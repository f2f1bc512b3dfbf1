jest.mock('react-native-device-info', () => ({ getVersion: () => '1.4.0' }));

const loadConfig = ({ settings = {}, isDebugBuild = false }) => {
  jest.resetModules();
  jest.doMock('react-native-config', () => ({ Config: settings }));
  jest.replaceProperty(global, '__DEV__', isDebugBuild);
  return jest.requireActual('../../src/adapters/config').config;
};

afterEach(() => jest.restoreAllMocks());

it('takes defaultServerUrl from the SERVER_URL build setting', () => {
  const config = loadConfig({ settings: { SERVER_URL: 'https://mill.example.gr' } });

  expect(config.defaultServerUrl).toBe('https://mill.example.gr');
});

it('has an empty defaultServerUrl in a build without .env', () => {
  expect(loadConfig({}).defaultServerUrl).toBe('');
});

it('refuses cleartext in a release build', () => {
  expect(loadConfig({ isDebugBuild: false }).isCleartextAllowed).toBe(false);
});

it('allows cleartext in a debug build', () => {
  expect(loadConfig({ isDebugBuild: true }).isCleartextAllowed).toBe(true);
});
