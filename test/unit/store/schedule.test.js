import { startAutoSync, syncNow } from '../../../src/redux/thunks/sync';
import { listHistoryRows } from '../../support/storeDriver';
import { issueOffline, setUpPhone } from './setUpPhone';

const SECOND_MS = 1000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

const advanceSeconds = async ({ clock }, secondCount) => {
  await jest.advanceTimersByTimeAsync(0);
  for (let second = 0; second < secondCount; second += 1) {
    clock.advanceTime(SECOND_MS);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }
};

const countAttempts = ({ api }) => api.listRequests('POST /receipts').length;

const startFailingUpload = async (status) => {
  const phone = await setUpPhone();
  await issueOffline(phone);
  phone.api.failRequest('POST /receipts', { status, count: 100 });
  phone.store.dispatch(startAutoSync());
  await advanceSeconds(phone, 0);
  return phone;
};

const measureNextDelaySeconds = async (phone) => {
  const attemptCount = countAttempts(phone);
  let secondCount = 0;
  while (countAttempts(phone) === attemptCount && secondCount < 3600) {
    await advanceSeconds(phone, 1);
    secondCount += 1;
  }
  return secondCount;
};

describe('automatic sync', () => {
  it('retries after 30 s, 2 min, 10 min and then every 30 min', async () => {
    const phone = await startFailingUpload(503);

    const delaysSeconds = [];
    while (delaysSeconds.length < 5) delaysSeconds.push(await measureNextDelaySeconds(phone));

    expect(delaysSeconds).toEqual([30, 120, 600, 1800, 1800]);
  });

  it.each([408, 429, 500])('retries status %i', async (status) => {
    expect(await measureNextDelaySeconds(await startFailingUpload(status))).toBe(30);
  });

  it("retries on time after the phone's clock is set back", async () => {
    const phone = await startFailingUpload(503);

    phone.clock.setTime('2010-01-01T00:00:00Z');

    expect(await measureNextDelaySeconds(phone)).toBe(30);
  });

  it('makes no attempt while offline', async () => {
    const phone = await startFailingUpload(503);

    phone.controls.setOnline(false);
    await advanceSeconds(phone, 300);

    expect(countAttempts(phone)).toBe(1);
  });

  it('retries at once on reconnection', async () => {
    const phone = await startFailingUpload(503);
    phone.controls.setOnline(false);

    phone.controls.setOnline(true);
    await advanceSeconds(phone, 0);

    expect(countAttempts(phone)).toBe(2);
  });

  it("pulls another phone's receipt within 2 minutes", async () => {
    const phone = await setUpPhone();
    phone.store.dispatch(startAutoSync());
    await advanceSeconds(phone, 0);
    phone.api.addReceipt();

    await advanceSeconds(phone, 120);

    expect(listHistoryRows(phone.store)).toHaveLength(1);
  });

  it('shares one run between concurrent callers', async () => {
    const { api, store } = await setUpPhone();
    const requestCount = api.listRequests('GET /sync').length;

    await Promise.all([store.dispatch(syncNow()), store.dispatch(syncNow())]);

    expect(api.listRequests('GET /sync')).toHaveLength(requestCount + 1);
  });
});
