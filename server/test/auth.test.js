import { getOutcome } from './support/apiClient.js';
import { createEmailAddress, createPassword } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();
let company;
let admin;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

const attemptLogin = (credentials) => getOutcome(harness.createClient().requestLogin(credentials));
const attemptActivation = (input) => getOutcome(harness.createClient().requestActivation(input));

const logInOnDevice = (deviceId) => {
  const client = harness.createClient();
  client.device.deviceId = deviceId;
  return client.logIn(admin);
};

describe('sign-in', () => {
  it('returns the profile', async () => {
    const { user } = await harness.createClient().logIn(admin);

    expect(user).toMatchObject({ companyId: company.id, role: 'admin', active: true });
  });

  it('ignores case and surrounding spaces in the email address', async () => {
    const email = ` ${admin.email.toUpperCase()} `;

    expect(await attemptLogin({ email, password: admin.password })).toBe('200');
  });

  it.each([
    ['a wrong password', () => admin.email],
    ['an unknown email address', createEmailAddress],
  ])('answers "Invalid credentials" to %s', async (_, getEmail) => {
    const { body } = await admin.requestLogin({ email: getEmail(), password: createPassword() });

    expect(body).toEqual({
      statusCode: 401,
      code: 'invalid_credentials',
      message: 'Invalid credentials',
    });
  });

  it('reveals a revocation only after a correct password', async () => {
    const operator = await company.addUser();
    await admin.setUserActive(operator, false).expect(200);

    expect(await attemptLogin(operator)).toBe('403 access_revoked');
    expect(await attemptLogin({ ...operator, password: createPassword() })).toBe(
      '401 invalid_credentials',
    );
  });
});

describe('device prefix', () => {
  it('stays the same for a phone', async () => {
    const first = await logInOnDevice('phone-1');
    const second = await logInOnDevice('phone-1');

    expect(first.devicePrefix).toMatch(/^[A-Z2-9]{3}$/);
    expect(second.devicePrefix).toBe(first.devicePrefix);
  });

  it('differs from a prefix that another phone of the company already has', async () => {
    const first = await logInOnDevice('phone-2');
    await harness.database.query(
      "UPDATE devices SET hardware_id = 'colliding phone' WHERE hardware_id = 'phone-2'",
    );

    const second = await logInOnDevice('phone-2');

    expect(second.devicePrefix).not.toBe(first.devicePrefix);
  });
});

describe('one-time code', () => {
  it('leads from the password field to choosing a password', async () => {
    const { email, code } = await company.inviteUser();
    const password = createPassword();

    expect(await attemptLogin({ email, password: code })).toBe('428 password_required');
    expect(await attemptActivation({ email, code, newPassword: password })).toBe('200');
    expect(await attemptLogin({ email, password })).toBe('200');
  });

  it('is accepted in lower case and without hyphens', async () => {
    const { email, code } = await company.inviteUser();

    const typedCode = code.toLowerCase().replaceAll('-', '');

    expect(await attemptActivation({ email, code: typedCode })).toBe('200');
  });

  it('works for only one of two concurrent activations', async () => {
    const invitation = await company.inviteUser();

    const outcomes = await Promise.all([invitation, invitation].map(attemptActivation));

    expect(outcomes.sort()).toEqual(['200', '401 invalid_credentials']);
  });

  it('expires after 7 days', async () => {
    const invitation = await company.inviteUser();
    await harness.database.query(
      "UPDATE users SET code_expires_at = code_expires_at - interval '7 days' WHERE email = $1",
      [invitation.email],
    );

    expect(await attemptActivation(invitation)).toBe('401 invalid_credentials');
  });

  it('cannot be replaced by a password', async () => {
    const outcome = await attemptActivation({ email: admin.email, code: admin.password });

    expect(outcome).toBe('401 invalid_credentials');
  });

  it('does not activate a user who was disabled after the invitation', async () => {
    const invitation = await company.inviteUser();
    await admin.setUserActive(invitation, false).expect(200);

    expect(await attemptActivation(invitation)).toBe('403 access_revoked');
  });
});

describe('password change', () => {
  const changePassword = (client, newPassword, currentPassword = client.password) =>
    getOutcome(client.post('/auth/password', { currentPassword, newPassword }));

  it('replaces the password', async () => {
    const operator = await company.addUser();
    const password = createPassword();

    await changePassword(operator, password);

    expect(await attemptLogin(operator)).toBe('401 invalid_credentials');
    expect(await attemptLogin({ ...operator, password })).toBe('200');
  });

  it("signs out only the user's other phones", async () => {
    const operator = await company.addUser();
    const otherPhone = await harness.createClient().logIn(operator);

    await changePassword(operator, createPassword());

    expect(await getOutcome(operator.get('/sync'))).toBe('200');
    expect(await getOutcome(otherPhone.get('/sync'))).toBe('401 unauthenticated');
  });

  it('refuses a wrong current password', async () => {
    const outcome = await changePassword(admin, createPassword(), createPassword());

    expect(outcome).toBe('422 wrong_password');
  });
});

describe('token', () => {
  const advanceIdleTime = ({ user }, interval) =>
    harness.database.query(
      'UPDATE sessions SET expires_at = expires_at - $1::interval WHERE user_uid = $2',
      [interval, user.uid],
    );

  it('is revoked by sign-out', async () => {
    const client = await harness.createClient().logIn(admin);

    await client.post('/auth/logout').expect(204);

    expect(await getOutcome(client.get('/sync'))).toBe('401 unauthenticated');
  });

  it('stays valid when it is used every 170 days', async () => {
    const operator = await company.addUser();
    await advanceIdleTime(operator, '170 days');
    await operator.getSyncPage();

    await advanceIdleTime(operator, '170 days');

    expect(await getOutcome(operator.get('/sync'))).toBe('200');
  });

  it('expires after 180 days without use', async () => {
    const operator = await company.addUser();

    await advanceIdleTime(operator, '181 days');

    expect(await getOutcome(operator.get('/sync'))).toBe('401 unauthenticated');
  });
});
