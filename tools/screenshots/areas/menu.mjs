import { lengthenRecords } from '../syncPages.mjs';

const captureMenu = async (app, loginName, stateName = loginName) => {
  await app.signIn(loginName);
  await app.openTab('menu.title');
  await app.capture(stateName, 'menu.account');
};

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const menuScenarios = {
  admin: (app) => captureMenu(app, 'admin'),

  accountant: (app) => captureMenu(app, 'accountant'),

  operator: async (app) => {
    await captureMenu(app, 'operator');
    await app.pressText(app.t('menu.language'));
    await app.capture('language', 'menu.languageHint');
    await app.pressButtons('common.back', 'menu.signOut');
    await app.capture('sign-out', 'menu.signOutSheet.message');
    await app.pressButtons('common.cancel', 'menu.changePassword');
    await app.capture('password', 'menu.changePasswordHint');
    await app.fillField('auth.newPassword', 'short');
    await app.pressButtons('common.save');
    await app.capture('password-invalid', 'validation.required');
    await app.setAirplaneMode(true);
    await app.capture('password-offline', 'admin.offlineForm');
  },

  longNames: async (app) => {
    await app.transformSyncPages(lengthenRecords);
    await captureMenu(app, 'admin', 'long-names');
  },
};
