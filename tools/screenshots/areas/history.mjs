import { SYNC_PATH } from '../network.mjs';
import { lengthenRecords, LONG_NAME, removeReceipts } from '../syncPages.mjs';

const applyFilters = (app) =>
  app.page.getByRole('dialog').getByRole('button', { name: /\d/ }).click();

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const historyScenarios = {
  filters: async (app) => {
    await app.signIn('operator');
    await app.openTab('history.title');
    await app.capture('history');
    await app.searchFor('9999');
    await app.capture('history-no-match', 'history.noMatchTitle');
    await app.pressButtons('history.showAll', 'history.filters');
    await app.capture('filters', 'history.allProducers');
    await app.pressButtons('common.producer');
    await app.capture('filter-producer');
    await app.searchFor('qqq');
    await app.capture('filter-producer-no-match', 'history.noProducerMatches');
    await app.pressButtons('common.close');
    await app.selectOption('common.product', 1);
    await app.selectOption('history.status', 2);
    await applyFilters(app);
    await app.capture('history-filtered');
  },

  exports: async (app) => {
    await app.signIn('accountant');
    await app.openMenuRows('exports.title');
    await app.chooseRadio('exports.periods.season');
    await app.capture('export');
    await app.holdRequests(SYNC_PATH);
    await app.pressButtons('exports.submit');
    await app.capture('export-busy', 'exports.syncing', { isScrolledToEnd: true });
    await app.abortHeldRequests();
    await app.capture('export-not-synced', 'exports.exportAnyway');
    await app.pressButtons('common.cancel', 'history.to');
    await app.pickDate('2020-01-01');
    await app.capture('export-invalid', 'history.invertedRange');
  },

  empty: async (app) => {
    await app.transformSyncPages(removeReceipts);
    await app.signIn('admin');
    await app.openTab('history.title');
    await app.capture('history-empty', 'history.emptyMessage');
    await app.openMenuRows('exports.title');
    await app.capture('export-empty', 'exports.emptyRange');
  },

  longNames: async (app) => {
    await app.transformSyncPages(lengthenRecords);
    await app.signIn('operator');
    await app.openTab('history.title');
    await app.pressButtons('history.filters', 'common.producer');
    await app.page.getByRole('dialog').getByText(LONG_NAME).first().click();
    await app.capture('filters-long-names', 'history.clearFilters');
    await app.pressButtons('history.clearFilters');
    await app.setAirplaneMode(true);
    await app.capture('history-offline-long-names', 'sync.offline');
  },
};
