import { getReceiptNumber } from '@kantari/core';

import { selectOpenDrafts } from '../../../src/redux/selectors/drafts';
import { selectPendingCount } from '../../../src/redux/selectors/outbox';
import { selectHasNothingToCheck } from '../../../src/redux/selectors/receipts';
import { selectSignOutCode } from '../../../src/redux/selectors/session';
import { selectDaySummary } from '../../../src/redux/selectors/summary';
import { selectPendingRecords } from '../../../src/redux/selectors/sync';
import { updateDraft } from '../../../src/redux/thunks/drafts';
import { issueReceipt, reopenReceipt } from '../../../src/redux/thunks/issuing';
import { sendWithoutPhoto } from '../../../src/redux/thunks/receipts';
import { loadReceipt } from '../../../src/redux/thunks/records';
import { signOut } from '../../../src/redux/thunks/session';
import { retryRecord, syncNow } from '../../../src/redux/thunks/sync';
import { listHistoryRows, signInAndSync } from '../../support/storeDriver';
import { correctFirstBin } from './correctFirstBin';
import { issueOffline, setUpPhone } from './setUpPhone';

const setUpUnsentReceipt = async (grossWeightsKg) => {
  const phone = await setUpPhone();
  return { ...phone, receiptId: await issueOffline(phone, grossWeightsKg) };
};

describe('acknowledgements', () => {
  it('stores one receipt, number and email after a lost response', async () => {
    const { api, store } = await setUpUnsentReceipt();
    api.dropResponse('POST /receipts');
    api.dropRequest('GET /sync');

    await store.dispatch(syncNow());
    await store.dispatch(syncNow());

    expect(api.listReceipts()).toMatchObject([{ number: 1 }]);
    expect(api.listEmails()).toHaveLength(1);
    expect(selectDaySummary(store.getState(), '2026-11-16').netKg).toBe(500);
  });

  it('keeps an item that a captive portal answers with 200', async () => {
    const { api, store } = await setUpUnsentReceipt();
    api.failRequest('POST /receipts', { status: 200, body: '<html>Log in to Wi-Fi</html>' });

    await store.dispatch(syncNow());

    expect(selectPendingRecords(store.getState())[0].items[0]).toMatchObject({
      kind: 'receipt',
      lastError: { code: 'invalid_response' },
    });
  });

  it('takes the next number when another phone used the proposed one', async () => {
    const { api, receiptId, store } = await setUpUnsentReceipt();
    api.addReceipt();

    await store.dispatch(syncNow());

    const receipt = await store.dispatch(loadReceipt(receiptId));
    expect(receipt.provisionalNumber).toMatch(/-2026-0001$/);
    expect(getReceiptNumber(receipt)).toBe('R-2026-0002');
  });

  it("applies an offline correction after another phone's", async () => {
    const phone = await setUpUnsentReceipt();
    await phone.store.dispatch(syncNow());
    await correctFirstBin(phone.store, phone.receiptId, 480);
    phone.api.addCorrection(phone.api.getReceipt(phone.receiptId), { newKg: 490 });

    await phone.store.dispatch(syncNow());

    expect(await phone.store.dispatch(loadReceipt(phone.receiptId))).toMatchObject({
      revision: 3,
      corrections: [
        { oldKg: 500, newKg: 490 },
        { oldKg: 490, newKg: 480 },
      ],
    });
  });

  it('keeps an unsent correction when a pull delivers the receipt without it', async () => {
    const phone = await setUpUnsentReceipt();
    await correctFirstBin(phone.store, phone.receiptId, 480);
    phone.api.failRequest('POST /corrections', { status: 503 });

    await phone.store.dispatch(syncNow());

    expect(listHistoryRows(phone.store)).toMatchObject([
      { number: 1, netTotalKg: 480, revision: 2 },
    ]);
  });
});

describe('photos', () => {
  const failSecondUpload = async () => {
    const phone = await setUpUnsentReceipt([520, 498, 510]);
    phone.api.failRequest('POST /weighings/:id/photo', { nth: 2, status: 503 });
    await phone.store.dispatch(syncNow());
    return phone;
  };

  it('keeps a receipt pending while one of its photos is unsent', async () => {
    const { store } = await failSecondUpload();

    expect(selectPendingCount(store.getState())).toBe(1);
    expect(selectHasNothingToCheck(store.getState())).toBe(false);
  });

  it('delivers every checksum on a later run', async () => {
    const { api, receiptId, store } = await failSecondUpload();

    await store.dispatch(syncNow());

    const { weighings } = await store.dispatch(loadReceipt(receiptId));
    expect(api.listPhotos().map(({ checksum }) => checksum)).toEqual(
      weighings.map(({ photoChecksum }) => photoChecksum),
    );
  });

  it('sends every receipt before the first photo', async () => {
    const phone = await setUpUnsentReceipt();
    await issueOffline(phone);
    phone.api.dropRequest('POST /weighings/:id/photo');

    await phone.store.dispatch(syncNow());

    expect(phone.api.listReceipts()).toHaveLength(2);
  });

  it('emails a receipt without the photo that the phone lost, on request', async () => {
    const { api, controls, receiptId, store } = await setUpUnsentReceipt();
    controls.removeFile(controls.listFilePaths()[0]);
    await store.dispatch(syncNow());

    await store.dispatch(sendWithoutPhoto(receiptId));
    await store.dispatch(syncNow());

    expect(api.getReceipt(receiptId)).toMatchObject({
      status: 'sent',
      weighings: [{ isPhotoLost: true }],
    });
  });
});

describe('a receipt that the server refuses', () => {
  const setUpBlockedReceipt = async () => {
    const phone = await setUpUnsentReceipt();
    phone.api.failRequest('POST /receipts', { status: 400, code: 'invalid_input' });
    await phone.store.dispatch(syncNow());
    return phone;
  };

  it('stays stored with its cause and is not retried', async () => {
    const { store } = await setUpBlockedReceipt();

    await store.dispatch(syncNow());

    expect(selectPendingRecords(store.getState())).toMatchObject([
      { blockedItem: { attempts: 1, lastError: { code: 'invalid_input' } } },
    ]);
  });

  it('does not block a later receipt', async () => {
    const phone = await setUpBlockedReceipt();
    await issueOffline(phone, [320]);

    await phone.store.dispatch(syncNow());

    expect(phone.api.listReceipts()).toMatchObject([{ netTotalKg: 300 }]);
  });

  it('is sent on Retry', async () => {
    const { receiptId, store } = await setUpBlockedReceipt();

    await store.dispatch(retryRecord(receiptId));

    expect(listHistoryRows(store)).toMatchObject([{ status: 'sent' }]);
  });

  it('reopens as a draft with its corrections applied', async () => {
    const phone = await setUpBlockedReceipt();
    await correctFirstBin(phone.store, phone.receiptId, 480);

    await phone.store.dispatch(reopenReceipt(phone.receiptId));

    expect(selectOpenDrafts(phone.store.getState())).toMatchObject([{ totals: { netKg: 480 } }]);
    expect(listHistoryRows(phone.store)).toEqual([]);
  });
});

describe('a refused receipt whose earlier attempt had reached the server', () => {
  const setUpBlockedReplay = async () => {
    const phone = await setUpUnsentReceipt();
    phone.api.dropRequest('GET /sync', { count: 2 });
    phone.api.dropResponse('POST /receipts');
    await phone.store.dispatch(syncNow());
    phone.api.failRequest('POST /receipts', { status: 404, body: 'Proxy error' });
    await phone.store.dispatch(syncNow());
    return phone;
  };

  it('leaves the outbox when a pull delivers it', async () => {
    const { store } = await setUpBlockedReplay();

    await store.dispatch(syncNow());

    expect(selectPendingRecords(store.getState())).toMatchObject([{ items: [{ kind: 'photo' }] }]);
  });

  it('stays blocked once it is issued again with other content', async () => {
    const { receiptId, store } = await setUpBlockedReplay();
    await store.dispatch(reopenReceipt(receiptId));
    await store.dispatch(updateDraft(receiptId, { crateWeightKg: 3 }));
    await store.dispatch(issueReceipt(receiptId));

    await store.dispatch(syncNow());

    expect(selectPendingRecords(store.getState())).toMatchObject([
      { blockedItem: { lastError: { code: 'id_conflict' } } },
    ]);
  });

  it('cannot be issued twice', async () => {
    const { api, receiptId, store } = await setUpBlockedReplay();

    const draft = await store.dispatch(reopenReceipt(receiptId));
    await store.dispatch(issueReceipt(draft.id));
    await store.dispatch(syncNow());

    expect(api.listReceipts()).toHaveLength(1);
  });
});

describe('accounts', () => {
  it.each([
    ['access_revoked', (api, uid) => api.updateUser(uid, { active: false })],
    ['unauthenticated', (api, uid) => api.revokeTokens(uid)],
  ])('signs out on %s and keeps the outbox', async (code, endAccess) => {
    const { api, operator, store } = await setUpUnsentReceipt();
    endAccess(api, operator.uid);

    await store.dispatch(syncNow());

    expect(selectSignOutCode(store.getState())).toBe(code);
    expect(selectPendingCount(store.getState())).toBe(1);
  });

  it("sends the previous user's receipt under its author", async () => {
    const { admin, api, store } = await setUpUnsentReceipt();
    await store.dispatch(signOut());

    await signInAndSync(store, admin);

    expect(api.listReceipts()).toMatchObject([
      { operatorName: 'Nikos Pappas', senderName: 'Eleni Markou' },
    ]);
  });

  it('only pulls for an accountant', async () => {
    const { accountant, api, store } = await setUpUnsentReceipt();
    await store.dispatch(signOut());

    await signInAndSync(store, accountant);

    expect(api.listRequests('POST /receipts')).toEqual([]);
  });
});
