import fc from 'fast-check';

import { createSearchKey, createSearchPredicate, getPlateKey } from '../src/index.js';
import { PROPERTY_OPTIONS } from './propertyOptions.js';

const isMatch = (query, overrides) =>
  createSearchPredicate(query)(
    createSearchKey({ name: 'Κώστας Παπαϊωάννου', vat: '147258367', plate: null, ...overrides }),
  );

describe('search by name', () => {
  it.each(['ΚΩΣ', 'κωστασ', 'παπαιωαννου κω', 'kostas', 'papaioannou', 'Costas', 'kwstas', ''])(
    'finds Κώστας Παπαϊωάννου by %j',
    (query) => {
      expect(isMatch(query)).toBe(true);
    },
  );

  it.each(['στας', 'κωστας νικου', 'nikos'])('does not find Κώστας Παπαϊωάννου by %j', (query) => {
    expect(isMatch(query)).toBe(false);
  });

  it.each([
    ['Γιώργος', 'giorgos'],
    ['Γιώργος', 'yorgos'],
    ['Γιάννης', 'yiannis'],
    ['Χρήστος', 'christos'],
    ['Χρήστος', 'hristos'],
    ['Χρήστος', 'xristos'],
    ['Θανάσης', 'thanasis'],
    ['Ευάγγελος', 'evangelos'],
    ['Ευθυμίου', 'efthimiou'],
    ['Μπάμπης', 'babis'],
    ['Ντίνα', 'dina'],
    ['Οικονόμου', 'ikonomou'],
    ['Σοφία', 'sophia'],
    ['Nikos Papadakis', 'παπαδάκης'],
    ['Ψωμάς-Παπαϊωάννου', 'παπα'],
    ['Müller', 'muller'],
  ])('finds %s by %j', (name, query) => {
    expect(isMatch(query, { name })).toBe(true);
  });

  it.each([
    ['Ευάγγελος', 'evangelos'],
    ['Κωνσταντίνος', 'konstantinos'],
    ['Παπαδόπουλος', 'papadopoulos'],
    ['Παπαϊωάννου', 'papaioannou'],
    ['Κουτσούκος', 'koutsoukos'],
    ['Ευθυμίου', 'efthymiou'],
    ['Μιχάλης', 'michalis'],
    ['Χαράλαμπος', 'haralampos'],
  ])('keeps %s in the results at each keystroke of %j', (name, query) => {
    const prefixes = [...query].map((_, index) => query.slice(0, index + 1));

    expect(prefixes.filter((prefix) => !isMatch(prefix, { name }))).toEqual([]);
  });

  it('does not take a first letter for the start of a digraph', () => {
    expect(isMatch('m', { name: 'Βασίλης' })).toBe(false);
  });

  it('finds any name by prefixes of its words, in reverse order and upper case', () => {
    const wordArbitrary = fc.stringMatching(/^[α-ωάέήίόύώϊϋΐa-z]{1,10}$/);
    const wordsArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 4 });

    fc.assert(
      fc.property(wordsArbitrary, fc.integer({ min: 1, max: 10 }), (words, prefixLength) => {
        const prefixes = words.map((word) => word.slice(0, prefixLength).toUpperCase()).reverse();

        expect(isMatch(prefixes.join(' '), { name: words.join(' ') })).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds any text by itself', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (name) => {
        expect(isMatch(name, { name })).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('search by VAT number', () => {
  it.each(['147258367', '147', '8367', 'EL 147 258'])('finds 147258367 by %j', (query) => {
    expect(isMatch(query)).toBe(true);
  });

  it('does not find 147258367 by other digits', () => {
    expect(isMatch('999')).toBe(false);
  });
});

describe('search by plate', () => {
  it.each(['κμη-1234', 'kmh1234', 'ΚΜΗ', '1234'])('finds ΚΜΗ 1234 by %j', (query) => {
    expect(isMatch(query, { plate: 'ΚΜΗ 1234' })).toBe(true);
  });

  it('does not find ΚΜΗ 1234 by another plate', () => {
    expect(isMatch('kmh1235', { plate: 'ΚΜΗ 1234' })).toBe(false);
  });
});

describe('getPlateKey', () => {
  it.each([
    ['κμη-1234', 'kmh1234'],
    ['ΚΜΗ 1234', 'kmh1234'],
    ['kmh1234', 'kmh1234'],
    ['Α.Μ. 54321', 'am54321'],
    ['AM54321', 'am54321'],
    ['ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ', 'abezhikmnoptyx'],
  ])('turns %j into %j', (plate, expectedKey) => {
    expect(getPlateKey(plate)).toBe(expectedKey);
  });
});
