import { runnerImport } from 'vite';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demoLogins.mjs';
import { openPhone } from '../../test/support/harness/index.mjs';
import { captureState, waitUntilRendered } from './captureState.mjs';
import { createNetwork } from './network.mjs';

/**
 * A fresh install. Its functions take translation keys, so one scenario serves both languages.
 * @typedef {Awaited<ReturnType<typeof openApp>>} App
 */

/** @typedef {(app: App) => Promise<void>} Scenario */

const ACTION_TIMEOUT_MS = 60_000;
const LOCALES = { en: 'en-GB', el: 'el-GR' };

// The app's imports have no file extensions, which Node cannot resolve.
const {
  module: { createTranslate },
} = await runnerImport('./src/translations/translate.js');

const createControls = (page, t) => {
  // A sheet follows the screen that it covers in the document.
  const getControl = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const fillField = (key, text) => getControl('textbox', t(key)).fill(text);
  const pressButtons = async (...keys) => {
    for (const key of keys) await getControl('button', t(key)).click();
  };
  const pressText = (text) => page.getByRole('button').filter({ hasText: text }).first().click();
  const openTab = (key) => page.getByRole('tab', { name: t(key) }).click();

  return {
    fillField,
    pressButtons,
    pressText,
    openTab,
    searchFor: (text) => page.getByRole('searchbox').last().fill(text),
    selectOption: async (key, index) => {
      const select = getControl('combobox', t(key));
      const option = select.locator('option:not([value=""])').nth(index);
      await select.selectOption(await option.getAttribute('value'));
    },
    chooseRadio: (key) => getControl('radio', t(key)).click(),
    typeDigits: async (digits) => {
      for (const digit of digits) await getControl('button', digit).click();
    },
    openMenuRows: async (...keys) => {
      await openTab('menu.title');
      for (const key of keys) await pressText(t(key));
    },
    signIn: async (loginName) => {
      await fillField('auth.email', DEMO_LOGINS[loginName].email);
      await fillField('auth.password', DEMO_PASSWORD);
      await pressButtons('auth.signIn');
    },
    // Screens below the top one stay in the document, hidden from assistive technology.
    waitForText: (key, values) =>
      page
        .getByText(t(key, values))
        .and(page.locator(':not([aria-hidden=true] *)'))
        .first()
        .waitFor(),
  };
};

/**
 * Opens the app for one scenario.
 * @param {import('./captureArea.mjs').Session} session
 * @param {import('playwright-core').BrowserContextOptions} [contextOptions]
 * @returns {Promise<object>} The harness's phone, with its network and controls, and
 *   `capture(stateName, expectedKey, options)`, which first waits for the text of `expectedKey`.
 */
export const openApp = async (session, contextOptions) => {
  const { browser, preview, language } = session;
  const phone = await openPhone(browser, preview, { locale: LOCALES[language], ...contextOptions });
  const { page } = phone;
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const t = createTranslate(language);
  const network = createNetwork(page);
  const controls = createControls(page, t);

  // Generating the camera dialog's samples would cost more than the rest of a scenario.
  await page.route('**/scale-photo*', (route) =>
    route.request().resourceType() === 'image' ? route.abort() : route.continue(),
  );

  return {
    ...phone,
    ...network,
    ...controls,
    t,
    capture: async (stateName, expectedKey, options) => {
      if (expectedKey) await controls.waitForText(expectedKey);
      await waitUntilRendered(page);
      await network.waitForResponses();
      await captureState(page, session, { stateName, ...options });
    },
    close: async () => {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await phone.close();
    },
  };
};
