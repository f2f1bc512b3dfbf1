import { fireEvent, screen } from '@testing-library/react-native';

import { setOnline } from '../../support/pages/office';
import {
  createReceiptScenario,
  openReceipt,
  openTab,
  renderReceipt,
  waitForNextSync,
} from '../../support/pages/receipts';
import { finishAndIssue, renderDraft } from '../../support/pages/weighing';
import {
  advanceTimers,
  fillField,
  pressControl,
  renderSignedInApp,
  signIn,
} from '../../support/renderApp';

const listRecipients = (api) => api.listEmails().map(({ to }) => to);

// Without a layout, a virtualised list renders only its first ten rows.
const scrollList = async (row) => {
  const size = { width: 390, height: 800 };
  fireEvent(row, 'contentSizeChange', size.width, size.height);
  fireEvent.scroll(row, {
    nativeEvent: { contentOffset: { x: 0, y: 1 }, contentSize: size, layoutMeasurement: size },
  });
  await advanceTimers();
};

describe('Receipt detail', () => {
  it('shows the send status', async () => {
    await renderReceipt();

    expect(screen.getByText('Sent 10:00')).toBeOnTheScreen();
    expect(screen.getByText('sofia@example.com')).toBeOnTheScreen();
  });

  it('shows the details of the delivery', async () => {
    await renderReceipt({ expectedKg: 510, transportPlate: 'KMH 1234', note: 'Parcel 12' });

    for (const text of [
      'ZZZ-2026-0001',
      '510 kg',
      '-10 kg (2%)',
      'KMH 1234',
      'Parcel 12',
      'Nikos Pappas',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('names the bin whose reading was replaced, and the reading', async () => {
    await renderReceipt({
      weighings: [{}, { grossKg: 52.5, readKg: 525, isReadingReplaced: true }],
    });

    expect(screen.getByText('Bin 2: read as 525 kg, recorded as 52.5 kg.')).toBeOnTheScreen();
  });

  it('names the bin whose later reading disagrees, and the reading', async () => {
    await renderReceipt({ weighings: [{ grossKg: 520, readKg: 528, readState: 'manual' }] });

    expect(screen.getByText('Bin 1: read later as 528 kg, recorded as 520 kg.')).toBeOnTheScreen();
  });

  it('names the author who was disabled before the upload', async () => {
    const { api, admin, operator } = await renderDraft([520]);
    api.updateUser(operator.uid, { active: false });
    await finishAndIssue();
    await signIn(admin);

    await openReceipt();

    expect(screen.getByText(/after the account of Nikos Pappas was disabled/)).toBeOnTheScreen();
  });

  it('shows the bins after the tenth on request', async () => {
    await renderReceipt({ weighings: Array.from({ length: 11 }, () => ({})) });
    expect(screen.queryByText('Bin 11')).toBeNull();

    await pressControl('Show all 11 bins');
    await scrollList(screen.getByText('Bin 1'));

    expect(screen.getByText('Bin 11')).toBeOnTheScreen();
  });

  it('offers an accountant nothing but sharing', async () => {
    const scenario = createReceiptScenario({ expectedKg: 400, email: null });
    await renderSignedInApp(scenario, scenario.accountant);

    await openReceipt();

    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Resend|Correct|reviewed|More actions|email/ }),
    ).toBeNull();
  });

  it('loads the receipt on Retry after a failed read', async () => {
    const scenario = createReceiptScenario();
    await renderSignedInApp(scenario);
    scenario.controls.failRead();
    await openReceipt();

    await pressControl('Retry');

    expect(screen.getByText('Sofia Vlachou')).toBeOnTheScreen();
  });
});

describe('Mark as reviewed', () => {
  it('names the reviewer', async () => {
    const scenario = createReceiptScenario({ expectedKg: 400 });
    await renderSignedInApp(scenario, scenario.admin);
    await openReceipt();

    await pressControl('Mark as reviewed');

    expect(screen.root).toHaveTextContent(/Reviewed byEleni Markou/);
  });

  it('takes the receipt off Attention', async () => {
    await renderReceipt({ expectedKg: 400 });

    await pressControl('Mark as reviewed');
    await pressControl('Back');
    await openTab('Attention');

    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });

  it('does not pass the second tap of a double tap to Resend', async () => {
    const { api } = await renderReceipt({ expectedKg: 400 });
    fireEvent.press(screen.getByRole('button', { name: 'Mark as reviewed' }));
    await advanceTimers(150);

    await pressControl('Resend');

    expect(api.listEmails()).toHaveLength(1);
  });

  it('stays available when it could not be stored', async () => {
    const { controls } = await renderReceipt({ expectedKg: 400 });
    controls.failWrite();

    await pressControl('Mark as reviewed');

    expect(screen.getByText(/^This could not be saved on the phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark as reviewed' })).toBeEnabled();
  });
});

describe('Resend', () => {
  it('emails the producer again', async () => {
    const { api } = await renderReceipt();

    await pressControl('Resend');

    expect(listRecipients(api)).toEqual(['sofia@example.com', 'sofia@example.com']);
  });

  it('returns the receipt to issued while offline', async () => {
    await setOnline(await renderReceipt(), false);

    await pressControl('Resend');

    expect(screen.getByText('Issued')).toBeOnTheScreen();
  });

  it('asks for a missing email and sends to it', async () => {
    const { api } = await renderReceipt({ email: null });
    await pressControl('Resend');
    await fillField('Email', 'New@example.com');

    await pressControl('Save and send');

    expect(listRecipients(api)).toEqual(['new@example.com']);
  });

  it('refuses an invalid email', async () => {
    await renderReceipt({ email: null });
    await pressControl('Resend');
    await fillField('Email', 'sofia');

    await pressControl('Save and send');

    expect(screen.getByText('Enter an email such as name@example.gr')).toBeOnTheScreen();
  });
});

describe('a receipt whose email failed', () => {
  let scenario;

  beforeEach(async () => {
    scenario = createReceiptScenario();
    scenario.api.setSmtpFailing(true);
    scenario.api.addCorrection(scenario.receipt, { newKg: 480 });
    await renderSignedInApp(scenario);
    await openReceipt();
  });

  it('says that the PDF was not delivered', () => {
    expect(screen.getByText(/^The PDF was not delivered after 5 attempts/)).toBeOnTheScreen();
  });

  it('returns to issued on Resend', async () => {
    await setOnline(scenario, false);

    await pressControl('Resend');

    expect(screen.getByText('Issued')).toBeOnTheScreen();
    expect(screen.queryByText('Email failed')).toBeNull();
  });
});

describe('a receipt that was just issued', () => {
  it('is confirmed', async () => {
    await renderDraft([520]);

    await finishAndIssue();

    expect(screen.getByRole('heading', { name: 'Receipt issued' })).toBeOnTheScreen();
  });

  it('gets its final number and is sent when the signal returns', async () => {
    const scenario = await renderDraft([520]);
    await setOnline(scenario, false);
    await finishAndIssue();

    await setOnline(scenario, true);
    await waitForNextSync();

    expect(screen.getByRole('heading', { name: 'R-2026-0001' })).toBeOnTheScreen();
    expect(screen.getByText('Sent 10:00')).toBeOnTheScreen();
  });

  it('starts another product from the same producer', async () => {
    await renderDraft([520]);
    await finishAndIssue();

    await pressControl('Another product from this producer');

    expect(screen.getByText('Nikos Papadakis')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  });
});
