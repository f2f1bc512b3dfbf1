import { screen } from '@testing-library/react-native';

import { setOnline } from '../../support/pages/office';
import {
  createReceiptScenario,
  openReceipt,
  renderReceipt,
  sharePdf,
} from '../../support/pages/receipts';
import { finishAndIssue, renderDraft } from '../../support/pages/weighing';
import { advanceTimers, pressControl, renderSignedInApp } from '../../support/renderApp';

const MISSING_PHOTO_TEXT = /^1 photo could not be downloaded/;

const openPdf = async () => {
  await pressControl(/Weighing receipt/);
  // The build starts when the transition has ended.
  await advanceTimers();
};

const renderReceiptOffline = async () => {
  const scenario = createReceiptScenario();
  await renderSignedInApp(scenario);
  await setOnline(scenario, false);
  await openReceipt();
  return scenario;
};

describe('Share', () => {
  it('hands the PDF to the share sheet', async () => {
    const { fileName, mimeType } = await sharePdf(await renderReceipt());

    expect([fileName, mimeType]).toEqual(['R-2026-0001.pdf', 'application/pdf']);
  });

  it('counts as delivery for a producer without an email', async () => {
    const scenario = await renderReceipt({ email: null });
    expect(screen.getByText('No email address')).toBeOnTheScreen();

    await sharePdf(scenario);

    expect(screen.queryByText('No email address')).toBeNull();
  });

  it('does not build the PDF again after a change of status', async () => {
    const scenario = await renderReceipt();
    const writeFile = jest.spyOn(scenario.adapters.files, 'writeTemporaryFile');
    await sharePdf(scenario);
    await pressControl('Resend');

    await sharePdf(scenario);

    expect(writeFile.mock.calls.map(([fileName]) => fileName)).toEqual(['R-2026-0001.pdf']);
  });

  it('uses the final number once it has arrived', async () => {
    const scenario = await renderDraft([520]);
    await setOnline(scenario, false);
    await finishAndIssue();
    await sharePdf(scenario);
    await setOnline(scenario, true);

    const { fileName } = await sharePdf(scenario);

    expect(fileName).toBe('R-2026-0001.pdf');
  });
});

describe('the question about a photo that could not be downloaded', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await renderReceiptOffline();
    await pressControl('Share');
  });

  it('says how many photos are missing', () => {
    expect(screen.getByText(MISSING_PHOTO_TEXT)).toBeOnTheScreen();
  });

  it('shares nothing when it is declined', async () => {
    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
    expect(scenario.controls.listSharedFiles()).toEqual([]);
  });

  it('shares a revision that arrived while it was open', async () => {
    scenario.api.addCorrection(scenario.receipt, { newKg: 480 });
    await setOnline(scenario, true);

    const { fileName } = await sharePdf(scenario, 'Share anyway');

    expect(fileName).toBe('R-2026-0001-rev2.pdf');
  });
});

describe('the PDF screen', () => {
  it('shows the PDF with its page and photo counts', async () => {
    await renderReceipt();

    await openPdf();

    expect(screen.getByText('1 page · 1 photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('PDF view')).toBeOnTheScreen();
  });

  it('adds the missing photos on Retry', async () => {
    const scenario = await renderReceiptOffline();
    await openPdf();
    await setOnline(scenario, true);

    await pressControl('Retry');

    expect(screen.getByText('1 page · 1 photo')).toBeOnTheScreen();
    expect(screen.queryByText(MISSING_PHOTO_TEXT)).toBeNull();
  });

  it('cannot share a PDF that could not be written', async () => {
    const { controls } = await renderReceipt();
    controls.setDiskFull(true);

    await openPdf();

    expect(screen.getByText('The PDF could not be shown')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});
