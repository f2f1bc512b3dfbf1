import { lengthenRecords, removeReceipts } from '../syncPages.mjs';
import { startWeighing, weighBins } from '../weighingSteps.mjs';

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const summaryScenarios = {
  filled: async (app) => {
    await app.signIn('operator');
    await app.capture('attention', 'summary.toCheck');
    await app.capture('attention-end', null, { isScrolledToEnd: true });
    await app.openTab('summary.today');
    await app.capture('today', 'summary.byHour');
    await app.capture('today-end', null, { isScrolledToEnd: true });
    await app.openTab('summary.season');
    await app.capture('season', 'summary.byWeek');
  },

  empty: async (app) => {
    await app.transformSyncPages(removeReceipts);
    await app.signIn('operator');
    await app.capture('attention-all-clear', 'summary.nothingToCheck', { mustFit: true });
    await app.openTab('summary.today');
    await app.capture('today-empty', 'summary.emptyToday');
    await app.openTab('summary.season');
    await app.capture('season-empty', 'summary.emptySeason');

    await app.openTab('summary.attention');
    await startWeighing(app);
    await weighBins(app, [520]);
    await app.pressButtons('common.back');
    await app.capture('attention-draft', 'summary.inProgress', { mustFit: true });
    await startWeighing(app, { producerName: 'Αικατερίνη Τσιρογιάννη' });
    await app.waitForText('weighing.noBins');
    await app.pressButtons('common.back');
    await app.capture('attention-drafts', 'summary.noBinsYet');
  },

  setup: async (app) => {
    await app.signIn('emptyCompanyAdmin');
    await app.capture('attention-setup', 'summary.nothingToCheck', { mustFit: true });
    await app.pressButtons('admin.setup.dismiss');
    await app.capture('attention-setup-dismiss', 'admin.setup.dismissTitle');
  },

  longNames: async (app) => {
    await app.transformSyncPages(lengthenRecords);
    await app.signIn('admin');
    await app.capture('attention-revocation-long-names', 'summary.toCheck');
    await app.openTab('summary.season');
    await app.capture('season-long-names', 'summary.byWeek', { isScrolledToEnd: true });
  },
};
