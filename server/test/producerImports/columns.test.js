import { parseLines } from './files.js';

const parseFields = async (...lines) => (await parseLines(...lines)).rows[0].fields;

describe('name columns', () => {
  it.each([
    ['Όνομα', 'Μάρκου Ελένη', 'Μάρκου Ελένη'],
    ['Name', 'Eleni 👩\u200d🌾', 'Eleni 👩\u200d🌾'],
    ['Name;Surname', 'Eleni;Markou', 'Markou Eleni'],
    ['Name;First name', 'Markou;Eleni', 'Markou Eleni'],
    ['Επώνυμο;Όνομα;Όνομα πατρός', 'Μάρκου;Ελένη;Νικόλαος', 'Μάρκου Ελένη'],
    ['Επώνυμο;Όνομα;Επωνυμία', ';;Ελιά Ο.Ε.', 'Ελιά Ο.Ε.'],
    ['Επωνυμία;Όνομα', 'Μάρκου;Ελένη', 'Μάρκου Ελένη'],
    ['Επωνυμία;Όνομα', 'Ελιά Ο.Ε.;Ελένη', 'Ελιά Ο.Ε.'],
    ['Ονοματεπώνυμο;Επώνυμο;Όνομα', 'Ελένη Μάρκου;Μάρκου;Ελένη', 'Ελένη Μάρκου'],
  ])('reads %s with %s as %s', async (titles, cells, expectedName) => {
    const { name } = await parseFields(`ΑΦΜ;${titles}`, `123456783;${cells}`);

    expect(name).toBe(expectedName);
  });
});

describe('headers', () => {
  it.each(['ΑΦΜ (9 ψηφία)', 'ΑΦΜ / VAT', 'Α. Φ. Μ. *', 'αφμ:'])('accepts %s', async (title) => {
    expect(await parseFields(`Name;${title}`, 'Eleni;123456783')).toEqual({
      name: 'Eleni',
      vat: '123456783',
    });
  });

  it('prefers the more specific of two headers', async () => {
    const { vat } = await parseFields('Name;VAT;ΑΦΜ', 'Eleni;13%;123456783');

    expect(vat).toBe('123456783');
  });

  it('takes the mobile number when the phone cell is empty', async () => {
    const { phone } = await parseFields('Name;ΑΦΜ;Τηλέφωνο;Κινητό', 'Eleni;123456783;;6971234567');

    expect(phone).toBe('6971234567');
  });

  it('lists the ignored columns that hold values, by title or letter', async () => {
    const { ignoredColumns } = await parseLines('Name;ΑΦΜ;IBAN;Notes;', 'Eleni;123456783;;late;x');

    expect(ignoredColumns).toEqual(['Notes', 'E']);
  });
});

describe('VAT numbers', () => {
  it.each([
    'ΕΛ123456783',
    'el 123 456 783',
    '123.456.783',
    '123,456,783.00',
    '123456783.0',
    '123456783,00',
    '1.23456783E+08',
    "'123456783",
    '="123456783"',
  ])('reads %s', async (cell) => {
    const { rows } = await parseLines('Name;ΑΦΜ', `Eleni;${cell}`);

    expect(rows).toMatchObject([{ fields: { vat: '123456783' }, isVatPadded: false }]);
  });

  it.each([
    ['12345670', '012345670'],
    ['1234569', '001234569'],
  ])('pads %s to %s and marks the row', async (cell, vat) => {
    const { rows } = await parseLines('Name;ΑΦΜ', `Eleni;${cell}`);

    expect(rows).toMatchObject([{ fields: { vat }, isVatPadded: true }]);
  });
});

describe('VAT status', () => {
  it.each([
    ['Special', 'special'],
    ['special VAT status', 'special'],
    ['Flat-rate scheme', 'special'],
    ['Ειδικού καθεστώτος', 'special'],
    ['Ειδικό καθεστώς Φ.Π.Α. αγροτών', 'special'],
    ['EIΔIKO', 'special'],
    ['REGULAR', 'regular'],
    ['Normal', 'regular'],
    ['κανονικο', 'regular'],
  ])('reads %s as %s', async (cell, expectedStatus) => {
    const { vatStatus } = await parseFields('Name;ΑΦΜ;VAT status', `Eleni;123456783;${cell}`);

    expect(vatStatus).toBe(expectedStatus);
  });
});
