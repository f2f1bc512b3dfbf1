export default {
  roots: ['<rootDir>/test'],
  // Tests run as native ES modules. Decorated code is tested through the built server.
  transform: {},
  // The linked @kantari/core takes its peer dependencies from here.
  modulePaths: ['<rootDir>/node_modules'],
  // Each test file starts a server with its own connection pools.
  maxWorkers: 3,
  testTimeout: 180_000,
};
