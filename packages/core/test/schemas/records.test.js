import {
  companySchema,
  passwordInputSchema,
  producerChangeSchema,
  producerSchema,
  productSchema,
} from '../../src/index.js';
import { buildCompany, buildProducer, buildProduct } from '../builders.js';
import { getIssuePaths } from './getIssuePaths.js';

describe('producerSchema', () => {
  it.each([
    ['200 characters', 'a'.repeat(200)],
    ['an emoji', 'Ελιά 🫒'],
  ])('accepts a name with %s', (_, name) => {
    expect(getIssuePaths(producerSchema, buildProducer({ name }))).toEqual([]);
  });

  it.each([
    ['201 characters', 'a'.repeat(201)],
    ['a control character', 'a\u0007'],
    ['an unpaired surrogate', 'a\ud83e'],
    ['a character that XML cannot carry', 'a\uffff'],
  ])('rejects a name with %s', (_, name) => {
    expect(getIssuePaths(producerSchema, buildProducer({ name }))).toEqual(['name']);
  });

  it('says that a VAT number must be 9 digits', () => {
    const { error } = producerSchema.safeParse(buildProducer({ vat: '12345670' }));

    expect(error.issues).toMatchObject([{ message: 'VAT must be 9 digits' }]);
  });
});

describe('producerChangeSchema', () => {
  const { id } = buildProducer();

  it('adds no field to an update', () => {
    const change = { operation: 'update', id, fields: { email: null } };

    expect(producerChangeSchema.parse(change).fields).toStrictEqual({ email: null });
  });

  it('requires a VAT status to create a producer', () => {
    const change = { operation: 'create', id, fields: buildProducer({ vatStatus: undefined }) };

    expect(getIssuePaths(producerChangeSchema, change)).toEqual(['fields.vatStatus']);
  });
});

describe('productSchema', () => {
  const [size] = buildProduct().sizes;

  it.each([
    ['no sizes', { sizes: [] }, 'sizes'],
    ['a repeated size id', { sizes: [size, size] }, 'sizes'],
    [
      'a negative crate weight',
      { sizes: [{ ...size, crateWeightKg: -1 }] },
      'sizes.0.crateWeightKg',
    ],
    ['a tolerance over 100%', { tolerancePct: 101 }, 'tolerancePct'],
  ])('rejects %s', (_, overrides, expectedPath) => {
    expect(getIssuePaths(productSchema, buildProduct(overrides))).toEqual([expectedPath]);
  });
});

describe('companySchema', () => {
  it.each([
    ['timeZone', 'Europe/Kalamata'],
    ['timeZone', 'constructor'],
    ['timeZone', '__proto__'],
    ['seasonStart', '2026-02-30'],
    ['language', 'de'],
  ])('rejects the %s %j', (fieldName, value) => {
    expect(getIssuePaths(companySchema, buildCompany({ [fieldName]: value }))).toEqual([fieldName]);
  });
});

describe('passwordInputSchema', () => {
  it('rejects a new password of 7 characters', () => {
    const input = { currentPassword: 'a', newPassword: 'a'.repeat(7) };

    expect(getIssuePaths(passwordInputSchema, input)).toEqual(['newPassword']);
  });

  it('does not trim a password', () => {
    const input = { currentPassword: ' a ', newPassword: ' aaaaaa ' };

    expect(passwordInputSchema.parse(input)).toEqual(input);
  });
});
