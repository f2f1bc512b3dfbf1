import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { createTestAdapters } from '../../support/createTestAdapters.mjs';
import { fillProducerForm, openFromMenu, setOnline, signOut } from '../../support/pages/office';
import {
  fillField,
  pressControl,
  renderApp,
  renderSignedInApp,
  signIn,
} from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

const changeServer = async (address) => {
  await pressControl('Change server');
  await fillField('Server address', address);
  await pressControl('Save');
};

describe('Server chooser', () => {
  it('shows the saved address on Sign-in', async () => {
    await renderApp(scenario.adapters);

    await changeServer('Receipts.Example.gr/');

    expect(screen.getByText('receipts.example.gr')).toBeOnTheScreen();
  });

  it('refuses an address without HTTPS', async () => {
    await renderApp(scenario.adapters);

    await changeServer('http://receipts.example.gr');

    expect(screen.getByText('The address must start with https://')).toBeOnTheScreen();
  });

  it('keeps the previous address when no server answers', async () => {
    scenario.api.setOffline(true);
    await renderApp(scenario.adapters);

    await changeServer('receipts.example.gr');
    await pressControl('Back');

    expect(screen.getByText('kantari.example')).toBeOnTheScreen();
  });

  it('lets a build without an address set one and sign in', async () => {
    const { httpAdapter } = scenario.api;
    await renderApp(createTestAdapters({ httpAdapter, config: { defaultServerUrl: '' } }).adapters);

    await pressControl('Set server address');
    await fillField('Server address', 'kantari.example');
    await pressControl('Save');
    await signIn(scenario.operator);

    expect(screen.getByRole('tab', { name: 'Attention' })).toBeOnTheScreen();
  });
});

describe('with unsent work on a signed-out phone', () => {
  beforeEach(async () => {
    await renderSignedInApp(scenario);
    await setOnline(scenario, false);
    await openFromMenu(/^Producers/, 'Add producer');
    await fillProducerForm();
    await pressControl('Save');
    await pressControl('Back');
    await signOut();
    await setOnline(scenario, true);
  });

  it('says on Sign-in that the work is kept', () => {
    expect(
      screen.getByText(/^1 unsent record is safe on this phone. It is sent/),
    ).toBeOnTheScreen();
  });

  it('names the server that the work belongs to', async () => {
    await pressControl('Change server');

    expect(
      screen.getByText(/^1 unsent record belongs to https:\/\/kantari\.example/),
    ).toBeOnTheScreen();
  });

  it('points to the previous server after a change', async () => {
    await changeServer('receipts.example.gr');

    expect(screen.getByText(/sign in on the previous server/)).toBeOnTheScreen();
  });
});
