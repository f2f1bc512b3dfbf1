import { SYNC_PATH } from '../network.mjs';

const LOGIN_PATH = '/auth/login';

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const startupScenarios = {
  launch: async (app) => {
    await app.page.addInitScript(() => {
      indexedDB.open = () => new EventTarget();
    });
    await app.restartApp();
    await app.page.getByRole('progressbar').waitFor();
    await app.capture('launch');

    await app.page.addInitScript(() => {
      Object.defineProperty(window, 'indexedDB', { value: {} });
    });
    await app.restartApp();
    await app.capture('launch-storage-error', 'errors.storage_read_failed');
  },

  signIn: async (app) => {
    await app.capture('sign-in', 'auth.signInHint');
    await app.pressButtons('auth.signIn');
    await app.capture('sign-in-invalid', 'validation.required');
    await app.signIn('disabledOperator');
    await app.capture('sign-in-revoked', 'errors.access_revoked');
    await app.holdRequests(LOGIN_PATH);
    await app.signIn('operator');
    await app.capture('sign-in-busy');
    await app.abortHeldRequests();
    await app.capture('sign-in-unreachable', 'errors.server_unreachable');

    await app.failRequests(LOGIN_PATH, 409, 'password_required');
    await app.pressButtons('auth.signIn');
    await app.capture('choose-password', 'auth.choosePassword.message');
    await app.pressButtons('common.back', 'auth.changeServer');
    await app.capture('server', 'auth.server.message');
    await app.fillField('auth.server.address', 'not an address');
    await app.pressButtons('common.save');
    await app.capture('server-invalid', 'errors.invalid_server_url');
  },

  firstSync: async (app) => {
    await app.holdRequests(SYNC_PATH);
    await app.signIn('operator');
    await app.capture('first-sync-connecting', 'sync.firstSync.connecting');
    await app.abortHeldRequests();
    await app.capture('first-sync-error', 'sync.firstSync.errorTitle');
    await app.setAirplaneMode(true);
    await app.capture('first-sync-offline', 'sync.firstSync.offlineMessage');

    await app.transformSyncPages(
      (page) => ({ ...page, hasMore: true, remainingReceiptCount: 250 }),
      '/sync?since=0',
    );
    await app.setAirplaneMode(false);
    await app.waitForText('sync.firstSync.title');
    await app.page.getByText(app.t('sync.firstSync.connecting')).waitFor({ state: 'detached' });
    await app.capture('first-sync-progress');
  },

  crash: async (app) => {
    await app.transformSyncPages((page) => ({
      ...page,
      // React throws on an object as text.
      receipts: page.receipts.map((receipt) => ({ ...receipt, note: {} })),
    }));
    await app.signIn('operator');
    await app.pressText(app.t('receipt.reasons.no_photo'));
    await app.capture('crash', 'common.crashMessage');
  },
};
