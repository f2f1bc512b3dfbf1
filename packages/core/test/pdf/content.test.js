import { buildReceipt, correctReceipt, voidReceipt } from '../builders.js';
import { renderPages } from './renderPages.js';

const renderText = async (receipt) => {
  const pages = await renderPages(receipt);
  return pages.map(({ text }) => text).join(' ');
};

const buildDetailedReceipt = (language) =>
  buildReceipt({
    number: 143,
    provisionalNumber: 'K7Q-2026-0141',
    transporter: 'buyer',
    transportPlate: 'NAX-7001',
    expectedKg: 1400,
    note: 'Koroneiki, parcel 14',
    snapshot: {
      company: { language },
      producer: { name: 'Ψωμάς-Παπαϊωάννου Ώρα', vat: '012345670', vatStatus: 'regular' },
    },
    weighings: [
      { grossKg: 520.3, crates: 12, crateWeightKg: 1.8, containerTareKg: 25 },
      { grossKg: 1020 },
    ],
  });

describe('an English PDF', () => {
  let text;

  beforeAll(async () => {
    text = await renderText(buildDetailedReceipt('en'));
  });

  it.each([
    ['the title and the local time', 'Weighing receipt 16 Nov 2026, 10:42'],
    ['both numbers', 'R-2026-0143 Provisional number K7Q-2026-0141'],
    ['the company', 'Buyer Messinia Olive Mill VAT number: 147258367 Tax office: Kalamata'],
    ['the address and phone', '12 Athinon Street, Kalamata Phone: 2721012345'],
    ['every letter of a Greek name', 'Producer Ψωμάς-Παπαϊωάννου Ώρα'],
    ["the producer's VAT details", 'VAT number: 012345670 · VAT status: Regular'],
    ['the document type', 'Document type (issued separately) Purchase with movement note'],
    ['the transport', 'Transported by Buyer Plate NAX-7001'],
    ['the operator', 'Operator Maria Lekka'],
    ['the note', 'Note Koroneiki, parcel 14'],
    ['the product and size', 'Product Olives Size: Ungraded'],
    ['the net total', 'Total net weight 1,473.7 kg'],
    ['expected against actual', 'Expected 1,400 kg Actual 1,473.7 kg Deviation +73.7 kg (5.3%)'],
    ['the tolerance band in words', 'Tolerance 3% Out of tolerance'],
    ['each weight of a bin', '1 520.3 12 1.8 25.0 46.6 473.7'],
    ['the totals', 'Total 1,540.3 22 66.6 1,473.7'],
    ['the footer', 'This is not a tax or transport document.'],
  ])('shows %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });

  it('has no mark or correction log at revision 1', () => {
    expect(text).not.toMatch(/Revision|Void|Corrections/);
  });

  it('omits the fields that are empty', () => {
    expect(text).not.toMatch(/null|undefined/);
  });
});

describe('a Greek PDF', () => {
  let text;

  beforeAll(async () => {
    text = await renderText(buildDetailedReceipt('el'));
  });

  it.each([
    ['the title and the local time', 'ΖΥΓΟΛΟΓΙΟ ΠΑΡΑΛΑΒΗΣ 16/11/2026, 10:42'],
    ['the provisional number', 'Προσωρινός αριθμός K7Q-2026-0141'],
    ['the document type', 'Αγορά κανονικού καθεστώτος με δελτίο αποστολής'],
    ['a decimal comma', 'Σύνολο 1.540,3 22 66,6 1.473,7'],
    ['the footer', 'Δεν αποτελεί φορολογικό παραστατικό ούτε παραστατικό διακίνησης.'],
  ])('shows %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

describe("a corrected receipt's PDF", () => {
  let text;

  beforeAll(async () => {
    text = await renderText(correctReceipt(buildReceipt(), { newKg: 480, containerTareKg: 25 }));
  });

  it.each([
    ['the revision in the header', '10:42 · Revision 2'],
    ['the corrected bin', '1 · corrected 525 10 2 25 45 480'],
    ['the old and new net weight', 'Bin 1 · Net: 500 kg → 480 kg'],
    ['the other changed values', 'Gross: 520 kg → 525 kg Pallet or bin: 0 kg → 25 kg'],
    ['the time of the correction', 'Revision 2 16 Nov 2026, 11:13'],
    ['the reason and its author', 'scale misread Eleni Karra'],
  ])('shows %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

describe("a void receipt's PDF", () => {
  let text;

  beforeAll(async () => {
    text = await renderText(voidReceipt(buildReceipt({ expectedKg: 500 })));
  });

  it.each([
    ['the banner', 'Void This receipt is void and counts 0 kg.'],
    ['a net total of zero', 'Total net weight 0 kg'],
    ['table totals of zero', 'Total 0 0 0 0'],
    ['the log entry', 'Receipt voided: 500 kg → 0 kg wrong producer'],
  ])('shows %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });

  it('shows no deviation', () => {
    expect(text).not.toContain('Deviation');
  });
});

describe('renderReceiptPdf', () => {
  it('marks the number as provisional until the server has assigned one', async () => {
    const text = await renderText(buildReceipt({ number: null }));

    expect(text).toContain('10:42 K7Q-2026-0001 Provisional number Buyer');
  });

  it("uses the snapshot's time zone", async () => {
    const snapshot = { company: { timeZone: 'Pacific/Honolulu' } };

    expect(await renderText(buildReceipt({ snapshot }))).toContain('15 Nov 2026, 22:42');
  });

  it('shows every stored decimal', async () => {
    const weighings = [{ grossKg: 12.345, crates: 1, crateWeightKg: 0.8 }];

    expect(await renderText(buildReceipt({ weighings }))).toContain(
      '12.345 1 0.800 0.000 0.800 11.545',
    );
  });

  it.each([
    ['a question mark for a character without a glyph', 'Lot 王 🫒', 'Lot ? ?'],
    ['the base letters of polytonic Greek', 'Ἀθῆναι', 'Αθηναι'],
    ['one accented letter for a combining accent', 'Ελια\u0301', 'Ελιά'],
    ['no ligature in place of what was typed', '(c) a->b', '(c) a->b'],
  ])('prints %s', async (_, note, expectedText) => {
    expect(await renderText(buildReceipt({ note }))).toContain(`Note ${expectedText}`);
  });
});
