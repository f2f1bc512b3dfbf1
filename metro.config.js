const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Metro would otherwise watch the server's packages and every generated file.
const IGNORED_DIRECTORIES = ['server', 'build', 'screenshots', '.dev-data', '.reader-data'];

const createDirectoryPattern = (directory) => {
  const escapedPath = path.join(__dirname, directory, path.sep).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
};

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
