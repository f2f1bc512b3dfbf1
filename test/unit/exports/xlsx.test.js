import readExcelFile from 'read-excel-file/node';
import { read } from 'xlsx';

import { buildReceipt, correctReceipt, voidReceipt } from '@kantari/core/test/builders';
import { DETAILED_RECEIPT } from './detailedReceipt';
import { exportReceipts, readXlsxRows } from './exportFiles';

const exportSheet = async (sheetName, receipts, overrides) => {
  const { content } = await exportReceipts('xlsx', receipts, overrides);
  return readXlsxRows(content, sheetName);
};

// A serial date is a fraction of a day, which the reader may return a millisecond short.
const formatCellDate = (date) => new Date(date.getTime() + 1).toISOString().slice(0, 19);

describe('the XLSX export', () => {
  it.each([
    ['en', ['Weighings', 'Receipts', 'Producer totals', 'Corrections']],
    ['el', ['Ζυγίσεις', 'Παραλαβές', 'Σύνολα παραγωγών', 'Διορθώσεις']],
  ])('names its sheets in the language %s', async (language, expectedNames) => {
    const { content } = await exportReceipts('xlsx', [], { language });

    const sheets = await readExcelFile(Buffer.from(content));

    expect(sheets.map(({ sheet }) => sheet)).toEqual(expectedNames);
  });

  it('is compressed above 10,000 rows', async () => {
    const weighings = Array(200).fill({});
    const receipts = Array.from({ length: 51 }, () => buildReceipt({ weighings }));

    const { content } = await exportReceipts('xlsx', receipts);

    expect(content.length).toBeLessThan(4_000_000);
  });
});

describe('the weighings sheet', () => {
  it('has text cells for identifiers and numeric cells for weights', async () => {
    expect(await exportSheet('Weighings', [DETAILED_RECEIPT])).toMatchObject([
      {
        'VAT number': '012345670',
        Phone: '+306971234567',
        'Producer accounting code': '0050.01',
        'Pallet or bin tare kg': 25,
        'Net kg': 500.5,
      },
    ]);
  });

  it("has date cells in the company's local time", async () => {
    const [row] = await exportSheet('Weighings', [DETAILED_RECEIPT]);

    expect([row.Date, row.Time, row['Last change']].map(formatCellDate)).toEqual([
      '2026-11-16T00:00:00',
      '1899-12-30T10:42:00',
      '2026-11-16T11:13:00',
    ]);
  });

  it('has Greek headers and labels in Greek', async () => {
    const rows = await exportSheet('Ζυγίσεις', [DETAILED_RECEIPT], { language: 'el' });

    expect(rows).toMatchObject([{ 'Καθεστώς ΦΠΑ': 'Κανονικό', 'Καθαρό kg': 500.5 }]);
  });

  it.each(['=1+1', 'A & <B>', '1/2', 'TRUE'])('keeps the note %j as text', async (note) => {
    expect(await exportSheet('Weighings', [buildReceipt({ note })])).toMatchObject([
      { Note: note },
    ]);
  });

  // read-excel-file does not decode these escapes; Excel and SheetJS do.
  it('keeps text that looks like an Excel character escape', async () => {
    const { content } = await exportReceipts('xlsx', [buildReceipt({ note: 'lot_x0041_' })]);

    expect(read(content).Sheets.Weighings.AE2.v).toBe('lot_x0041_');
  });
});

describe('the receipts sheet', () => {
  it('has one row for each receipt, with its totals', async () => {
    const receipt = buildReceipt({ expectedKg: 1000, weighings: [{}, { grossKg: 518.7 }] });

    expect(await exportSheet('Receipts', [receipt])).toMatchObject([
      { Bins: 2, 'Gross kg': 1038.7, Crates: 20, 'Net kg': 998.7, 'Expected kg': 1000 },
    ]);
  });

  it('counts a void receipt as 0 kg', async () => {
    expect(await exportSheet('Receipts', [voidReceipt(buildReceipt())])).toMatchObject([
      { Status: 'Void', Bins: 0, 'Gross kg': 0, Crates: 0, 'Tare kg': 0, 'Net kg': 0 },
    ]);
  });
});

describe('the producer totals sheet', () => {
  const buildDelivery = (producer, productName, grossKg) =>
    buildReceipt({
      productId: productName,
      snapshot: { producer, product: { name: productName } },
      weighings: [{ grossKg }],
    });
  const vlachou = { name: 'Βλάχου Σοφία', vat: '123456783' };
  const ora = { name: 'Ώρα Ελένη', vat: '012345670' };

  it('has an exact total for each producer and product, in alphabetical order', async () => {
    const receipts = [
      buildDelivery(ora, 'Olives', 20.1),
      buildDelivery(vlachou, 'Olives', 520),
      buildDelivery(ora, 'Olives', 20.2),
      buildDelivery(ora, 'Kiwis', 120),
    ];

    expect(await exportSheet('Producer totals', receipts)).toMatchObject([
      { Producer: 'Βλάχου Σοφία', Product: 'Olives', Receipts: 1, 'Net kg': 500 },
      { Producer: 'Ώρα Ελένη', Product: 'Kiwis', Receipts: 1, 'Net kg': 100 },
      { Producer: 'Ώρα Ελένη', Product: 'Olives', Receipts: 2, 'Net kg': 0.3 },
    ]);
  });

  it('keeps two producers with the same name apart', async () => {
    const namesake = { ...ora, name: vlachou.name };
    const receipts = [
      buildDelivery(vlachou, 'Olives', 520),
      buildDelivery(namesake, 'Olives', 120),
    ];

    expect(await exportSheet('Producer totals', receipts)).toMatchObject([
      { 'VAT number': '123456783', 'Net kg': 500 },
      { 'VAT number': '012345670', 'Net kg': 100 },
    ]);
  });

  it('counts a void receipt separately and as 0 kg', async () => {
    const receipts = [
      buildDelivery(ora, 'Olives', 520),
      voidReceipt(buildDelivery(ora, 'Olives', 120)),
    ];

    expect(await exportSheet('Producer totals', receipts)).toMatchObject([
      { Receipts: 1, 'Void receipts': 1, Bins: 1, 'Gross kg': 520, 'Net kg': 500 },
    ]);
  });
});

describe('the corrections sheet', () => {
  it('has the old and new values of a correction', async () => {
    const receipt = correctReceipt(buildReceipt(), { crates: 12, containerTareKg: 25 });

    expect(await exportSheet('Corrections', [receipt])).toMatchObject([
      {
        'Receipt number': 'R-2026-0001',
        Change: 'Correction',
        'Changed by': 'Eleni Karra',
        Reason: 'scale misread',
        Bin: 1,
        'Old net kg': 500,
        'New net kg': 480,
        'Old gross kg': 520,
        'New gross kg': 529,
        'Old crates': 10,
        'New crates': 12,
        'Old pallet tare kg': 0,
        'New pallet tare kg': 25,
      },
    ]);
  });

  it('has a row for each revision, the void included', async () => {
    const receipt = voidReceipt(correctReceipt(buildReceipt()));

    expect(await exportSheet('Corrections', [receipt])).toMatchObject([
      { Revision: 2, Change: 'Correction', 'Old net kg': 500, 'New net kg': 480 },
      { Revision: 3, Change: 'Void', Bin: null, 'Old net kg': 480, 'New net kg': 0 },
    ]);
  });
});
