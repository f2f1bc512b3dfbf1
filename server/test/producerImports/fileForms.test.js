import { parseProducerFile } from '../../src/producerImports/parser/parseProducerFile.js';
import { planImport } from '../../src/producerImports/planImport.js';
import { buildProducers, ENGLISH_HEADER, GREEK_HEADER, writeCsv, writeXlsx } from './files.js';

const PRODUCERS = buildProducers(900);
const DATA_ROWS = PRODUCERS.map(Object.values);
const CLEAN_ROWS = [ENGLISH_HEADER, ...DATA_ROWS];
const TITLE_ROWS = [
  ['Παραγωγοί 2026-27, Μεσσηνία'],
  ['Επωνυμία:', 'Ελαιουργείο', 'ΑΦΜ:', '147258367'],
  [],
];

const replaceHeader = (titles) => [titles.split('|'), ...DATA_ROWS];

const replaceFields = (getChanges) => [
  ENGLISH_HEADER,
  ...PRODUCERS.map((producer) => Object.values({ ...producer, ...getChanges(producer) })),
];

const replaceStatusWords = (words) =>
  replaceFields(({ vatStatus }) => ({ vatStatus: words[vatStatus] }));

const splitNames = (surnameTitle, firstNameTitle) => [
  [surnameTitle, firstNameTitle, ...ENGLISH_HEADER.slice(1)],
  ...DATA_ROWS.map(([name, ...cells]) => [...name.split(/ (?=\S+$)/), ...cells]),
];

const reverseColumns = (rows) => rows.map((cells) => cells.toReversed());

const LAYOUTS = {
  'the English template': CLEAN_ROWS,
  'the Greek template': [GREEK_HEADER, ...DATA_ROWS],
  'capital headers without accents': replaceHeader(
    'ΟΝΟΜΑΤΕΠΩΝΥΜΟ|ΑΦΜ|ΔΟΥ|ΔΙΕΥΘΥΝΣΗ|EMAIL|ΤΗΛΕΦΩΝΟ|ΑΡ. ΚΥΚΛΟΦΟΡΙΑΣ|ΚΑΘΕΣΤΩΣ ΦΠΑ|ΚΩΔΙΚΟΣ ΛΟΓΙΣΤΗΡΙΟΥ',
  ),
  'Greek synonyms and punctuation': replaceHeader(
    'Επωνυμία|Α.Φ.Μ.|Δ.Ο.Υ.|Δ/νση|e-mail|Κινητό|Πινακίδα|Καθεστώς Φ.Π.Α.|Κωδικός',
  ),
  'English synonyms': replaceHeader(
    'producer|VAT|tax_office|Street|E-mail address|Tel.|License plate|vatStatus|Account code',
  ),
  'Latin look-alike letters in Greek headers': replaceHeader(
    'ONOMATEΠΩNYMO|AΦM|ΔOY|ΔIEYΘYNΣH|ΕΜΑΙL|THΛ|ΠINAKIΔA|KAΘEΣTΩΣ|KΩΔIKOΣ',
  ),
  'reversed columns': reverseColumns(CLEAN_ROWS),
  'a title and a letterhead': [...TITLE_ROWS, ...CLEAN_ROWS],
  'blank rows': CLEAN_ROWS.flatMap((cells) => [[], cells, cells.map(() => ' ')]),
  'a blank first column and a serial number': CLEAN_ROWS.map((cells, index) => [
    null,
    index || 'Α/Α',
    ...cells,
  ]),
  'surname and first name in two columns': splitNames('Επώνυμο', 'Όνομα'),
  'the first name before the surname': reverseColumns(splitNames('Last name', 'First name')),
  'numeric cells without leading zeros': replaceFields(({ vat, phone }) => ({
    vat: Number(vat),
    phone: phone && Number(phone),
  })),
  'EL before each VAT number': replaceFields(({ vat }) => ({ vat: `EL ${vat}` })),
  'Greek VAT status words': replaceStatusWords({ special: 'Ειδικό', regular: 'ΚΑΝΟΝΙΚΟ ΚΑΘΕΣΤΩΣ' }),
  'dashes in empty cells': CLEAN_ROWS.map((cells) => cells.map((cell) => cell || '-')),
  'padded and decomposed text': CLEAN_ROWS.map((cells) =>
    cells.map((cell) => cell && ` ${cell.normalize('NFD')}\u00a0\u200b`),
  ),
  'line breaks inside addresses': replaceFields(({ address }) => ({
    address: address.replaceAll(', ', ',\n'),
  })),
  'repeated rows': [...CLEAN_ROWS, ...DATA_ROWS.slice(0, 50)],
  'a second header with another column order': [
    ...CLEAN_ROWS.slice(0, 451),
    ...reverseColumns([GREEK_HEADER, ...DATA_ROWS.slice(450)]),
  ],
  'totals rows': [...CLEAN_ROWS, [], ['Γενικό σύνολο:', 900], ['Total']],
};

const FILES = {
  semicolons: () => writeCsv([...TITLE_ROWS, ...CLEAN_ROWS], { delimiter: ';' }),
  tabs: () => writeCsv(CLEAN_ROWS, { delimiter: '\t' }),
  'a BOM and quotes around every cell': () =>
    Buffer.from(`\ufeff${writeCsv(CLEAN_ROWS, { quotes: true })}`),
  'a sep= line': () => Buffer.from(`sep=;\r\n${writeCsv(CLEAN_ROWS, { delimiter: ';' })}`),
  'a space before each quoted cell': () =>
    Buffer.from(String(writeCsv(CLEAN_ROWS, { quotes: true })).replaceAll(',"', ', "')),
  'LF line ends': () => writeCsv(CLEAN_ROWS, { newline: '\n' }),
  'CR line ends': () => writeCsv(CLEAN_ROWS, { newline: '\r' }),
  'a delimiter after each data row': () =>
    writeCsv([ENGLISH_HEADER, ...DATA_ROWS.map((cells) => [...cells, ''])]),
  'trailing empty cells omitted': () =>
    Buffer.from(String(writeCsv(CLEAN_ROWS)).replace(/,+\r/g, '\r')),
  'an empty first sheet': () => writeXlsx([], CLEAN_ROWS),
  'a first sheet of notes': () => writeXlsx(TITLE_ROWS, CLEAN_ROWS),
};

const importFile = async (bytes) => {
  const { report, producers } = planImport(await parseProducerFile(bytes), []);
  return {
    rejectedRows: report.rejectedRows,
    producers: producers.map(({ id, ...fields }) => fields),
  };
};

const CLEAN_RESULT = { rejectedRows: [], producers: PRODUCERS };

describe.each([
  ['CSV', writeCsv],
  ['XLSX', writeXlsx],
])('a 900-row %s file', (_, writeFile) => {
  it.each(Object.keys(LAYOUTS))('gives the same 900 producers with %s', async (layout) => {
    expect(await importFile(writeFile(LAYOUTS[layout]))).toEqual(CLEAN_RESULT);
  });
});

describe('a 900-row file', () => {
  it.each(Object.keys(FILES))('gives the same 900 producers with %s', async (form) => {
    expect(await importFile(FILES[form]())).toEqual(CLEAN_RESULT);
  });
});
