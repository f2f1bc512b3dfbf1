import { parseProducerFile } from '../../src/producerImports/parser/parseProducerFile.js';
import { ENGLISH_HEADER, parseLines, writeXlsx } from './files.js';

const listOutcomes = ({ rows, rejectedRows }) =>
  Object.fromEntries(
    [...rows, ...rejectedRows].map(({ rowNumber, errorCode = 'accepted' }) => [
      rowNumber,
      errorCode,
    ]),
  );

describe('an invalid cell', () => {
  it('is reported with its row, field and value', async () => {
    const { rejectedRows } = await parseLines('Name;ΑΦΜ;Email', 'Eleni;123456783;eleni@');

    expect(rejectedRows).toEqual([
      {
        rowNumber: 2,
        name: 'Eleni',
        vat: '123456783',
        field: 'email',
        value: 'eleni@',
        errorCode: 'invalidEmail',
      },
    ]);
  });

  it.each([
    ['', 'required'],
    ['12345678O', 'vatLength'],
    ['1234567830', 'vatLength'],
    ['12', 'vatLength'],
    ['123456789', 'vatCheckDigit'],
    ['000000000', 'vatCheckDigit'],
    ['1,23457E+08', 'scientificNotation'],
  ])('rejects the VAT number "%s" as %s', async (value, errorCode) => {
    const { rejectedRows } = await parseLines('Name;ΑΦΜ', `Eleni;${value}`);

    expect(rejectedRows).toMatchObject([{ field: 'vat', value, errorCode }]);
  });

  it.each([
    ['VAT status', 'Ναι', { errorCode: 'unknownVatStatus' }],
    ['VAT status', 'Μη ειδικό', { errorCode: 'unknownVatStatus' }],
    ['Phone', '6.97E+09', { errorCode: 'scientificNotation' }],
    ['Plate', 'K'.repeat(41), { errorCode: 'tooLong', limit: 40 }],
    ['Address', 'Athinon\u00001', { errorCode: 'invalidCharacter' }],
  ])('rejects %s %j with %j', async (title, value, expectedCause) => {
    const { rejectedRows } = await parseLines(`Name;ΑΦΜ;${title}`, `Eleni;123456783;${value}`);

    expect(rejectedRows).toMatchObject([expectedCause]);
  });

  it('is truncated to 200 characters in the report', async () => {
    const { rejectedRows } = await parseLines('Name;ΑΦΜ', `${'a'.repeat(5000)};123456783`);

    expect(rejectedRows).toMatchObject([{ name: 'a'.repeat(200), value: 'a'.repeat(200) }]);
  });
});

describe('row numbers', () => {
  it('count titles and blank lines', async () => {
    const result = await parseLines('Producers', '', 'Name;ΑΦΜ', '', 'Eleni;1');

    expect(listOutcomes(result)).toEqual({ 5: 'vatLength' });
  });

  it('do not count the sep= line', async () => {
    expect(listOutcomes(await parseLines('sep=;', 'Name;ΑΦΜ', 'Eleni;1'))).toEqual({
      2: 'vatLength',
    });
  });

  it('count a cell with a line break as one row', async () => {
    const result = await parseLines('Name;ΑΦΜ', '"Eleni\nMarkou";123456783', 'Nikos;1');

    expect(listOutcomes(result)).toEqual({ 2: 'accepted', 3: 'vatLength' });
  });

  it('count the blank rows of a workbook', async () => {
    const result = await parseProducerFile(writeXlsx([[], [], ['Name', 'ΑΦΜ'], [], ['Eleni', 1]]));

    expect(listOutcomes(result)).toEqual({ 5: 'vatLength' });
  });
});

describe('a repeated VAT number', () => {
  it('rejects both rows when they disagree', async () => {
    const { rejectedRows } = await parseLines('Name;ΑΦΜ', 'Eleni;012345670', 'Nikos;EL12345670');

    expect(rejectedRows).toMatchObject([
      { rowNumber: 2, errorCode: 'duplicateVat', otherRowNumber: 3 },
      { rowNumber: 3, errorCode: 'duplicateVat', otherRowNumber: 2 },
    ]);
  });

  it('merges rows that fill different cells', async () => {
    const { rows } = await parseLines('Name;ΑΦΜ;ΔΟΥ', 'Eleni;123456783;', ';123456783;Σπάρτης');

    expect(rows).toMatchObject([{ rowNumber: 2, fields: { name: 'Eleni', taxOffice: 'Σπάρτης' } }]);
  });
});

describe('a totals row', () => {
  it('is not confused with a producer named Total', async () => {
    const result = await parseLines('Name;ΑΦΜ', 'Total Olive Ltd;', 'Total;1');

    expect(listOutcomes(result)).toEqual({ 2: 'required' });
  });
});

describe('an unclosed quote', () => {
  it.each([
    ['no later quote', '"Eleni,123456783', 'Maria,100000090'],
    ['a quoted cell below', '"Eleni,123456783', '"Maria",100000090'],
    ['a second stray quote below', '"Eleni,123456783', 'Maria",100000090'],
    ['text after the closing quote', '"Elia" Ltd,123456783', 'Maria,100000090'],
  ])('rejects only its own row with %s', async (_, brokenLine, lastLine) => {
    const result = await parseLines('Name,VAT number', brokenLine, 'Nikos,147258367', lastLine);

    expect(listOutcomes(result)).toEqual({ 2: 'unclosedQuote', 3: 'accepted', 4: 'accepted' });
  });

  it('rejects the last row of a truncated file', async () => {
    const result = await parseLines('Name,VAT number,Address', 'Eleni,123456783,"Athinon 1, Kal');

    expect(listOutcomes(result)).toEqual({ 2: 'unclosedQuote' });
  });
});

describe('a shifted row', () => {
  it.each([
    ['an unquoted comma before the VAT number', 'Markou, Eleni,123456783,Athinon 1,Sparta'],
    ['an unquoted comma after the VAT number', 'Eleni,123456783,Athinon 1, Mystras,Sparta'],
    ['an unquoted comma and an empty last cell', 'Eleni,123456783,Athinon 1, Mystras,'],
    ['a missing cell', 'Eleni,123456783,Sparta'],
  ])('is rejected in CSV with %s', async (_, line) => {
    const result = await parseLines(
      'Name,VAT number,Address,Tax office',
      line,
      'Nikos,147258367,Faron 2,Kalamata',
    );

    expect(listOutcomes(result)).toEqual({ 2: 'shiftedRow', 3: 'accepted' });
  });

  it.each([
    ['a deleted cell', ['Eleni', '123456783', 'Athinon 1', 'eleni@example.com']],
    ['an inserted cell', ['Eleni', '123456783', 'Sparta', '', '', '', '', '', 'Special']],
  ])('is rejected in XLSX with %s', async (_, cells) => {
    const result = await parseProducerFile(writeXlsx([ENGLISH_HEADER, cells]));

    expect(listOutcomes(result)).toEqual({ 2: 'shiftedRow' });
  });

  it('is rejected when an inserted cell pushes text past the last header', async () => {
    const rows = [
      ['Name', 'ΑΦΜ', 'Tax office', 'Address'],
      ['Eleni', '123456783', null, 'Sparta', 'Athinon 1'],
    ];

    expect(listOutcomes(await parseProducerFile(writeXlsx(rows)))).toEqual({ 2: 'shiftedRow' });
  });

  it('is rejected when a lost line break joins two rows', async () => {
    const result = await parseLines('Name,VAT number', 'Eleni,123456783,Nikos,147258367');

    expect(listOutcomes(result)).toEqual({ 2: 'shiftedRow' });
  });

  it.each([
    ['a note after the last column', 'Eleni,123456783,eleni@example.com,6971234567,call first'],
    ['omitted cells after a recognizable value', 'Eleni,123456783,eleni@example.com'],
  ])('is not reported for %s', async (_, line) => {
    expect(listOutcomes(await parseLines('Name,VAT number,Email,Phone', line))).toEqual({
      2: 'accepted',
    });
  });
});
