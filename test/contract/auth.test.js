import { randomUUID } from 'node:crypto';

import { ROUTE_NAMES } from '../fakeApi/router.mjs';
import { getOutcome } from './support/client';
import { describeContract } from './support/describeContract';

const PUBLIC_ROUTES = ['GET /health', 'POST /auth/login', 'POST /auth/activate'];
const PRIVATE_ROUTES = ROUTE_NAMES.filter((route) => !PUBLIC_ROUTES.includes(route));
const ADMIN_ROUTES = ROUTE_NAMES.filter((route) => route.includes('/admin/'));
const WEIGHING_ROUTES = ROUTE_NAMES.filter((route) => /^POST \/(?!auth|admin)/.test(route));

const requestRoute = (client, route) => {
  const [method, pattern] = route.split(' ');
  return getOutcome(client.http.request({ method, url: pattern.replace(/:\w+/, randomUUID()) }));
};

describeContract('authentication', (fixture) => {
  const attemptLogin = (login) => getOutcome(fixture.createClient().requestLogin(login));

  describe('sign-in', () => {
    it('returns the profile, whatever the case of the email', async () => {
      const { email, password } = fixture.operator;

      const { user } = await fixture.createClient().logIn({ email: email.toUpperCase(), password });

      expect(user).toMatchObject({
        email,
        role: 'operator',
        active: true,
        companyId: fixture.company.id,
      });
    });

    it('gives each phone its own prefix', () => {
      expect(fixture.operator.devicePrefix).not.toBe(fixture.admin.devicePrefix);
    });

    it("keeps a phone's prefix when another user signs in", async () => {
      const client = await fixture.createClient().logIn(fixture.operator);
      const firstPrefix = client.devicePrefix;

      await client.logIn(fixture.admin);

      expect(client.devicePrefix).toBe(firstPrefix);
    });

    it('rejects a wrong password', async () => {
      expect(await attemptLogin({ ...fixture.operator, password: 'wrong' })).toBe(
        '401 invalid_credentials',
      );
    });

    it('rejects an unknown email like a wrong password', async () => {
      expect(await attemptLogin({ email: 'nobody@example.com', password: 'wrong' })).toBe(
        '401 invalid_credentials',
      );
    });

    it('reveals that a user is disabled only after the correct password', async () => {
      const client = await fixture.addUser();
      await fixture.admin.setUserActive(client, false);

      expect(await attemptLogin({ ...client, password: 'wrong' })).toBe('401 invalid_credentials');
      expect(await attemptLogin(client)).toBe('403 access_revoked');
    });

    it('refuses the correct password after 10 failures', async () => {
      const client = await fixture.addUser();
      for (let count = 0; count < 10; count += 1)
        await attemptLogin({ ...client, password: 'wrong' });

      expect(await attemptLogin(client)).toBe('429 too_many_attempts');
    });
  });

  describe('a one-time code', () => {
    it('asks for a password at sign-in and stays valid', async () => {
      const invitation = await fixture.inviteUser();

      expect(await attemptLogin({ ...invitation, password: invitation.code })).toBe(
        '428 password_required',
      );
      expect(await getOutcome(fixture.createClient().requestActivation(invitation))).toBe('200');
    });

    it('sets the chosen password', async () => {
      const { user } = await fixture.createClient().logIn(await fixture.addUser());

      expect(user.isInvitationPending).toBe(false);
    });

    it('is accepted in lower case and without hyphens', async () => {
      const invitation = await fixture.inviteUser();
      const code = invitation.code.toLowerCase().replaceAll('-', '');

      const request = fixture.createClient().requestActivation({ ...invitation, code });

      expect(await getOutcome(request)).toBe('200');
    });

    it('works once', async () => {
      const invitation = await fixture.inviteUser();
      const client = await fixture.createClient().activate(invitation);

      expect(await getOutcome(client.requestActivation(invitation))).toBe(
        '401 invalid_credentials',
      );
    });
  });

  describe('sessions', () => {
    const changePassword = (client, currentPassword) =>
      getOutcome(
        client.http.post('/auth/password', { currentPassword, newPassword: randomUUID() }),
      );

    it('end at sign-out', async () => {
      const client = await fixture.createClient().logIn(fixture.operator);

      expect(await requestRoute(client, 'POST /auth/logout')).toBe('204');
      expect(await requestRoute(client, 'GET /sync')).toBe('401 unauthenticated');
    });

    it('end on the other phones at a password change', async () => {
      const client = await fixture.addUser();
      const otherClient = await fixture.createClient().logIn(client);

      expect(await changePassword(client, client.password)).toBe('204');
      expect(await requestRoute(client, 'GET /sync')).toBe('200');
      expect(await requestRoute(otherClient, 'GET /sync')).toBe('401 unauthenticated');
    });

    it('cannot change the password without the current one', async () => {
      expect(await changePassword(fixture.operator, 'wrong')).toBe('422 wrong_password');
    });

    it('cannot change the password after 10 wrong current ones', async () => {
      const client = await fixture.addUser();
      for (let count = 0; count < 10; count += 1) await changePassword(client, 'wrong');

      expect(await changePassword(client, client.password)).toBe('429 too_many_attempts');
    });
  });

  describe('access', () => {
    it('GET /health needs no token', async () => {
      expect(await requestRoute(fixture.createClient(), 'GET /health')).toBe('200');
    });

    it.each(PRIVATE_ROUTES)('%s needs a token', async (route) => {
      expect(await requestRoute(fixture.createClient(), route)).toBe('401 unauthenticated');
    });

    it.each(ADMIN_ROUTES)('%s is forbidden to an operator', async (route) => {
      expect(await requestRoute(fixture.operator, route)).toBe('403 forbidden');
    });

    it.each([...WEIGHING_ROUTES, ...ADMIN_ROUTES])(
      '%s is forbidden to an accountant',
      async (route) => {
        expect(await requestRoute(fixture.accountant, route)).toBe('403 forbidden');
      },
    );
  });
});
