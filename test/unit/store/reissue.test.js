import { selectOpenDrafts } from '../../../src/redux/selectors/drafts';
import { reissueAsCopy } from '../../../src/redux/thunks/drafts';
import { issueReceipt, reopenReceipt } from '../../../src/redux/thunks/issuing';
import { voidReceipt } from '../../../src/redux/thunks/receipts';
import { syncNow } from '../../../src/redux/thunks/sync';
import { createTestAdapters } from '../../support/createTestAdapters.mjs';
import { openSignedInStore } from '../../support/storeDriver';
import { issueOffline, setUpPhone } from './setUpPhone';

const setUpVoidReceipt = async () => {
  const phone = await setUpPhone();
  const receipt = phone.api.addCorrection(phone.api.addReceipt(), { kind: 'void' });
  await phone.store.dispatch(syncNow());
  return { ...phone, receipt };
};

const issueCopy = async (store, receipt) =>
  store.dispatch(issueReceipt((await store.dispatch(reissueAsCopy(receipt))).id));

describe('a void receipt', () => {
  it('has one open copy, however often it is reissued', async () => {
    const { receipt, store } = await setUpVoidReceipt();

    await store.dispatch(reissueAsCopy(receipt));
    await store.dispatch(reissueAsCopy(receipt));

    expect(selectOpenDrafts(store.getState())).toHaveLength(1);
  });

  it('cannot be reissued after its copy was issued', async () => {
    const { receipt, store } = await setUpVoidReceipt();
    await issueCopy(store, receipt);

    await expect(store.dispatch(reissueAsCopy(receipt))).rejects.toMatchObject({
      code: 'already_reissued',
    });
  });

  it('counts once when two phones reissue it before either syncs', async () => {
    const { admin, api, clock, receipt, store } = await setUpVoidReceipt();
    const otherStore = await openSignedInStore(
      createTestAdapters({ httpAdapter: api.httpAdapter, clock }).adapters,
      admin,
    );
    await issueCopy(store, receipt);
    await issueCopy(otherStore, receipt);

    await store.dispatch(syncNow());
    await otherStore.dispatch(syncNow());

    expect(api.listReceipts().map(({ netTotalKg }) => netTotalKg)).toEqual([0, 400]);
  });

  it('is not reopened as a draft when the server refuses it', async () => {
    const phone = await setUpPhone();
    const receiptId = await issueOffline(phone);
    await phone.store.dispatch(voidReceipt(receiptId, 'issued twice'));
    phone.api.failRequest('POST /receipts', { status: 400, code: 'invalid_input' });
    await phone.store.dispatch(syncNow());

    await expect(phone.store.dispatch(reopenReceipt(receiptId))).rejects.toMatchObject({
      code: 'receipt_void',
    });
  });
});
