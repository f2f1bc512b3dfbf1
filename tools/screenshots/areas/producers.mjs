import { lengthenRecords, LONG_NAME } from '../syncPages.mjs';
import { PRODUCER_NAME } from '../weighingSteps.mjs';

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const producerScenarios = {
  existing: async (app) => {
    await app.signIn('admin');
    await app.openMenuRows('producers.title');
    await app.capture('list', 'producers.archiveTitle');
    await app.searchFor('qqq');
    await app.capture('no-match', 'producers.noMatchTitle');
    await app.searchFor(PRODUCER_NAME);
    await app.pressText(PRODUCER_NAME);
    await app.capture('form', 'producers.season');
    await app.capture('form-end', null, { isScrolledToEnd: true });
    await app.pressButtons('producers.archive.action');
    await app.capture('archive-confirmation', 'producers.archive.message');
    await app.pressButtons('common.cancel', 'common.back', 'common.clearSearch');
    await app.pressText(app.t('producers.archiveTitle'));
    await app.capture('archive');
    await app.pressText('Αριστείδης Πανταζής');
    await app.capture('form-archived', 'producers.archivedNotice');
  },

  firstProducer: async (app) => {
    await app.signIn('emptyCompanyAdmin');
    await app.openMenuRows('producers.title');
    await app.capture('empty', 'producers.emptyMessage');
    await app.setAirplaneMode(true);
    await app.pressButtons('producers.add');
    await app.capture('new', 'producers.requiredFields');
    await app.fillField('producers.fields.vat', '12345678');
    await app.pressButtons('common.save');
    await app.capture('new-invalid', 'validation.vatLength');
    await app.fillField('producers.fields.name', PRODUCER_NAME);
    await app.fillField('producers.fields.vat', '123456783');
    await app.selectOption('producers.fields.vatStatus', 0);
    await app.pressButtons('common.save');
    await app.page.getByText(app.t('producers.saved')).click();

    await app.pressButtons('producers.add');
    await app.fillField('producers.fields.vat', '123456783');
    await app.capture('new-duplicate', 'errors.vat_taken');
    await app.pressButtons('common.back');
    await app.capture('discard-changes', 'common.discardChanges.message');
    await app.pressButtons('common.discardChanges.confirm');
    await app.pressText(PRODUCER_NAME);
    await app.pressButtons('producers.delete.action');
    await app.capture('delete-confirmation', 'producers.delete.message');
  },

  longNames: async (app) => {
    await app.transformSyncPages(lengthenRecords);
    await app.signIn('operator');
    await app.openMenuRows('producers.title');
    await app.capture('list-long-names', 'producers.add');
    await app.pressText(LONG_NAME);
    await app.capture('form-long-names', 'producers.season');
  },
};
