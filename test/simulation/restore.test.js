import { selectPendingRecords } from '../../src/redux/selectors/sync';
import { addProducer, updateProducer } from '../../src/redux/thunks/producers';
import { voidReceipt } from '../../src/redux/thunks/receipts';
import { syncNow } from '../../src/redux/thunks/sync';
import { buildProducerFields } from '../fakeApi/builders.mjs';
import { createTestAdapters } from '../support/createTestAdapters.mjs';
import { startBackend } from '../support/harness/backend.mjs';
import { createCompany } from '../support/harness/company.mjs';
import { listHistoryRows, openSignedInStore, weighAndIssue } from '../support/storeDriver';
import { correctFirstBin } from '../unit/store/correctFirstBin';
import { restoreBackupAfter } from './backup';

const SET_UP_TIMEOUT_MS = 300_000;

let backend;
let admin;
let firstStore;
let secondStore;
// Each test has records of its own. The server loses all but those of the backup.
const ids = {};

const syncPhones = async () => {
  for (const store of [firstStore, secondStore, firstStore, secondStore]) {
    await store.dispatch(syncNow());
  }
};

const createProducer = (vat) => firstStore.dispatch(addProducer(buildProducerFields({ vat })));
const findRow = (store, id) => listHistoryRows(store).find((row) => row.id === id);
const findOnServer = async (collectionName, id) =>
  (await admin.api.pullAll())[collectionName].find((record) => record.id === id);
const markSharedOnServer = (id) =>
  admin.api.request('POST', `/receipts/${id}/share`, { revision: 1 });

const createRecordsOfBackup = async () => {
  ids.producer = await createProducer('123456783');
  ids.correctedReceipt = await weighAndIssue(firstStore, ids.producer);
  ids.recorrectedReceipt = await weighAndIssue(firstStore, ids.producer);
  ids.voidReceipt = await weighAndIssue(firstStore, ids.producer);
  await syncPhones();
};

const makeChangesAfterBackup = async () => {
  ids.lostProducer = await createProducer('147258367');
  ids.otherLostProducer = await createProducer('012345670');
  ids.lostReceipt = await weighAndIssue(firstStore, ids.producer, [320]);
  ids.otherLostReceipt = await weighAndIssue(firstStore, ids.producer);
  await correctFirstBin(firstStore, ids.correctedReceipt, 480);
  await correctFirstBin(firstStore, ids.recorrectedReceipt, 480);
  await firstStore.dispatch(voidReceipt(ids.voidReceipt, 'wrong producer'));
  await syncPhones();
};

beforeAll(async () => {
  backend = await startBackend();
  ({ admin } = await createCompany(backend));
  const options = { httpAdapter: 'http', config: { defaultServerUrl: backend.url } };
  firstStore = await openSignedInStore(createTestAdapters(options).adapters, admin);
  secondStore = await openSignedInStore(createTestAdapters(options).adapters, admin);
  await createRecordsOfBackup();
  await restoreBackupAfter(backend, makeChangesAfterBackup);
}, SET_UP_TIMEOUT_MS);

afterAll(() => backend?.stop());

describe('after a backup is restored', () => {
  it("a phone receives another phone's new receipt", async () => {
    const receiptId = await weighAndIssue(firstStore, ids.producer, [420]);

    await syncPhones();

    expect(findRow(secondStore, receiptId)).toMatchObject({ netTotalKg: 400 });
  });

  it('a phone keeps a receipt that the server lost', async () => {
    await syncPhones();

    expect(await findOnServer('receipts', ids.lostReceipt)).toBeUndefined();
    expect(findRow(secondStore, ids.lostReceipt)).toMatchObject({ netTotalKg: 300 });
  });

  it('a new receipt of a lost producer reaches the server', async () => {
    const receiptId = await weighAndIssue(secondStore, ids.lostProducer);

    await syncPhones();

    expect(await findOnServer('receipts', receiptId)).toMatchObject({
      producerId: ids.lostProducer,
      netTotalKg: 500,
    });
  });

  it('an edit of a lost producer reaches the server', async () => {
    await secondStore.dispatch(updateProducer(ids.otherLostProducer, { address: 'Kalamata' }));

    await syncPhones();

    expect(await findOnServer('producers', ids.otherLostProducer)).toMatchObject({
      vat: '012345670',
      address: 'Kalamata',
    });
  });

  it('a lost correction is logged again, once, when its receipt next changes', async () => {
    await markSharedOnServer(ids.correctedReceipt);

    await syncPhones();

    expect(await findOnServer('receipts', ids.correctedReceipt)).toMatchObject({
      netTotalKg: 480,
      corrections: [{ oldKg: 500, newKg: 480 }],
    });
  });

  it('a void receipt does not count again when it next changes', async () => {
    await markSharedOnServer(ids.voidReceipt);

    await secondStore.dispatch(syncNow());

    expect(findRow(secondStore, ids.voidReceipt)).toMatchObject({ isVoid: true, netTotalKg: 0 });
  });

  it('a lost correction does not replace a newer one of the same bin', async () => {
    await correctFirstBin(firstStore, ids.recorrectedReceipt, 470);

    await syncPhones();

    expect((await findOnServer('receipts', ids.recorrectedReceipt)).netTotalKg).toBe(470);
  });

  it('a correction of a lost receipt stays on the phone, with its cause', async () => {
    await correctFirstBin(firstStore, ids.otherLostReceipt, 480);

    await syncPhones();

    expect(selectPendingRecords(firstStore.getState())).toMatchObject([
      { id: ids.otherLostReceipt, blockedItem: { lastError: { code: 'not_found' } } },
    ]);
  });
});
