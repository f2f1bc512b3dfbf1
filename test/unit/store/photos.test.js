import { takePhoto } from '../../../src/redux/thunks/capture';
import { deleteDraft, reissueAsCopy } from '../../../src/redux/thunks/drafts';
import { evictOldPhotos, loadPhotoUri } from '../../../src/redux/thunks/photos';
import { voidReceipt } from '../../../src/redux/thunks/receipts';
import { loadReceipt } from '../../../src/redux/thunks/records';
import { syncNow } from '../../../src/redux/thunks/sync';
import { clearUndo, confirmEntry, removeWeighing } from '../../../src/redux/thunks/weighings';
import { listHistoryRows, weighDraft } from '../../support/storeDriver';
import { issueOffline, setUpPhone } from './setUpPhone';

const evictAfter15Days = ({ clock, store }) => {
  clock.advanceTime(15 * 24 * 60 * 60 * 1000);
  return store.dispatch(evictOldPhotos());
};

describe('photo files', () => {
  it('leaves ten files after ten photos and two retakes', async () => {
    const { controls, producer, store } = await setUpPhone();
    const draftId = await weighDraft(store, producer.id, Array(8).fill(520));

    for (const grossKg of [498, 510]) {
      await store.dispatch(takePhoto(draftId));
      await store.dispatch(takePhoto(draftId));
      await store.dispatch(confirmEntry(draftId, { grossKg, crates: 10 }));
    }

    expect(controls.listFilePaths()).toHaveLength(10);
  });

  it("deletes a removed bin's photo only when undo has expired", async () => {
    const { controls, producer, store } = await setUpPhone();
    const draftId = await weighDraft(store, producer.id);
    await store.dispatch(removeWeighing(draftId, store.getState().drafts[draftId].weighings[0].id));
    expect(controls.listFilePaths()).toHaveLength(1);

    await store.dispatch(clearUndo(draftId));

    expect(controls.listFilePaths()).toEqual([]);
  });

  it("keeps an unsent receipt's photo when its copy is deleted", async () => {
    const phone = await setUpPhone();
    const receiptId = await issueOffline(phone);
    await phone.store.dispatch(voidReceipt(receiptId, 'wrong producer'));
    const copy = await phone.store.dispatch(
      reissueAsCopy(await phone.store.dispatch(loadReceipt(receiptId))),
    );

    await phone.store.dispatch(deleteDraft(copy.id));

    expect(phone.controls.listFilePaths()).toHaveLength(1);
  });

  it('never evicts a photo that the server has not confirmed', async () => {
    const phone = await setUpPhone();
    await issueOffline(phone);

    await evictAfter15Days(phone);

    expect(phone.controls.listFilePaths()).toHaveLength(1);
  });

  it('evicts an old photo that the server has confirmed', async () => {
    const phone = await setUpPhone();
    await issueOffline(phone);
    await phone.store.dispatch(syncNow());

    await evictAfter15Days(phone);

    expect(phone.controls.listFilePaths()).toEqual([]);
  });

  it('downloads a photo once, on demand', async () => {
    const { api, store } = await setUpPhone();
    const [{ photoChecksum }] = api.addReceipt().weighings;

    await store.dispatch(loadPhotoUri(photoChecksum));
    await store.dispatch(loadPhotoUri(photoChecksum));

    expect(api.listRequests('GET /photos/:checksum')).toHaveLength(1);
  });
});

it("pulls other phones' receipts while a photo upload keeps timing out", async () => {
  const phone = await setUpPhone();
  await issueOffline(phone);
  phone.api.dropRequest('POST /weighings/:id/photo', { count: 100 });
  phone.api.addReceipt();

  await phone.store.dispatch(syncNow());

  expect(listHistoryRows(phone.store)).toHaveLength(2);
});
