import { readPdfPages } from '@kantari/core/test/readPdfPages';
import { parse as parseCsv } from 'csv-parse/sync';

import { setUpSystem } from './setUpSystem';

const ONE_MINUTE_MS = 60_000;
const PRODUCER = { name: 'Κώστας Παπαϊωάννου', vat: '012345670' };

const system = setUpSystem();

const readEmailedPdf = async (address, index = 0) => {
  const message = await system.backend.mailbox.waitForMessageTo(address, { index });
  const pages = readPdfPages(
    message.attachments.find(({ contentType }) => contentType === 'application/pdf').content,
  );
  return {
    text: pages.map(({ text }) => text).join(' '),
    photoCount: pages.reduce((sum, { imageCount }) => sum + imageCount, 0),
  };
};

// The real reader reads each photo; only the first bin's crate count is typed.
const issueReadReceipt = async (email, displayTexts) => {
  const app = await system.openApp(system.operator);
  await app.startReceiptForNewProducer({ ...PRODUCER, email });
  for (const [index, displayText] of displayTexts.entries()) {
    await app.photographScale(displayText);
    await app.waitForText('Read from the photo');
    if (index === 0) await app.typeIntoEntry('Crates', '10');
    await app.pressButtons('Confirm');
  }
  await app.pressButtons('Finish', 'Issue receipt');
  await app.waitForText(/^Sent \d/);
  return app;
};

it('emails a PDF with three photos and the right totals', async () => {
  await issueReadReceipt('online@producer.example', ['520.0', '498.5', '310']);

  const pdf = await readEmailedPdf('online@producer.example');

  expect(pdf.photoCount).toBe(3);
  expect(pdf.text).toContain('Κώστας Παπαϊωάννου');
  expect(pdf.text).toMatch(/1,328\.5 +30 .*60\.0 +1,268\.5/);
});

it('sends a receipt that was issued offline within a minute of reconnecting, after a restart', async () => {
  const app = await system.openApp(system.operator);
  await app.waitForText('Nothing to check');
  await app.setAirplaneMode(true);
  await app.startReceiptForNewProducer({ ...PRODUCER, email: 'offline@producer.example' });
  for (const grossText of ['520', '498', '310']) {
    await app.photographScale(grossText);
    await app.waitForText('read pending');
    await app.typeIntoEntry('Gross', grossText);
    await app.typeIntoEntry('Crates', '10');
    await app.pressButtons('Confirm');
  }
  await app.pressButtons('Finish', 'Issue receipt');
  await app.waitForText('Receipt issued');
  await app.restartApp();
  await app.waitForText('2 to send');
  await app.pressButtons(/Κώστας Παπαϊωάννου/);
  await app.waitForText('Issued');

  await app.setAirplaneMode(false);
  await app.waitForText(/^Sent \d/, ONE_MINUTE_MS);

  expect(await readEmailedPdf('offline@producer.example')).toEqual({
    photoCount: 3,
    text: expect.stringContaining('1,268'),
  });
});

it('emails revision 2 with its reason after a correction', async () => {
  const app = await issueReadReceipt('corrected@producer.example', ['520.0']);
  await app.pressButtons('More actions', /Correct/);
  await app.fillField('Net', '480');
  await app.pressButtons('Save');
  await app.waitForText('Enter at least 5 characters');

  await app.fillField('Reason', 'scale misread');
  await app.pressButtons('Save');
  await app.waitForText(/^Nikos Stathakis.*Revision 2$/);

  const { text } = await readEmailedPdf('corrected@producer.example', 1);
  expect(text).toContain('Revision 2');
  expect(text).toContain('Total net weight 480 kg');
  expect(text).toContain('scale misread');
});

it("exports an operator's receipt as CSV on the accountant's phone", async () => {
  await issueReadReceipt('exported@producer.example', ['520.0', '310.5']);
  const app = await system.openApp(system.accountant);
  await app.openTab('Menu');
  await app.pressButtons(/Export/);
  await app.chooseRadio(/CSV/);

  const { content } = await app.receiveSharedFile(() => app.pressButtons('Export and share'));

  const receiptColumns = {
    'Receipt number': expect.stringMatching(/^R-\d{4}-0001$/),
    'VAT number': '012345670',
  };
  expect(parseCsv(content, { bom: true, columns: true })).toMatchObject([
    { ...receiptColumns, 'Net kg': '500' },
    { ...receiptColumns, 'Net kg': '290.5' },
  ]);
});
