import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import {
  fillFields,
  fillProducerForm,
  openFromMenu,
  setOnline,
  signOut,
} from '../../support/pages/office';
import { pressControl, renderSignedInApp, restartApp, signIn } from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

const changePassword = async (currentPassword) => {
  await openFromMenu('Change password');
  await fillFields({ 'Current password': currentPassword, 'New password': 'koroneiki-2026' });
  await pressControl('Save');
};

describe('Menu', () => {
  it.each([
    ['operator', ['Producers']],
    ['accountant', ['Export']],
    ['admin', ['Producers', 'Export', 'Admin settings']],
  ])('offers the role %s only %j', async (role, expectedRows) => {
    await renderSignedInApp(scenario, scenario[role]);

    await openFromMenu();

    const rows = ['Producers', 'Export', 'Admin settings'].filter((name) =>
      screen.queryByRole('button', { name }),
    );
    expect(rows).toEqual(expectedRows);
  });

  it('names the user, the company and the version', async () => {
    await renderSignedInApp(scenario);

    await openFromMenu();

    expect(screen.getByText('Nikos Pappas')).toBeOnTheScreen();
    expect(screen.getByText('Messinia Olive Mill')).toBeOnTheScreen();
    expect(screen.getByText('Kantari 1.0.0')).toBeOnTheScreen();
  });
});

describe('Account', () => {
  beforeEach(() => renderSignedInApp(scenario));

  it('keeps the chosen language after a restart', async () => {
    await openFromMenu('Language');
    await pressControl('Ελληνικά', 'radio');

    await restartApp(scenario);

    expect(screen.getByRole('tab', { name: 'Μενού' })).toBeOnTheScreen();
  });

  it('accepts the new password after a change', async () => {
    await changePassword(scenario.operator.password);
    await signOut();

    await signIn({ ...scenario.operator, password: 'koroneiki-2026' });

    expect(screen.getByRole('tab', { name: 'Attention' })).toBeOnTheScreen();
  });

  it('refuses a wrong current password', async () => {
    await changePassword('wrong');

    expect(screen.getByText('This is not your current password')).toBeOnTheScreen();
  });

  it('mentions unsent work before signing out', async () => {
    await setOnline(scenario, false);
    await openFromMenu('Producers', 'Add producer');
    await fillProducerForm();
    await pressControl('Save');
    await pressControl('Back');

    await pressControl('Sign out');

    expect(screen.getByText(/^1 record has not been sent yet/)).toBeOnTheScreen();
  });

  it('warns before signing out without a signal', async () => {
    await setOnline(scenario, false);

    await openFromMenu('Sign out');

    expect(screen.getByText(/Nobody can sign in or weigh on this phone/)).toBeOnTheScreen();
  });
});
