import { getOutcome } from './support/apiClient.js';
import { createEmailAddress, createPassword, runConcurrently } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();
let admin;
let proxiedAdmin;

beforeAll(async () => {
  ({ admin } = await harness.createCompany());
  proxiedAdmin = admin.connectTo(await harness.addServer({ TRUSTED_PROXIES: 'loopback' }));
});

afterEach(() => harness.database.query('DELETE FROM login_failures'));

const failLogins = (count, email = admin.email) =>
  runConcurrently(count, () =>
    getOutcome(admin.requestLogin({ email, password: createPassword() })),
  );

it('accepts the correct password after 9 failures', async () => {
  await failLogins(9);

  expect(await getOutcome(admin.requestLogin(admin))).toBe('200');
});

it('counts from zero after a successful sign-in', async () => {
  await failLogins(9);
  await admin.logIn(admin);
  await failLogins(1);

  expect(await getOutcome(admin.requestLogin(admin))).toBe('200');
});

it('answers 4 of 14 concurrent failed sign-ins with 429', async () => {
  const outcomes = await failLogins(14, createEmailAddress());

  expect(outcomes.filter((outcome) => outcome === '429 too_many_attempts')).toHaveLength(4);
});

describe('after 10 failures', () => {
  beforeEach(() => failLogins(10));

  it('refuses the correct password and names the limit', async () => {
    const { body, headers } = await admin.requestLogin(admin);

    expect(body).toEqual({
      statusCode: 429,
      code: 'too_many_attempts',
      message: 'Reached the limit of 10 failed sign-ins in 15 minutes',
    });
    expect(Number(headers['retry-after'])).toBeGreaterThan(800);
  });

  it('refuses an activation', async () => {
    const request = admin.requestActivation({ email: admin.email, code: 'AAAA-AAAA-AAAA' });

    expect(await getOutcome(request)).toBe('429 too_many_attempts');
  });

  it('refuses on another server process', async () => {
    expect(await getOutcome(proxiedAdmin.requestLogin(admin))).toBe('429 too_many_attempts');
  });

  it('still answers for another account', async () => {
    expect(await failLogins(1, createEmailAddress())).toEqual(['401 invalid_credentials']);
  });

  it('takes X-Forwarded-For as another address only from a trusted proxy', async () => {
    const logInForwarded = (client) =>
      getOutcome(client.requestLogin(admin).set('X-Forwarded-For', '203.0.113.7'));

    expect(await logInForwarded(admin)).toBe('429 too_many_attempts');
    expect(await logInForwarded(proxiedAdmin)).toBe('200');
  });

  it('accepts the correct password 15 minutes later', async () => {
    await harness.database.query(
      "UPDATE login_failures SET expires_at = expires_at - interval '15 minutes'",
    );

    expect(await getOutcome(admin.requestLogin(admin))).toBe('200');
  });
});
