import { lengthenRecords } from '../syncPages.mjs';

const USERS_PATH = '/admin/operators';
const IMPORT_PATH = '/admin/producer-imports';
const IMPORT_FILE = { name: 'producers.xlsx', mimeType: 'text/csv', buffer: Buffer.from('-') };
const IMPORT_REPORT = {
  newRows: [
    { rowNumber: 2, name: 'Μάρκος Σιώζος', vat: '123456783', isVatPadded: false },
    { rowNumber: 3, name: 'Φωτεινή Γούλα', vat: '012345670', isVatPadded: true },
  ],
  changedRows: [
    {
      rowNumber: 4,
      name: 'Ελένη Καρρά',
      vat: '147258367',
      isVatPadded: false,
      changes: [
        { field: 'vatStatus', oldValue: 'special', newValue: 'regular' },
        { field: 'email', oldValue: null, newValue: 'e.karra@farm.example' },
      ],
    },
  ],
  rejectedRows: [
    {
      rowNumber: 5,
      name: 'Τάσος Βάσσος',
      vat: '123456789',
      field: 'vat',
      value: '123456789',
      errorCode: 'vatCheckDigit',
    },
    { rowNumber: 6, name: '', vat: '100000090', field: 'name', value: '', errorCode: 'required' },
  ],
  unchangedCount: 36,
  missingVatStatusCount: 2,
  ignoredColumns: ['IBAN'],
};

const openSetting = async (app, key) => {
  await app.signIn('admin');
  await app.openMenuRows('admin.title', key);
};

const pickImportFile = (app) =>
  app.pickDocument(IMPORT_FILE, () => app.pressButtons('producerImport.chooseFile'));

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const adminScenarios = {
  catalogue: async (app) => {
    await app.signIn('emptyCompanyAdmin');
    await app.openMenuRows('admin.title');
    await app.capture('settings', 'admin.company.summary');
    await app.pressText(app.t('admin.crateWeights.summary'));
    await app.capture('crate-weights', 'admin.crateWeights.message');
    await app.pressButtons('common.back');
    await app.pressText(app.t('admin.products.summary'));
    await app.capture('products', 'admin.crateWeights.prompt');
    await app.pressText(app.t('common.kg'));
    await app.capture('product', 'admin.product.name');
    await app.capture('product-end', null, { isScrolledToEnd: true });
    await app.pressButtons('common.back', 'admin.products.add', 'common.save');
    await app.capture('product-invalid', 'validation.required');
  },

  company: async (app) => {
    await openSetting(app, 'admin.company.summary');
    await app.capture('company', 'admin.company.details');
    await app.setAirplaneMode(true);
    await app.capture('company-offline-end', 'admin.offlineForm', { isScrolledToEnd: true });
    await app.pressButtons('common.back');
    await app.capture('settings-offline', 'admin.offlineSettings');
    await app.pressText(app.t('admin.users.summary'));
    await app.capture('users-offline', 'admin.users.offlineMessage');
    await app.holdRequests(USERS_PATH);
    await app.setAirplaneMode(false);
    await app.capture('users-loading', 'common.loading');
    await app.abortHeldRequests();
    await app.capture('users-error', 'errors.server_unreachable');
  },

  users: async (app) => {
    await openSetting(app, 'admin.users.summary');
    await app.capture('users', 'admin.users.sections.invited');
    await app.pressText('operator@');
    await app.capture('user-actions', 'admin.users.disableDetail');
    await app.pressText(app.t('admin.users.disableDetail'));
    await app.capture('user-disable', 'admin.users.disableTitle');
    await app.pressButtons('common.cancel', 'admin.users.invite');
    await app.capture('invitation', 'admin.invitation.emailHint');
  },

  producerImport: async (app) => {
    await openSetting(app, 'producerImport.summary');
    await app.capture('import', 'producerImport.introduction.title');
    await app.holdRequests(`${IMPORT_PATH}/preview*`);
    await pickImportFile(app);
    await app.capture('import-checking', 'producerImport.checking');
    await app.abortHeldRequests();
    await app.failRequests(`${IMPORT_PATH}/preview*`, 400, 'import_not_utf8');
    await pickImportFile(app);
    await app.capture('import-error', 'errors.import_not_utf8');

    await app.stubResponses(`${IMPORT_PATH}/preview*`, IMPORT_REPORT);
    await app.stubResponses(`${IMPORT_PATH}*`, IMPORT_REPORT);
    await pickImportFile(app);
    await app.capture('import-preview', 'producerImport.chooseVatStatus');
    await app.chooseRadio('common.vatStatuses.special');
    await app.capture('import-rejected-rows', null, { isScrolledToEnd: true });
    await app.chooseRadio('producerImport.groups.changed.name');
    await app.capture('import-changed-rows', null, { isScrolledToEnd: true });
    await app.pressText(app.t('producerImport.save', { count: 3 }));
    await app.capture('import-result', 'producerImport.result.title');
  },

  noProducts: async (app) => {
    await app.transformSyncPages((page) => ({ ...page, products: [] }));
    await openSetting(app, 'admin.products.summary');
    await app.capture('products-empty', 'admin.products.emptyTitle');
  },

  longNames: async (app) => {
    await app.transformSyncPages(lengthenRecords);
    await openSetting(app, 'admin.products.summary');
    await app.capture('products-long-names', 'admin.products.add');
    await app.pressButtons('common.back');
    await app.pressText(app.t('admin.crateWeights.summary'));
    await app.capture('crate-weights-long-names', 'admin.crateWeights.message');
  },
};
