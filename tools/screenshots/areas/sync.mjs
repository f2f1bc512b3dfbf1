import { SYNC_PATH } from '../network.mjs';
import { removeReceipts } from '../syncPages.mjs';
import { PRODUCER_NAME, startWeighing, weighBins } from '../weighingSteps.mjs';

const openSyncSheet = (app) => app.pressText(app.t('sync.pendingCount', { count: 1 }));

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const syncScenarios = {
  connection: async (app) => {
    await app.transformSyncPages(removeReceipts);
    await app.signIn('operator');
    await app.pressButtons('sync.synced');
    await app.capture('synced', 'sync.states.synced.message');
    await app.holdRequests(SYNC_PATH);
    await app.pressButtons('sync.tryNow');
    await app.capture('syncing');
    await app.abortHeldRequests();
    await app.capture('failed', 'sync.failedTitle');
    await app.pressButtons('common.close');

    await app.setAirplaneMode(true);
    await app.openMenuRows('producers.title');
    await app.searchFor(PRODUCER_NAME);
    await app.pressText(PRODUCER_NAME);
    await app.fillField('producers.fields.phone', '690 000 0000');
    await app.pressButtons('common.save');
    await app.page.getByRole('alert').click();
    await app.pressButtons('common.back');
    await app.openTab('summary.attention');
    await app.capture('unsent-change', 'summary.onlyOutboxMessage');
    await startWeighing(app);
    await app.waitForText('weighing.noBins');
    await app.pressButtons('common.back');
    await app.capture('unsent-change-with-draft', 'summary.inProgress');
  },

  unsentReceipt: async (app) => {
    await app.failRequests('/receipts', 409, 'id_conflict');
    await app.signIn('operator');
    await startWeighing(app);
    await weighBins(app, [520]);
    await app.setAirplaneMode(true);
    await app.pressButtons('weighing.finish', 'weighing.issueReceipt', 'common.done');
    await app.capture('offline-attention', 'summary.toCheck');
    await openSyncSheet(app);
    await app.capture('offline', 'sync.states.offline.message');
    await app.setAirplaneMode(false);
    await app.capture('blocked', 'errors.id_conflict');
    await app.pressButtons('common.close');
    await app.pressText(app.t('receipt.reasons.upload_blocked'));
    await app.capture('blocked-receipt', 'receipt.details.title');

    await app.pressButtons('common.back');
    await app.setAirplaneMode(true);
    await app.openMenuRows('menu.signOut');
    await app.capture('sign-out-unsent', 'menu.signOutSheet.offline');
    await app.pressButtons('common.cancel');
    await app.failRequests(SYNC_PATH, 403, 'access_revoked');
    await app.setAirplaneMode(false);
    await app.capture('revoked-unsent', 'errors.access_revoked');

    await app.transformSyncPages(removeReceipts);
    await app.signIn('accountant');
    await openSyncSheet(app);
    await app.capture('operator-needed', 'sync.states.operatorNeeded.title');
  },
};
