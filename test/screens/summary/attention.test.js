import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { setOnline } from '../../support/pages/office';
import {
  createReceiptScenario,
  listReceiptNumbers,
  renderReceipt,
} from '../../support/pages/receipts';
import { finishAndIssue, renderDraft } from '../../support/pages/weighing';
import { pressControl, renderSignedInApp, signIn } from '../../support/renderApp';

describe('Attention', () => {
  it('shows the badge when the only receipt was sent without a fault', async () => {
    await renderSignedInApp(createReceiptScenario());

    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
    expect(listReceiptNumbers()).toEqual([]);
  });

  it.each([
    ['25% over expected', { expectedKg: 400 }],
    ['50% under expected', { expectedKg: 1000 }],
    ['No email address', { email: null }],
    ['No photo', { weighings: [{ photoChecksum: null }] }],
    ['Photo not readable', { weighings: [{ readKg: null, readState: 'manual' }] }],
    ['Photo reads differently', { weighings: [{ readKg: 428, readState: 'manual' }] }],
    ['Reading replaced', { weighings: [{ readKg: 42, isReadingReplaced: true }] }],
  ])('lists a receipt with the chip "%s"', async (chip, receiptOptions) => {
    await renderSignedInApp(createReceiptScenario(receiptOptions));

    expect(screen.getByText(chip)).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to check')).toBeNull();
  });

  it('shows every reason of a receipt on one row', async () => {
    const scenario = createReceiptScenario({ expectedKg: 500 });
    scenario.api.setSmtpFailing(true);
    scenario.api.addCorrection(scenario.receipt, { newKg: 480 });

    await renderSignedInApp(scenario);

    expect(screen.getByRole('button', { name: /R-2026-0001/ })).toHaveTextContent(
      /4% under expected.*Corrected · Revision 2.*Email failed/,
    );
  });

  it('lists a receipt that was issued offline as waiting for signal', async () => {
    const scenario = await renderDraft([520]);
    await setOnline(scenario, false);
    await finishAndIssue();

    await pressControl('Done');

    expect(screen.getByText('Waiting for signal')).toBeOnTheScreen();
  });

  it('withholds the badge while only the outbox is not empty', async () => {
    const scenario = createReceiptScenario({ expectedKg: 400 });
    await renderSignedInApp(scenario);
    await setOnline(scenario, false);
    await pressControl(/R-2026-0001/);
    await pressControl('Mark as reviewed');

    await pressControl('Back');

    expect(screen.getByText('1 change is not sent yet')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to check')).toBeNull();
  });

  it('offers no new receipt to an accountant', async () => {
    const scenario = createScenario();

    await renderSignedInApp(scenario, scenario.accountant);

    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New receipt' })).toBeNull();
  });
});

describe('an open draft', () => {
  beforeEach(async () => {
    await renderDraft([520, 138]);
    await pressControl('Back');
  });

  it('is listed together with the badge', () => {
    expect(screen.getByText('Olives · 2 bins · 618 kg')).toBeOnTheScreen();
    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });

  it('continues on its bin list', async () => {
    await pressControl('Continue');

    expect(screen.getByText('Bin 2')).toBeOnTheScreen();
  });
});

describe('a revocation notice', () => {
  beforeEach(async () => {
    const { api, admin, operator } = await renderReceipt();
    api.updateUser(operator.uid, { active: false });
    await pressControl('Resend');
    await signIn(admin);
  });

  it('tells the admin what remains on which phone', () => {
    expect(screen.getByText('Nikos Pappas was signed out')).toBeOnTheScreen();
    expect(screen.getByText(/^1 unsent record remains on the phone Test phone/)).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await pressControl('Close');

    expect(screen.queryByText('Nikos Pappas was signed out')).toBeNull();
  });
});
