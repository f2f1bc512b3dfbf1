import { renderInvitationEmail } from '../src/mail/templates/invitationEmail.js';
import { renderReceiptEmail } from '../src/mail/templates/receiptEmail.js';
import { renderRevocationEmail } from '../src/mail/templates/revocationEmail.js';
import { buildReceipt, correctReceipt, voidReceipt } from './support/fixtures.js';

const RENDERERS = {
  receipt: (language, text) => {
    const snapshot = { company: { language, name: text }, producer: { name: text } };
    return renderReceiptEmail(correctReceipt(buildReceipt({ snapshot }), { reason: text }));
  },
  invitation: (language, text) =>
    renderInvitationEmail({
      company: { language, name: text },
      user: { displayName: text, email: 'maria@example.com', role: 'operator' },
      code: 'K7QM-2XWD-9RTB',
      lifetimeDays: 7,
    }),
  revocation: (language, text) =>
    renderRevocationEmail({
      company: { language, name: text },
      notice: { userName: text, deviceName: text, devicePrefix: 'K7Q', pendingCount: 3 },
    }),
};

it.each([
  ['receipt', 'en', 'Total net weight: 480 kg'],
  ['receipt', 'el', 'Συνολικό καθαρό βάρος: 480 kg'],
  ['invitation', 'en', 'One-time code: K7QM-2XWD-9RTB'],
  ['invitation', 'el', 'Κωδικός μίας χρήσης: K7QM-2XWD-9RTB'],
  ['revocation', 'en', 'Records waiting to be sent: 3'],
  ['revocation', 'el', 'Εγγραφές σε αναμονή αποστολής: 3'],
])('writes the %s email in language %s', (kind, language, expectedLine) => {
  const { text } = RENDERERS[kind](language, 'Mill');

  expect(text).toContain(expectedLine);
  expect(text).not.toContain('undefined');
});

it.each(Object.keys(RENDERERS))('escapes user text in the HTML of the %s email', (kind) => {
  const { html } = RENDERERS[kind]('en', 'A & <img src="x">');

  expect(html).toContain('A &amp; &lt;img src=&quot;x&quot;&gt;');
  expect(html).not.toContain('<img');
});

it("formats the weight and the time by the company's conventions", () => {
  const snapshot = { company: { language: 'el' } };

  const { text } = renderReceiptEmail(buildReceipt({ snapshot, weighings: [{ grossKg: 1254.5 }] }));

  expect(text).toContain('1.234,5 kg');
  expect(text).toContain('16/11/2026, 10:42');
});

it('names the revision in the subject of a corrected receipt', () => {
  expect(renderReceiptEmail(correctReceipt(buildReceipt())).subject).toBe(
    'Corrected weighing receipt R-2026-0001 (Revision 2) – Messinia Olive Mill',
  );
});

it('gives the reason of the void, also after a later correction', () => {
  const receipt = correctReceipt(voidReceipt(buildReceipt(), { reason: 'wrong producer' }));

  expect(renderReceiptEmail(receipt).text).toContain('Receipt voided\nReason: wrong producer');
});

it('omits the size of a receipt that has none', () => {
  const { text } = renderReceiptEmail(buildReceipt({ snapshot: { size: null } }));

  expect(text).toContain('Product: Olives\nBins: 1');
});
