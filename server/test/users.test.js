import { getBody, getOutcome } from './support/apiClient.js';
import { createEmailAddress } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();
let company;
let admin;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

const getListedUser = async (email) => {
  const { users } = await getBody(admin.get('/admin/operators'));
  return users.find((user) => user.email === email);
};

describe('invitation', () => {
  it('lists the user as pending', async () => {
    const { user, email } = await company.inviteUser({ role: 'accountant' });

    expect(await getListedUser(email)).toEqual({
      uid: user.uid,
      companyId: company.id,
      email,
      displayName: 'Maria Lekka',
      role: 'accountant',
      active: true,
      isInvitationPending: true,
    });
  });

  it('is no longer pending after the first sign-in', async () => {
    const { email } = await company.addUser();

    expect((await getListedUser(email)).isInvitationPending).toBe(false);
  });

  it('completes its setup step', async () => {
    await company.inviteUser();

    expect((await admin.getSyncPage()).company.completedSetupSteps).toEqual(['invite_operator']);
  });

  it('delivers a working code after SMTP failures', async () => {
    const email = createEmailAddress();
    harness.getMailbox(email).rejectNext(2);

    const invitation = await company.inviteUser({ email });

    expect(await getOutcome(admin.requestActivation(invitation))).toBe('200');
  });
});

describe('inviting again', () => {
  it('sets the name and role of the same user', async () => {
    const { user, email } = await company.inviteUser();

    await company.inviteUser({ email, displayName: 'Maria L.', role: 'accountant' });

    expect(await getListedUser(email)).toMatchObject({
      uid: user.uid,
      displayName: 'Maria L.',
      role: 'accountant',
    });
  });

  it('revokes the password and the tokens', async () => {
    const operator = await company.addUser();

    await company.inviteUser({ email: operator.email });

    expect(await getOutcome(operator.requestLogin(operator))).toBe('401 invalid_credentials');
    expect(await getOutcome(operator.get('/sync'))).toBe('401 unauthenticated');
  });

  it('revokes the earlier code', async () => {
    const invitation = await company.inviteUser();

    await company.inviteUser({ email: invitation.email });

    expect(await getOutcome(admin.requestActivation(invitation))).toBe('401 invalid_credentials');
  });

  it('enables a disabled user', async () => {
    const invitation = await company.inviteUser();
    await admin.setUserActive(invitation, false).expect(200);

    const { user } = await company.inviteUser({ email: invitation.email });

    expect(user.active).toBe(true);
  });
});

describe('disabling', () => {
  it("refuses the user's next sync", async () => {
    const operator = await company.addUser();

    await admin.setUserActive(operator, false).expect(200);

    expect((await operator.get('/sync')).body).toEqual({
      statusCode: 403,
      code: 'access_revoked',
      message: 'Access revoked by your company',
    });
  });

  it('is undone by enabling', async () => {
    const operator = await company.addUser();
    await admin.setUserActive(operator, false).expect(200);

    await admin.setUserActive(operator, true).expect(200);

    expect(await getOutcome(operator.requestLogin(operator))).toBe('200');
  });
});

describe('the last active admin', () => {
  it('cannot be disabled', async () => {
    expect(await getOutcome(admin.setUserActive(admin, false))).toBe('409 last_admin');
  });

  it('cannot be given another role', async () => {
    const request = admin.post('/admin/operators', { ...admin.user, role: 'operator' });

    expect(await getOutcome(request)).toBe('409 last_admin');
  });

  it('cannot be invited again, which would remove the password', async () => {
    expect(await getOutcome(admin.post('/admin/operators', admin.user))).toBe('409 last_admin');
  });

  it('cannot be disabled while the other admin has never signed in', async () => {
    await company.inviteUser({ role: 'admin' });

    expect(await getOutcome(admin.setUserActive(admin, false))).toBe('409 last_admin');
  });

  it('remains when two admins disable themselves at once', async () => {
    const otherCompany = await harness.createCompany();
    const admins = [otherCompany.admin, await otherCompany.addUser({ role: 'admin' })];

    const outcomes = await Promise.all(
      admins.map((client) => getOutcome(client.setUserActive(client, false))),
    );

    expect(outcomes.sort()).toEqual(['200', '409 last_admin']);
  });
});
