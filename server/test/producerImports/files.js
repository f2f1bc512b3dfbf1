import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import XLSX from 'xlsx';

import { parseProducerFile } from '../../src/producerImports/parser/parseProducerFile.js';
import { createVat } from '../support/fixtures.js';

export const ENGLISH_HEADER =
  'Name,VAT number,Tax office,Address,Email,Phone,Plate,VAT status,Accounting code'.split(',');

export const GREEK_HEADER =
  'Ονοματεπώνυμο,ΑΦΜ,ΔΟΥ,Διεύθυνση,Email,Τηλέφωνο,Αρ. κυκλοφορίας,Καθεστώς ΦΠΑ,Κωδικός λογιστηρίου'.split(
    ',',
  );

const SURNAMES = ['Παπαδάκης', 'Ψωμάς-Παπαϊωάννου', 'Αφοί "Ελιά";', "O'Neil", 'Κωνσταντόπουλος'];
const FIRST_NAMES = ['Γιώργος', 'Κώστας', 'Ηλίας', 'Ο.Ε.'];

/**
 * A third of the VAT numbers start with one zero and a third with two.
 * @param {number} count
 * @returns {import('@kantari/core').ProducerFields[]} With fields in the template's column order.
 */
export const buildProducers = (count) =>
  Array.from({ length: count }, (_, index) => ({
    name: `${SURNAMES[index % 5]} ${FIRST_NAMES[index % 4]}`,
    vat: createVat(10 ** (5 + (index % 3)) + index),
    taxOffice: index % 7 === 0 ? '' : 'Καλαμάτας',
    address: `Αθηνών ${index + 1}, Μελιγαλάς, Μεσσηνία`,
    email: index % 4 === 3 ? null : `producer${index}@example.com`,
    phone: index % 5 === 4 ? null : String(6_970_000_000 + index),
    plate: index % 2 === 1 ? null : `ΚΜΗ-${1000 + (index % 9000)}`,
    vatStatus: index % 6 < 3 ? 'special' : 'regular',
    accountingCode: index % 8 === 7 ? null : `50.00.${String(index).padStart(5, '0')}`,
  }));

/**
 * @param {unknown[][]} rows
 * @param {import('papaparse').UnparseConfig} [options]
 * @returns {Buffer}
 */
export const writeCsv = (rows, options) => Buffer.from(`${Papa.unparse(rows, options)}\r\n`);

/**
 * @param {...unknown[][]} sheets The rows of each sheet.
 * @returns {Buffer}
 */
export const writeXlsx = (...sheets) => {
  const workbook = XLSX.utils.book_new();
  for (const rows of sheets) XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows));
  return XLSX.write(workbook, { type: 'buffer', bookSST: true, compression: true });
};

/**
 * @param {string} rowsXml
 * @returns {Buffer} A workbook with the template's header, followed by these `<row>` elements.
 */
export const writeXlsxWithRowsXml = (rowsXml) => {
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const entries = unzipSync(writeXlsx([ENGLISH_HEADER]));
  const sheetXml = strFromU8(entries[sheetPath]).replace('</sheetData>', `${rowsXml}</sheetData>`);
  return Buffer.from(zipSync({ ...entries, [sheetPath]: strToU8(sheetXml) }, { level: 1 }));
};

/**
 * @param {...string} lines
 * @returns {ReturnType<typeof parseProducerFile>}
 */
export const parseLines = (...lines) => parseProducerFile(Buffer.from(lines.join('\r\n')));
