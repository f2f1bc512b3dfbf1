import fc from 'fast-check';

import { formatDecimalInput, formatNumber, LANGUAGES, parseDecimal, toKg } from '../src/index.js';
import { PROPERTY_OPTIONS } from './propertyOptions.js';

const kgArbitrary = fc.oneof(fc.nat(1_000_000), fc.nat(1_000_000_000)).map(toKg);
const languageArbitrary = fc.constantFrom(...LANGUAGES);

describe('parseDecimal', () => {
  it.each([
    ['93,5', 93.5],
    ['93.5', 93.5],
    [' 520 ', 520],
    ['0520', 520],
    ['52,', 52],
    [',5', 0.5],
    ['0.125', 0.125],
    ['1250,125', 1250.125],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1 234,5', 1234.5],
    ['1\u00a0234', 1234],
    ['1.000.000', 1_000_000],
    ['  ', null],
  ])('parses %j as %s', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  it.each(['1.250', '1,250', '520.125'])('refuses %j as ambiguous', (text) => {
    expect(parseDecimal(text)).toEqual({ errorCode: 'ambiguousNumber' });
  });

  it.each(['abc', '-5', '1e3', '0x10', ',', '5,2,0', '1.23,4', '52 5', '52 kg'])(
    'refuses %j as not a number',
    (text) => {
      expect(parseDecimal(text)).toEqual({ errorCode: 'notANumber' });
    },
  );

  it('returns the number that formatDecimalInput wrote', () => {
    fc.assert(
      fc.property(kgArbitrary, languageArbitrary, (value, language) => {
        expect(parseDecimal(formatDecimalInput(value, language))).toEqual({ value });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never reads a displayed number as another number', () => {
    fc.assert(
      fc.property(kgArbitrary, languageArbitrary, (value, language) => {
        const result = parseDecimal(formatNumber(value, language));

        expect([{ value }, { errorCode: 'ambiguousNumber' }]).toContainEqual(result);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same result when points and commas are swapped', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0125., ') }), (text) => {
        const swappedText = text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));

        expect(parseDecimal(swappedText)).toEqual(parseDecimal(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatNumber', () => {
  it.each([
    [1234.5, 'en', '1,234.5'],
    [1234.5, 'el', '1.234,5'],
    [1_000_000, 'el', '1.000.000'],
    [500, 'en', '500'],
    [0.125, 'en', '0.125'],
    [-118.3, 'el', '-118,3'],
  ])('writes %d in %s as %s', (value, language, expectedText) => {
    expect(formatNumber(value, language)).toBe(expectedText);
  });

  it('pads to minimumDecimals', () => {
    expect(formatNumber(480, 'en', 1)).toBe('480.0');
  });

  it('keeps decimals beyond minimumDecimals', () => {
    expect(formatNumber(480.25, 'en', 1)).toBe('480.25');
  });
});

describe('formatDecimalInput', () => {
  it.each([
    [1234.5, '1234,5'],
    [1.125, '1,1250'],
    [null, ''],
  ])('writes %s in Greek as %j', (value, expectedText) => {
    expect(formatDecimalInput(value, 'el')).toBe(expectedText);
  });
});
