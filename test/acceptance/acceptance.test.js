import { readPdfPages } from '@kantari/core/test/readPdfPages';
import { screen } from '@testing-library/react-native';
import { parse as parseCsv } from 'csv-parse/sync';

import { createScenario } from '../support/createScenario.mjs';
import { createTestAdapters } from '../support/createTestAdapters.mjs';
import {
  fillProducerForm,
  openFromMenu,
  renderAdminScreen,
  setOnline,
} from '../support/pages/office';
import {
  createReceiptScenario,
  openTab,
  renderReceipt,
  saveCorrection,
} from '../support/pages/receipts';
import {
  finishAndIssue,
  photographScale,
  renderAppWithProducer,
  renderDraft,
  startWeighing,
  typeIntoEntry,
  weighBin,
} from '../support/pages/weighing';
import {
  advanceTimers,
  pressControl,
  renderApp,
  renderSignedInApp,
  restartApp,
} from '../support/renderApp';

const confirmTypedBin = async (grossText) => {
  await typeIntoEntry('Gross', grossText);
  await typeIntoEntry('Crates', '10');
  await pressControl('Confirm');
};

const issueAndReadPdf = async (producerFields, transportInputs) => {
  const scenario = await renderAppWithProducer(producerFields);
  await startWeighing(transportInputs);
  await weighBin(scenario, 520);
  await finishAndIssue();
  await pressControl('Share');
  return readPdfPages(scenario.controls.listSharedFiles()[0].bytes)[0].text;
};

it('1. shows empty views and "Nothing to check" after the first sign-in', async () => {
  await renderSignedInApp(createScenario());

  expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  await openTab('Today');
  expect(screen.getByText(/^No receipts yet today/)).toBeOnTheScreen();
  await openTab('Season');
  expect(screen.getByText(/^No receipts yet this season/)).toBeOnTheScreen();
});

it('2. refuses a producer with an 8-digit VAT number', async () => {
  const scenario = createScenario();
  await renderSignedInApp(scenario);
  await openFromMenu(/^Producers/, 'Add producer');
  await fillProducerForm({ vat: '12345670' });

  await pressControl('Save');

  expect(screen.getByText('VAT must be 9 digits')).toBeOnTheScreen();
  expect(scenario.api.listProducers()).toEqual([]);
});

it('3. shows 500 kg net for a reading of 520 kg in 10 crates of 2 kg', async () => {
  await photographScale(await renderDraft(), { readKg: 520 });

  await typeIntoEntry('Crates', '10');

  expect(screen.getByText('500.0 kg')).toBeOnTheScreen();
});

it('4. marks 1,050 kg against 1,000 expected as amber and lists it under Attention', async () => {
  await renderDraft([1070], { expectedKg: '1000' });

  await pressControl('Finish');
  expect(screen.getByLabelText('Amber band')).toBeOnTheScreen();

  await pressControl('Issue receipt');
  await pressControl('Done');
  expect(screen.getByRole('heading', { name: 'Attention' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /R-2026-0001/ })).toHaveTextContent(/5% over expected/);
});

it('5. shows "read pending" and accepts a typed weight while the reader is unreachable', async () => {
  const { api } = await renderDraft();
  api.queueUnreachableReader();
  api.queueUnreachableReader();

  await pressControl('Photo of scale');
  expect(screen.getByLabelText('Gross')).toHaveTextContent(/read pending/);

  await confirmTypedBin('300');
  await finishAndIssue();
  expect(api.listReceipts()[0].weighings).toMatchObject([{ grossKg: 300, readState: 'manual' }]);
});

it('6. issues in airplane mode and sends within a minute of reconnecting', async () => {
  const scenario = await renderAppWithProducer();
  await setOnline(scenario, false);
  await startWeighing();
  await pressControl('Photo of scale');
  await confirmTypedBin('520');

  await finishAndIssue();
  await pressControl('Done');
  expect(screen.getByText('1 to send')).toBeOnTheScreen();
  await pressControl(/Nikos Papadakis/);
  expect(screen.getByText('Issued')).toBeOnTheScreen();

  await setOnline(scenario, true);
  await advanceTimers(59_000);
  expect(screen.getByText(/^Sent \d/)).toBeOnTheScreen();
});

describe('7. correcting bin 1 from 500 to 480 kg', () => {
  const correctWithReason = async (reason) => {
    const scenario = await renderReceipt();
    await pressControl('Correct');
    await saveCorrection({ Net: '480', Reason: reason });
    return scenario;
  };

  it('is refused without a reason', async () => {
    const { api } = await correctWithReason('');

    expect(screen.getByText('Enter at least 5 characters')).toBeOnTheScreen();
    expect(api.listReceipts()).toMatchObject([{ revision: 1 }]);
  });

  it('logs the operator and the reason as revision 2, and emails it', async () => {
    const { api } = await correctWithReason('scale misread');

    expect(screen.getByText('“scale misread”')).toBeOnTheScreen();
    expect(screen.getByText(/^Nikos Pappas.*Revision 2$/)).toBeOnTheScreen();
    expect(api.listReceipts()).toMatchObject([{ revision: 2, netTotalKg: 480 }]);
    expect(api.listEmails()).toMatchObject([{ revision: 1 }, { revision: 2 }]);
  });
});

it('8. prints the special-status document type on the PDF', async () => {
  const pdfText = await issueAndReadPdf({ vatStatus: 'special' });

  expect(pdfText).toContain('Purchase, special VAT status');
});

it('9. prints the movement note type when the buyer transports for a regular producer', async () => {
  const pdfText = await issueAndReadPdf({ vatStatus: 'regular' }, { transporter: 'Buyer' });

  expect(pdfText).toContain('Purchase with movement note');
});

it("10. exports today's CSV with one row per weighing for an accountant", async () => {
  const scenario = createReceiptScenario({ weighings: [{ grossKg: 520 }, { grossKg: 310.5 }] });
  await renderSignedInApp(scenario, scenario.accountant);
  await openFromMenu(/^Export/);
  await pressControl('Today', 'radio');
  await pressControl(/^CSV/, 'radio');

  await pressControl('Export and share');

  const [{ bytes }] = scenario.controls.listSharedFiles();
  const receiptColumns = { 'Receipt number': 'R-2026-0001', 'VAT number': scenario.producer.vat };
  expect(parseCsv(Buffer.from(bytes), { bom: true, columns: true })).toMatchObject([
    { ...receiptColumns, 'Net kg': '500' },
    { ...receiptColumns, 'Net kg': '290.5' },
  ]);
});

it('11. signs out an operator whom the admin disabled, at the next sync', async () => {
  const scenario = createScenario();
  await renderSignedInApp(scenario);
  screen.unmount();
  const adminPhone = createTestAdapters({
    httpAdapter: scenario.api.httpAdapter,
    clock: scenario.clock,
  });
  await renderAdminScreen(
    { ...scenario, ...adminPhone },
    /^Users/,
    /Nikos Pappas/,
    /^Disable/,
    'Disable',
  );

  await restartApp(scenario);

  expect(screen.getByText('Access revoked by your company')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('12. offers no registration on the sign-in screen', async () => {
  await renderApp(createScenario().adapters);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(/sign up|register|create|new account/i)).not.toBeOnTheScreen();
});
