import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { setOnline } from '../../support/pages/office';
import { pressControl, renderSignedInApp } from '../../support/renderApp';

const renderFailedDownload = async () => {
  const scenario = createScenario();
  scenario.api.failRequest('GET /sync');
  await renderSignedInApp(scenario);
  return scenario;
};

describe('the first sync', () => {
  it('counts the downloaded receipts', async () => {
    const scenario = createScenario();
    const { api } = scenario;
    const producer = api.addProducer();
    for (let index = 0; index < 12; index += 1) api.addReceipt({ producer });
    api.setSyncPageSize(10);
    api.holdRequest('GET /sync', { nth: 2 });

    await renderSignedInApp(scenario);

    expect(screen.getByText('10 of 12 receipts')).toBeOnTheScreen();
  });

  it('finishes on Retry after an error', async () => {
    await renderFailedDownload();
    expect(screen.getByText('The download stopped')).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });

  it('continues when the signal returns', async () => {
    const scenario = await renderFailedDownload();
    await setOnline(scenario, false);
    expect(screen.getByText('No signal')).toBeOnTheScreen();

    await setOnline(scenario, true);

    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });

  it('can be left by signing out', async () => {
    await renderFailedDownload();

    await pressControl('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
