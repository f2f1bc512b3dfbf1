import { fireEvent, screen } from '@testing-library/react-native';

import {
  chooseDraftAction,
  finishAndIssue,
  renderAppWithProducer,
  renderDraft,
  startWeighing,
  weighBin,
} from '../../support/pages/weighing';
import { advanceTimers, fillField, pressControl } from '../../support/renderApp';

describe('Review', () => {
  it('says that a producer without an email gets only a shared PDF', async () => {
    const scenario = await renderAppWithProducer({ email: null });
    await startWeighing();
    await weighBin(scenario, 520);

    await pressControl('Finish');

    expect(screen.getByText(/you can only share the PDF/)).toBeOnTheScreen();
  });

  it('disables issuing when a new tare exceeds a gross weight', async () => {
    await renderDraft([40]);
    await chooseDraftAction('Change product or tare');
    await fillField('Pallet or bin', '25');
    await pressControl('Save');

    await pressControl('Finish');

    expect(screen.getByText(/Bin 1 weighs no more than its tare/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Issue receipt' })).toBeDisabled();
  });

  it('issues one receipt for a double tap', async () => {
    const { api } = await renderDraft([520]);
    await pressControl('Finish');
    const issueButton = screen.getByRole('button', { name: 'Issue receipt' });

    fireEvent.press(issueButton);
    fireEvent.press(issueButton);
    await advanceTimers();

    expect(api.listReceipts()).toHaveLength(1);
  });

  it('issues nothing for a double tap on Finish', async () => {
    const { api } = await renderDraft([520]);

    fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
    await advanceTimers(200);
    await pressControl('Issue receipt');

    expect(api.listReceipts()).toEqual([]);
  });
});

describe('a storage write that fails during Issue', () => {
  const failToIssue = async () => {
    const scenario = await renderDraft([520]);
    scenario.controls.failWrite();
    await finishAndIssue();
    return scenario;
  };

  it('shows an error and sends nothing', async () => {
    const { api } = await failToIssue();

    expect(screen.getByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(api.listReceipts()).toEqual([]);
  });

  it('issues one receipt with the first number on a retry', async () => {
    const { api } = await failToIssue();

    await pressControl('Issue receipt');

    expect(api.listReceipts()).toMatchObject([
      { provisionalNumber: expect.stringMatching(/-2026-0001$/) },
    ]);
    expect(api.listEmails()).toHaveLength(1);
  });
});

describe('a wrong phone clock', () => {
  const issueIn2010 = async () => {
    const scenario = await renderDraft([520]);
    scenario.controls.setTime('2010-01-01T10:00:00Z');
    await finishAndIssue();
    return scenario;
  };

  it('warns about the date before it takes a number', async () => {
    const { api } = await issueIn2010();

    expect(screen.getByText(/This phone says 1 Jan 2010/)).toBeOnTheScreen();
    expect(api.listReceipts()).toEqual([]);
  });

  it('issues the kept draft once the clock is right', async () => {
    const { api, controls } = await issueIn2010();
    await pressControl('Keep as draft');
    controls.setTime('2026-11-16T09:00:00Z');

    await pressControl('Issue receipt');

    expect(api.listReceipts()).toMatchObject([{ issuedOn: '2026-11-16', number: 1 }]);
  });

  it('issues with the date when the operator confirms it', async () => {
    const { api } = await issueIn2010();

    await pressControl('Issue with this date');

    expect(api.listReceipts()).toMatchObject([{ issuedOn: '2010-01-01' }]);
  });
});
