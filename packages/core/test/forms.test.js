import {
  parseField,
  parseForm,
  producerFieldsSchema,
  reasonSchema,
  receiptInputSchema,
  weighingValuesSchema,
} from '../src/index.js';

const SCHEMAS = {
  ...producerFieldsSchema.shape,
  ...weighingValuesSchema.shape,
  expectedKg: receiptInputSchema.shape.expectedKg,
  reason: reasonSchema,
};

describe('parseField', () => {
  it.each([
    ['name', ' Nikos ', 'Nikos'],
    ['vat', 'el 012 345 670', '012345670'],
    ['email', ' Nikos@Example.com ', 'nikos@example.com'],
    ['email', ' ', null],
    ['address', '', ''],
    ['plate', 'κμη-1234', 'ΚΜΗ-1234'],
    ['grossKg', '93,5', 93.5],
    ['grossKg', 93.5, 93.5],
    ['crates', '0', 0],
    ['expectedKg', '', null],
  ])('parses the %s %j as %j', (fieldName, input, value) => {
    expect(parseField(SCHEMAS[fieldName], input)).toEqual({ value });
  });

  it.each([
    ['name', ' ', { errorCode: 'required' }],
    ['name', 'a\u0000', { errorCode: 'invalidCharacter' }],
    ['phone', '6'.repeat(41), { errorCode: 'tooLong', limit: 40 }],
    ['vat', '12345670', { errorCode: 'vatLength' }],
    ['vat', '123456789', { errorCode: 'vatCheckDigit' }],
    ['vatStatus', null, { errorCode: 'required' }],
    ['email', 'nikos@', { errorCode: 'invalidEmail' }],
    ['reason', ' typo ', { errorCode: 'tooShort', limit: 5 }],
    ['grossKg', '', { errorCode: 'required' }],
    ['grossKg', 'abc', { errorCode: 'notANumber' }],
    ['grossKg', '0,1234', { errorCode: 'tooManyDecimals' }],
    ['grossKg', '5000,1', { errorCode: 'tooLarge', limit: 5000 }],
    ['crates', '1,5', { errorCode: 'notAnInteger' }],
    ['crates', '9'.repeat(20), { errorCode: 'tooLarge', limit: 999 }],
    ['expectedKg', '0', { errorCode: 'notPositive' }],
    ['expectedKg', '1.250', { errorCode: 'ambiguousNumber' }],
  ])('refuses the %s %j with %j', (fieldName, input, error) => {
    expect(parseField(SCHEMAS[fieldName], input)).toEqual({ error });
  });
});

describe('parseForm', () => {
  it('returns the parsed values when every field is valid', () => {
    expect(parseForm(SCHEMAS, { name: 'Nikos', crates: '10' })).toEqual({
      values: { name: 'Nikos', crates: 10 },
    });
  });

  it('returns the error of each invalid field, and no values', () => {
    expect(parseForm(SCHEMAS, { name: '', vat: '1', crates: '10' })).toEqual({
      errors: { name: { errorCode: 'required' }, vat: { errorCode: 'vatLength' } },
    });
  });
});
