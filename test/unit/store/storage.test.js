import { selectOpenDrafts } from '../../../src/redux/selectors/drafts';
import { selectPendingCount } from '../../../src/redux/selectors/outbox';
import { selectProducers } from '../../../src/redux/selectors/producers';
import { openStore } from '../../../src/redux/store';
import { issueReceipt } from '../../../src/redux/thunks/issuing';
import { signOut } from '../../../src/redux/thunks/session';
import { syncNow } from '../../../src/redux/thunks/sync';
import { createChunkedStorage } from '../../../src/storage/chunkedStorage';
import { createScenario } from '../../support/createScenario.mjs';
import { listHistoryRows, signInAndSync, weighDraft } from '../../support/storeDriver';
import { issueOffline, setUpPhone } from './setUpPhone';

const listStoredValues = (controls) =>
  controls.listDatabaseNames().flatMap((name) => [...controls.getDatabase(name).values()]);

const pullReceipts = async ({ api, producer, store }, receiptCount) => {
  const weighings = Array.from({ length: 6 }, () => ({ photoChecksum: null }));
  for (let index = 0; index < receiptCount; index += 1) api.addReceipt({ producer, weighings });
  await store.dispatch(syncNow());
};

describe('2,400 receipts of 6 bins, 3 of them unsent', () => {
  let phone;

  beforeAll(async () => {
    phone = await setUpPhone();
    await pullReceipts(phone, 2397);
    for (let index = 0; index < 3; index += 1) await issueOffline(phone);
  });

  it('all load after a restart, and the 3 are still queued', async () => {
    const store = await openStore(phone.controls.restart());

    expect(listHistoryRows(store)).toHaveLength(2400);
    expect(selectPendingCount(store.getState())).toBe(3);
  });

  it('are stored in values under 1 MB', () => {
    const byteCounts = listStoredValues(phone.controls).map((value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });
});

describe('writes', () => {
  const measureWeighing = async (receiptCount) => {
    const phone = await setUpPhone();
    await pullReceipts(phone, receiptCount);
    const initialByteCount = phone.controls.getWrittenByteCount();
    await issueOffline(phone);
    return phone.controls.getWrittenByteCount() - initialByteCount;
  };

  it('writes as many bytes for a receipt after 500 others as after 100', async () => {
    expect(await measureWeighing(500)).toBe(await measureWeighing(100));
  });

  it('stores a receipt with its outbox items in the first write of Issue', async () => {
    const { controls, producer, store } = await setUpPhone();
    const draftId = await weighDraft(store, producer.id);
    await store.dispatch(syncNow());
    controls.failWrite({ nth: 2, count: 10 });

    await store.dispatch(issueReceipt(draftId));
    const state = (await openStore(controls.restart())).getState();

    expect(selectOpenDrafts(state)).toEqual([]);
    expect(selectPendingCount(state)).toBe(1);
  });

  it('does not send a receipt whose write is pending and then fails', async () => {
    const { api, controls, producer, store } = await setUpPhone();
    const draftId = await weighDraft(store, producer.id);
    await store.dispatch(syncNow());
    const releaseWrite = controls.holdWrite();
    controls.failWrite();

    const results = Promise.allSettled([
      store.dispatch(issueReceipt(draftId)),
      store.dispatch(syncNow()),
    ]);
    setTimeout(releaseWrite, 20);

    expect((await results)[0].reason.code).toBe('storage_write_failed');
    expect(api.listReceipts()).toEqual([]);
  });

  it('keeps the token out of the stored state', async () => {
    const { adapters, controls } = await setUpPhone();

    expect(listStoredValues(controls).join()).not.toContain(await adapters.keychain.getToken());
  });
});

describe('reads', () => {
  afterEach(() => jest.useRealTimers());

  it.each([1, 2, 3, 4])('writes nothing when read %i of start-up fails', async (nth) => {
    const { controls } = await setUpPhone();
    const writeCount = controls.getWriteCount();
    controls.failRead({ nth });

    await expect(openStore(controls.restart())).rejects.toThrow('disk I/O error');

    expect(controls.getWriteCount()).toBe(writeCount);
  });

  it('keeps the outbox when a read takes a minute', async () => {
    const phone = await setUpPhone();
    await issueOffline(phone);
    jest.useFakeTimers();
    setTimeout(phone.controls.holdRead(), 60_000);

    const storePromise = openStore(phone.controls.restart());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(selectPendingCount((await storePromise).getState())).toBe(1);
  });

  it('refuses state that a later version stored', async () => {
    const { controls } = await setUpPhone();
    controls.getDatabase('kantari-state').set('device/formatVersion#0', '2');

    await expect(openStore(controls.restart())).rejects.toMatchObject({ code: 'storage_too_new' });
  });
});

describe('two companies on one phone', () => {
  const switchCompanyWithUnsentReceipt = async () => {
    const phone = await setUpPhone();
    await issueOffline(phone);
    await phone.store.dispatch(signOut());
    await signInAndSync(phone.store, phone.api.createCompany().operator);
    return phone;
  };

  it("shows and sends none of the other company's records", async () => {
    const { api, store } = await switchCompanyWithUnsentReceipt();

    expect(listHistoryRows(store)).toEqual([]);
    expect(selectProducers(store.getState())).toEqual([]);
    expect(api.listRequests('POST /receipts')).toEqual([]);
  });

  it("sends the first company's receipt when its operator returns", async () => {
    const { api, operator, store } = await switchCompanyWithUnsentReceipt();

    await store.dispatch(signOut());
    await signInAndSync(store, operator);

    expect(api.listReceipts()).toMatchObject([{ netTotalKg: 500 }]);
  });
});

describe('chunked storage', () => {
  it('never splits a surrogate pair between rows', async () => {
    const { adapters, controls } = createScenario();

    await createChunkedStorage(adapters.openStorage('test')).writeValues(
      new Map([['key', '🫒'.repeat(200_000)]]),
    );

    expect(listStoredValues(controls).map((chunk) => chunk.isWellFormed())).toEqual([true, true]);
  });

  it('drops the surplus rows of a value that shrank', async () => {
    const storage = createChunkedStorage(createScenario().adapters.openStorage('test'));
    await storage.writeValues(new Map([['key', 'a'.repeat(700_000)]]));

    await storage.writeValues(new Map([['key', 'b']]));

    expect(await storage.readValues('key')).toEqual(new Map([['key', 'b']]));
  });
});
