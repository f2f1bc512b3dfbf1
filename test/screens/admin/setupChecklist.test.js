import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { pressControl, renderSignedInApp, restartApp } from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

const renderNewCompany = (role, completedSetupSteps = []) =>
  renderSignedInApp(scenario, scenario.api.createCompany({ completedSetupSteps })[role]);

describe('Setup checklist', () => {
  it.each([
    ['Check company details', 'Company'],
    ['Confirm crate weights', 'Crate weights'],
    ['Import producers', 'Import producers'],
    ['Invite an operator', 'Invite a user'],
  ])('opens the step "%s"', async (stepName, expectedTitle) => {
    await renderNewCompany('admin');

    await pressControl(stepName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('marks a step as done', async () => {
    await renderNewCompany('admin');

    await pressControl('Confirm crate weights');
    await pressControl('Confirm weights');

    expect(screen.getByRole('button', { name: 'Confirm crate weights, done' })).toBeOnTheScreen();
  });

  it('disappears with the last step', async () => {
    await renderNewCompany('admin', ['crate_weights', 'import_producers', 'invite_operator']);

    await pressControl('Check company details');
    await pressControl('Save');

    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
    expect(screen.queryByText('Set up your company')).toBeNull();
  });

  it('stays hidden once dismissed', async () => {
    await renderNewCompany('admin');
    await pressControl('Hide checklist');
    await pressControl('Hide');

    await restartApp(scenario);

    expect(screen.queryByText('Set up your company')).toBeNull();
  });

  it('is not shown to an operator', async () => {
    await renderNewCompany('operator');

    expect(screen.queryByText('Set up your company')).toBeNull();
  });
});
