import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { fillFields, renderAdminScreen, setOnline } from '../../support/pages/office';
import { pressControl } from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

const getUser = (email) => scenario.api.listUsers().find((user) => user.email === email);

const invite = async (email, roleName = 'Operator') => {
  await pressControl('Invite');
  await fillFields({ 'Full name': 'Anna Rigou', Email: email });
  await pressControl(roleName, 'radio');
  await pressControl('Send invitation');
};

describe('Users', () => {
  beforeEach(() => renderAdminScreen(scenario, 'Users'));

  it.each([
    ['Operator', 'operator'],
    ['Admin', 'admin'],
    ['Accountant', 'accountant'],
  ])('invites a user as %s', async (roleName, expectedRole) => {
    await invite('anna@example.com', roleName);

    expect(getUser('anna@example.com').role).toBe(expectedRole);
  });

  it('lists a new invitation as open', async () => {
    await invite('anna@example.com');

    expect(screen.getByRole('heading', { name: 'Open invitations' })).toBeOnTheScreen();
    expect(screen.getByText('Anna Rigou')).toBeOnTheScreen();
  });

  it('does not reset an existing account through a new invitation', async () => {
    await invite(scenario.operator.email.toUpperCase());

    expect(screen.getByText(/^This email already has an account/)).toBeOnTheScreen();
    expect(scenario.api.listEmails()).toEqual([]);
  });

  it('refuses the email of another company’s user', async () => {
    await invite(scenario.api.createCompany().operator.email);

    expect(screen.getByText('This email belongs to another company’s account')).toBeOnTheScreen();
  });

  it('sends a new code when a user is invited again', async () => {
    await pressControl(/Nikos Pappas/);
    await pressControl('Invite again');

    await pressControl('Send invitation');

    expect(scenario.api.listEmails()).toMatchObject([
      { kind: 'invitation', to: 'operator1@example.com' },
    ]);
  });

  it('disables a user after a confirmation', async () => {
    await pressControl(/Nikos Pappas/);
    await pressControl('Disable');

    await pressControl('Disable');

    expect(getUser('operator1@example.com').active).toBe(false);
    expect(screen.getByRole('heading', { name: 'Disabled' })).toBeOnTheScreen();
  });

  it('shows in the sheet why disabling failed', async () => {
    await pressControl(/Nikos Pappas/);
    await pressControl('Disable');
    scenario.api.setOffline(true);

    await pressControl('Disable');

    expect(screen.getByText(/^The server cannot be reached/)).toBeOnTheScreen();
  });

  it('offers no action on the signed-in admin', () => {
    expect(screen.getByText('Eleni Markou')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Eleni Markou/ })).toBeNull();
  });
});

describe('Opening Users', () => {
  beforeEach(() => renderAdminScreen(scenario));

  it('lets the admin enable a disabled user', async () => {
    scenario.api.updateUser(scenario.operator.uid, { active: false });
    await pressControl('Users');

    await pressControl(/Nikos Pappas/);
    await pressControl('Enable');

    expect(getUser('operator1@example.com').active).toBe(true);
  });

  it('loads the list when the connection returns', async () => {
    await setOnline(scenario, false);
    await pressControl('Users');

    await setOnline(scenario, true);

    expect(screen.getByText('Nikos Pappas')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failure', async () => {
    scenario.api.setOffline(true);
    await pressControl('Users');
    scenario.api.setOffline(false);

    await pressControl('Retry');

    expect(screen.getByText('Nikos Pappas')).toBeOnTheScreen();
  });
});
