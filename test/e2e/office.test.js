import { findOneTimeCode } from '../support/harness/index.mjs';
import { setUpSystem } from './setUpSystem';

const system = setUpSystem();

const openAdminScreen = async (rowName) => {
  const app = await system.openApp(system.admin);
  await app.openTab('Menu');
  await app.pressButtons(/Admin settings/, rowName);
  return app;
};

it('signs out a disabled operator and tells the admin about the unsent work', async () => {
  const operatorApp = await system.openApp(system.operator);
  await operatorApp.waitForText('Nothing to check');
  await operatorApp.setAirplaneMode(true);
  await operatorApp.startReceiptForNewProducer({
    name: 'Sofia Vlachou',
    vat: '123456783',
    email: '',
  });
  const adminApp = await openAdminScreen(/Users/);
  await adminApp.pressButtons(/Nikos Stathakis/, /Disable/, 'Disable');
  await adminApp.waitForText('Disabled');

  await operatorApp.setAirplaneMode(false);
  await operatorApp.waitForText('Access revoked by your company');

  const notice = await system.backend.mailbox.waitForMessageTo(system.admin.email);
  expect(notice.text).toContain('Nikos Stathakis');
});

it('leads from an invitation to the first sign-in', async () => {
  const email = 'invited@company.example';
  const adminApp = await openAdminScreen(/Users/);
  await adminApp.pressButtons('Invite');
  await adminApp.fillField('Full name', 'Petros Lagos');
  await adminApp.fillField('Email', email);
  await adminApp.pressButtons('Send invitation');
  const invitation = await system.backend.mailbox.waitForMessageTo(email);

  const app = await system.openApp({ email, password: findOneTimeCode(invitation.text) });
  await app.fillField('New password', crypto.randomUUID());
  await app.pressButtons('Save and sign in');
  await app.waitForText('Nothing to check');

  const { users } = await system.admin.api.request('GET', '/admin/operators');
  expect(users).toContainEqual(
    expect.objectContaining({ email, role: 'operator', isInvitationPending: false }),
  );
});

it('imports producers from a Greek CSV file', async () => {
  const app = await openAdminScreen(/Import producers/);
  const buffer = Buffer.from(
    'Επώνυμο;Όνομα;Α.Φ.Μ.;Καθεστώς ΦΠΑ\r\nΒλάχου;Σοφία;12345670;Ειδικό\r\n',
  );
  await app.pickDocument({ name: 'producers.csv', mimeType: 'text/csv', buffer }, () =>
    app.pressButtons('Choose file'),
  );

  await app.pressButtons('Import 1 producer');
  await app.waitForText('Import finished');

  expect((await system.admin.api.pullAll()).producers).toMatchObject([
    { vat: '012345670', vatStatus: 'special' },
  ]);
});
