import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { setOnline, signOut } from '../../support/pages/office';
import { openTab, renderReceipt, voidOpenReceipt } from '../../support/pages/receipts';
import { finishAndIssue, renderDraft, typeIntoEntry } from '../../support/pages/weighing';
import { fillField, pressControl, renderSignedInApp, signIn } from '../../support/renderApp';

const REFUSAL = { status: 422, code: 'invalid_input' };

const renderUnsentReceipt = async () => {
  const scenario = await renderDraft();
  await setOnline(scenario, false);
  await pressControl('Photo of scale');
  await typeIntoEntry('Gross', '520');
  await typeIntoEntry('Crates', '10');
  await pressControl('Confirm');
  await finishAndIssue();
  await pressControl('Done');
  await pressControl('1 to send');
  return scenario;
};

describe('the sync indicator', () => {
  it.each(['Attention', 'Today', 'Season', 'History'])('shows offline on %s', async (tabName) => {
    const scenario = createScenario();
    await renderSignedInApp(scenario);
    await openTab(tabName);

    await setOnline(scenario, false);

    expect(screen.getByRole('button', { name: 'Offline' })).toBeOnTheScreen();
  });
});

describe('the sync sheet', () => {
  it('lists what waits for a signal', async () => {
    await renderUnsentReceipt();

    for (const text of ['1 receipt to send', 'No signal', 'Receipt · 1 photo']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('gives the cause of a failure and the time of the next attempt', async () => {
    const scenario = await renderUnsentReceipt();
    scenario.api.failRequest('POST /receipts', { count: 2 });
    await setOnline(scenario, true);

    await pressControl('Try now');

    expect(
      screen.getByText(/^The server has a problem.* Next attempt at 10:02\.$/),
    ).toBeOnTheScreen();
  });

  it('sends at once on Try now', async () => {
    const scenario = await renderUnsentReceipt();
    scenario.api.failRequest('POST /receipts');
    await setOnline(scenario, true);

    await pressControl('Try now');

    expect(screen.getByText('Nothing to send')).toBeOnTheScreen();
  });

  it('tells an accountant that an operator must sign in', async () => {
    const scenario = await renderUnsentReceipt();
    await pressControl('Close');
    await signOut();
    await setOnline(scenario, true);
    await signIn(scenario.accountant);

    await pressControl('1 to send');

    expect(screen.getByText('An operator must sign in')).toBeOnTheScreen();
  });

  it('sends a receipt without a photo that the phone has lost', async () => {
    const scenario = await renderUnsentReceipt();
    const { api, controls } = scenario;
    controls.listFilePaths().forEach((path) => controls.removeFile(path));
    await setOnline(scenario, true);

    await pressControl('Send without photo');

    expect(api.listEmails()).toMatchObject([{ netTotalKg: 500 }]);
  });

  it('opens the form of a producer that the server refused', async () => {
    const { api } = await renderReceipt({ email: null });
    api.failRequest('POST /producers', REFUSAL);
    await pressControl('Resend');
    await fillField('Email', 'sofia@example.com');
    await pressControl('Save and send');
    await pressControl('Back');
    await pressControl('2 to send');

    await pressControl('Edit');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sofia Vlachou');
  });
});

describe('a receipt that the server refused', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await renderUnsentReceipt();
    scenario.api.failRequest('POST /receipts', REFUSAL);
    await setOnline(scenario, true);
  });

  it('shows its cause', () => {
    expect(screen.getByText('The server refused these details.')).toBeOnTheScreen();
  });

  it('is sent on Retry', async () => {
    await pressControl('Retry');

    expect(scenario.api.listReceipts()).toMatchObject([{ netTotalKg: 500 }]);
  });

  it('reopens as a draft on Edit', async () => {
    await pressControl('Edit');

    expect(screen.getByText('Bin 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  it('offers Retry but no Edit once it is void', async () => {
    await pressControl('Close');
    await pressControl(/Sending stopped/);

    await voidOpenReceipt('wrong producer');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('can be reopened from Receipt detail too', async () => {
    await pressControl('Close');
    await pressControl(/Sending stopped/);

    await pressControl('Edit');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });
});
