import {
  createCompany,
  launchBrowser,
  openPhone,
  startBackend,
  startPreview,
} from '../support/harness/index.mjs';
import { createAppPage } from './appPage';

/**
 * Starts the real server, the preview and Chromium for a test file, and a new company for each test.
 * @returns {object} Filled in before each test: `backend`, the company's accounts and `openApp`.
 */
export const setUpSystem = () => {
  const apps = [];
  let browser;
  let preview;
  const system = {
    openApp: async (account) => {
      const app = createAppPage(await openPhone(browser, preview));
      apps.push(app);
      await app.signIn(account);
      return app;
    },
  };

  jest.setTimeout(240_000);

  beforeAll(async () => {
    system.backend = await startBackend();
    preview = await startPreview(system.backend);
    browser = await launchBrowser();
  });

  beforeEach(async () => {
    Object.assign(system, await createCompany(system.backend));
  });

  afterEach(async () => {
    const closedApps = apps.splice(0);
    await Promise.all(closedApps.map((app) => app.close()));
    expect(closedApps.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await preview?.stop();
    await system.backend?.stop();
  });

  return system;
};
