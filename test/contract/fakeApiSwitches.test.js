import { createFakeApi } from '../fakeApi/createFakeApi.mjs';
import { Client, getOutcome } from './support/client';

let api;
let client;

beforeEach(async () => {
  api = createFakeApi();
  client = new Client({ url: 'https://kantari.example', httpAdapter: api.httpAdapter });
  await client.logIn(api.createCompany().operator);
});

afterEach(() => jest.useRealTimers());

it('answers only after the latency', async () => {
  jest.useFakeTimers();
  api.setLatency(3000);
  const outcome = getOutcome(client.http.get('/sync'));

  await jest.advanceTimersByTimeAsync(2999);
  expect(api.listRequests('GET /sync')).toMatchObject([{ status: null }]);

  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toBe('200');
});

it('gives a network error while it is offline', async () => {
  api.setOffline(true);

  await expect(client.http.get('/sync')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('answers 403 while access is revoked', async () => {
  api.setAccessRevoked(true);

  expect(await getOutcome(client.http.get('/sync'))).toBe('403 access_revoked');
});
