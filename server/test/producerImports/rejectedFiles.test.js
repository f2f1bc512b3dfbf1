import XLSX from 'xlsx';

import { parseProducerFile } from '../../src/producerImports/parser/parseProducerFile.js';
import { buildProducers, parseLines, writeCsv, writeXlsx, writeXlsxWithRowsXml } from './files.js';

const ROWS = [
  ['Name', 'VAT number'],
  ['Eleni', '123456783'],
];

const convertWorkbook = (bookType) =>
  XLSX.write(XLSX.read(writeXlsx(ROWS)), { type: 'buffer', bookType });

const writeProducers = (count) =>
  writeCsv([ROWS[0], ...buildProducers(count).map(({ name, vat }) => [name, vat])]);

describe('parseProducerFile', () => {
  it.each([
    [
      'Windows-1253 text',
      'import_not_utf8',
      () => Buffer.from('Name,VAT\n\xc5\xeb\xdd\xed\xe7,1', 'latin1'),
    ],
    ['UTF-16 text', 'import_not_utf8', () => Buffer.from(`\ufeff${writeCsv(ROWS)}`, 'utf16le')],
    ['an XLS workbook', 'import_unreadable', () => convertWorkbook('xls')],
    ['an ODS workbook', 'import_unreadable', () => convertWorkbook('ods')],
    ['a truncated workbook', 'import_unreadable', () => writeXlsx(ROWS).subarray(0, 3000)],
    ['a sheet with malformed XML', 'import_unreadable', () => writeXlsxWithRowsXml('<row r="2">')],
    ['zero bytes', 'import_empty', () => Buffer.alloc(0)],
    ['an empty workbook', 'import_empty', () => writeXlsx([])],
    ['a header without rows', 'import_empty', () => writeCsv([ROWS[0]])],
    ['rows without a header', 'import_no_header', () => writeCsv([ROWS[1]])],
    ['a header without a VAT column', 'import_no_header', () => writeCsv([['Name'], ['Eleni']])],
    ['two sheets of producers', 'import_multiple_sheets', () => writeXlsx(ROWS, ROWS)],
  ])('rejects %s as %s', async (_, code, createBytes) => {
    await expect(parseProducerFile(createBytes())).rejects.toMatchObject({ code });
  });

  it('names two columns that have the same meaning', async () => {
    await expect(
      parseLines('Name;ΑΦΜ;VAT number', 'Eleni;123456783;147258367'),
    ).rejects.toMatchObject({
      code: 'import_duplicate_column',
      message: 'Columns "ΑΦΜ" and "VAT number" in row 1 both map to vat',
    });
  });

  it('rejects a workbook that inflates beyond 64 MB', async () => {
    const bytes = writeXlsxWithRowsXml(' '.repeat(64 * 1024 * 1024));

    await expect(parseProducerFile(bytes)).rejects.toMatchObject({
      code: 'import_too_large',
      message: 'file inflates to more than 67108864 bytes',
    });
  });

  it('accepts 20,000 rows', async () => {
    expect((await parseProducerFile(writeProducers(20_000))).rows).toHaveLength(20_000);
  });

  it('rejects 20,001 rows', async () => {
    await expect(parseProducerFile(writeProducers(20_001))).rejects.toMatchObject({
      code: 'import_too_many_rows',
      message: 'file has more than 20000 rows',
    });
  });
});
