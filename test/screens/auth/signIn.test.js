import { fireEvent, screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { fillFields, signOut } from '../../support/pages/office';
import {
  advanceTimers,
  fillField,
  pressControl,
  renderApp,
  renderSignedInApp,
  restartApp,
  signIn,
} from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

describe('Sign-in', () => {
  it('opens the summary for valid credentials', async () => {
    await renderSignedInApp(scenario);

    expect(screen.getByRole('tab', { name: 'Attention' })).toBeOnTheScreen();
  });

  it('keeps the email after a wrong password', async () => {
    await renderSignedInApp(scenario, { email: 'operator1@example.com', password: 'wrong' });

    expect(screen.getByRole('alert')).toHaveTextContent('Invalid credentials');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('operator1@example.com');
  });

  it('signs in on a second attempt', async () => {
    await renderSignedInApp(scenario, { ...scenario.operator, password: 'wrong' });

    await signIn(scenario.operator);

    expect(screen.getByRole('tab', { name: 'Attention' })).toBeOnTheScreen();
  });

  it('sends no request for a malformed email', async () => {
    await renderSignedInApp(scenario, { email: 'nikos', password: 'any' });

    expect(screen.getByText('Enter an email such as name@example.gr')).toBeOnTheScreen();
    expect(scenario.api.listRequests('POST /auth/login')).toHaveLength(0);
  });

  it('sends one request when the return key is pressed twice', async () => {
    await renderApp(scenario.adapters);
    await fillFields({ Email: scenario.operator.email, Password: scenario.operator.password });

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTimers();

    expect(scenario.api.listRequests('POST /auth/login')).toHaveLength(1);
  });

  it('gives the reason for a forced sign-out', async () => {
    await renderSignedInApp(scenario);
    scenario.api.updateUser(scenario.operator.uid, { active: false });

    await restartApp(scenario);

    expect(screen.getByText('Access revoked by your company')).toBeOnTheScreen();
  });
});

describe('Choose a password', () => {
  const email = 'anna@example.com';

  beforeEach(async () => {
    const body = { email, displayName: 'Anna Rigou', role: 'operator' };
    scenario.api.callRouteAs(scenario.admin, 'POST /admin/operators', { body });
    const [{ code }] = scenario.api.listEmails();
    await renderSignedInApp(scenario, { email, password: code });
  });

  it('replaces a one-time code with the chosen password', async () => {
    await fillField('New password', 'koroneiki-2026');
    await pressControl('Save and sign in');
    await signOut();

    await signIn({ email, password: 'koroneiki-2026' });

    expect(screen.getByRole('tab', { name: 'Attention' })).toBeOnTheScreen();
  });

  it('names the minimum length for a short password', async () => {
    await fillField('New password', 'olive');
    await pressControl('Save and sign in');

    expect(screen.getByText('Enter at least 8 characters')).toBeOnTheScreen();
  });
});
