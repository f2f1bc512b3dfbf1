import { buildReceipt } from '@kantari/core/test/builders';
import { DETAILED_RECEIPT } from './detailedReceipt';
import { exportText, readCsvRows } from './exportFiles';

const exportCsv = (receipt, language = 'en') => exportText('csv', [receipt], { language });

describe('the CSV export', () => {
  it('has every column in English', async () => {
    expect(readCsvRows(await exportCsv(DETAILED_RECEIPT))).toEqual([
      {
        'Receipt number': 'R-2026-0143',
        'Provisional number': 'K7Q-2026-0141',
        Revision: '2',
        Status: 'Sent',
        Date: '2026-11-16',
        Time: '10:42:00',
        'Last change': '2026-11-16 11:13:00',
        Producer: 'Αφοί "Ελιά"; Ο.Ε.',
        'VAT number': '012345670',
        'Tax office': 'Kalamata',
        Address: 'Avia, Messinia',
        Email: 'nikos@example.com',
        Phone: "'+306971234567",
        'Producer plate': 'KMH-1234',
        'VAT status': 'Regular',
        'Producer accounting code': '0050.01',
        Product: 'Olives',
        'Product accounting code': '24.01',
        Size: 'Ungraded',
        Bin: '1',
        'Gross kg': '547.1',
        Crates: '12',
        'Crate weight kg': '1.8',
        'Pallet or bin tare kg': '25',
        'Tare kg': '46.6',
        'Net kg': '500.5',
        'Transported by': 'Third party',
        'Transport plate': 'NAX-7001',
        'Document type': 'Purchase with movement note',
        Operator: 'Maria Lekka',
        Note: 'A & <B>',
      },
    ]);
  });

  it('follows the Greek conventions in Greek', async () => {
    expect(readCsvRows(await exportCsv(DETAILED_RECEIPT, 'el'), ';')).toMatchObject([
      {
        ΑΦΜ: '012345670',
        'Καθαρό kg': '500,5',
        'Κωδικός προϊόντος': '24.01',
        Ημερομηνία: '16/11/2026',
        'Τελευταία αλλαγή': '16/11/2026 11:13:00',
        Κατάσταση: 'Στάλθηκε',
        'Μεταφορά από': 'Τρίτος μεταφορέας',
      },
    ]);
  });

  it('starts with a byte order mark and the header', async () => {
    expect(await exportCsv(DETAILED_RECEIPT, 'el')).toMatch(/^\ufeffΑριθμός παραλαβής;/);
  });

  it('ends every line with CRLF', async () => {
    const content = await exportCsv(DETAILED_RECEIPT);

    expect(content.match(/\r?\n/g)).toEqual(['\r\n', '\r\n']);
  });

  it('quotes a name that contains quotes and the delimiter', async () => {
    expect(await exportCsv(DETAILED_RECEIPT, 'el')).toContain(';"Αφοί ""Ελιά""; Ο.Ε.";');
  });

  it('writes no thousands separator', async () => {
    const receipt = buildReceipt({ weighings: [{ grossKg: 1270.125 }] });

    expect(await exportCsv(receipt, 'el')).toContain(';1250,125;');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
    'puts an apostrophe before %j, which a spreadsheet would evaluate',
    async (note) => {
      const [row] = readCsvRows(await exportCsv(buildReceipt({ note })));

      expect(row.Note).toBe(`'${note}`);
    },
  );
});
