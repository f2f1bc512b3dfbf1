import { selectPendingCount } from '../../../src/redux/selectors/outbox';
import { selectProducer, selectProducers } from '../../../src/redux/selectors/producers';
import { addProducer, removeProducer, updateProducer } from '../../../src/redux/thunks/producers';
import { receiveRecords } from '../../../src/redux/thunks/records';
import { syncNow } from '../../../src/redux/thunks/sync';
import { buildProducerFields } from '../../fakeApi/builders.mjs';
import { listHistoryRows } from '../../support/storeDriver';
import { issueOffline, setUpPhone } from './setUpPhone';

const setUpReceiptOfNewProducer = async () => {
  const phone = await setUpPhone();
  const id = await phone.store.dispatch(addProducer(buildProducerFields({ vat: '123456783' })));
  await issueOffline({ store: phone.store, producer: { id } });
  return phone;
};

describe('producer sync', () => {
  it('holds a receipt back until its producer is sent', async () => {
    const { api, store } = await setUpReceiptOfNewProducer();
    api.failRequest('POST /producers', { status: 503 });

    await store.dispatch(syncNow());

    expect(api.listRequests('POST /receipts')).toEqual([]);
  });

  it('merges a producer that another phone added with the same VAT number', async () => {
    const { api, store } = await setUpReceiptOfNewProducer();
    const { id } = api.addProducer({ vat: '123456783' });

    await store.dispatch(syncNow());

    expect(
      selectProducers(store.getState()).filter(({ vat }) => vat === '123456783'),
    ).toMatchObject([{ id }]);
    expect(listHistoryRows(store)).toMatchObject([{ producerId: id }]);
  });

  it("shows an unsent edit over another phone's edit of another field", async () => {
    const { api, producer, store } = await setUpPhone();
    await store.dispatch(updateProducer(producer.id, { address: 'Kalamata' }));
    api.updateProducer(producer.id, { phone: '6971234567' });
    api.failRequest('POST /producers', { status: 503 });

    await store.dispatch(syncNow());

    expect(selectProducer(store.getState(), producer.id)).toMatchObject({
      address: 'Kalamata',
      phone: '6971234567',
    });
  });

  it('unblocks an edit to a taken VAT number once the number is corrected', async () => {
    const { api, producer, store } = await setUpPhone();
    await store.dispatch(updateProducer(producer.id, { vat: '123456783', address: 'Kalamata' }));
    api.addProducer({ vat: '123456783' });
    await store.dispatch(syncNow());

    await store.dispatch(updateProducer(producer.id, { vat: '147258367' }));
    await store.dispatch(syncNow());

    expect(selectPendingCount(store.getState())).toBe(0);
    expect(api.listProducers()[0]).toMatchObject({ vat: '147258367', address: 'Kalamata' });
  });

  it('unblocks an edit to a taken VAT number on Save when a later edit corrected it', async () => {
    const { api, producer, store } = await setUpPhone();
    await store.dispatch(updateProducer(producer.id, { vat: '123456783' }));
    await store.dispatch(updateProducer(producer.id, { vat: '147258367' }));
    api.addProducer({ vat: '123456783' });
    await store.dispatch(syncNow());

    await store.dispatch(updateProducer(producer.id, {}));
    await store.dispatch(syncNow());

    expect(selectPendingCount(store.getState())).toBe(0);
  });

  it('shows an unsent edit of an alias whose producer is on a later sync page', async () => {
    const { api, producer, store } = await setUpPhone();
    await store.dispatch(updateProducer(producer.id, { address: 'Kalamata' }));
    const alias = { ...producer, aliasOfId: api.addProducer().id };

    await store.dispatch(receiveRecords({ producers: [alias] }));

    expect(selectProducer(store.getState(), producer.id)).toMatchObject({
      name: 'Nikos Papadakis',
      address: 'Kalamata',
    });
  });
});

describe('a producer change that fails once', () => {
  const syncWithOneFailure = async ({ api, store }) => {
    api.failRequest('POST /producers', { status: 503 });
    await store.dispatch(syncNow());
    await store.dispatch(syncNow());
  };

  it("does not book a new producer's receipt to the one that had its VAT number", async () => {
    const { api, producer, store } = await setUpPhone();
    await store.dispatch(updateProducer(producer.id, { vat: '123456783' }));
    const id = await store.dispatch(addProducer(buildProducerFields({ vat: producer.vat })));
    await issueOffline({ store, producer: { id } });

    await syncWithOneFailure({ api, store });

    expect(api.listReceipts()).toMatchObject([{ producerId: id }]);
  });

  it('does not delete a producer that was added again afterwards', async () => {
    const { api, producer, store } = await setUpPhone();
    await store.dispatch(removeProducer(producer.id));
    await store.dispatch(addProducer(buildProducerFields({ name: 'Maria', vat: producer.vat })));

    await syncWithOneFailure({ api, store });

    expect(selectProducers(store.getState())).toMatchObject([{ name: 'Maria' }]);
  });

  it('does not overwrite a later edit that was made after its producer was merged', async () => {
    const { api, store } = await setUpPhone();
    const aliasId = await store.dispatch(addProducer(buildProducerFields({ vat: '123456783' })));
    await store.dispatch(updateProducer(aliasId, { address: 'Sparta' }));
    const { id } = api.addProducer({ vat: '123456783' });
    api.failRequest('POST /producers', { nth: 2, status: 503 });
    await store.dispatch(syncNow());

    await store.dispatch(updateProducer(id, { address: 'Kalamata' }));
    await store.dispatch(syncNow());

    expect(selectProducer(store.getState(), id).address).toBe('Kalamata');
  });
});
