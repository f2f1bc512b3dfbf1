import { buildServer } from '../../dev/services/server.mjs';
import { ensurePreviewBuildDirectory } from './harness/preview.mjs';

/**
 * Jest's global set-up for the tests that run against the real server.
 * @returns {Promise<void>}
 */
const setUpIntegrationTests = async () => {
  ensurePreviewBuildDirectory();
  await buildServer();
};

export default setUpIntegrationTests;
