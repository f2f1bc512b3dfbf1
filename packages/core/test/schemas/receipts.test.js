import { correctionInputSchema, receiptInputSchema, receiptSchema } from '../../src/index.js';
import {
  buildCorrectionInput,
  buildReceipt,
  buildReceiptInput,
  buildVoidInput,
  buildWeighingInput,
  correctReceipt,
  voidReceipt,
} from '../builders.js';
import { getIssuePaths } from './getIssuePaths.js';

describe('receiptInputSchema', () => {
  it.each([
    ['200 bins', { weighings: Array(200).fill({}) }],
    ['a note of 500 characters', { note: 'a'.repeat(500) }],
    ['the date of a wrong phone clock', { issuedAt: '1970-01-01T00:00:00.000Z' }],
  ])('accepts %s', (_, overrides) => {
    expect(getIssuePaths(receiptInputSchema, buildReceiptInput(overrides))).toEqual([]);
  });

  it.each([
    ['no bins', { weighings: [] }, 'weighings'],
    ['201 bins', { weighings: Array(201).fill({}) }, 'weighings'],
    ['a repeated bin id', { weighings: Array(2).fill(buildWeighingInput()) }, 'weighings'],
    ['a net weight of zero', { weighings: [{ grossKg: 20 }] }, 'weighings.0'],
    ['a fraction of a gram', { weighings: [{ grossKg: 520.0001 }] }, 'weighings.0.grossKg'],
    ['a weight as text', { weighings: [{ grossKg: '520' }] }, 'weighings.0.grossKg'],
    ['a negative tare', { weighings: [{ containerTareKg: -1 }] }, 'weighings.0.containerTareKg'],
    ['a malformed checksum', { weighings: [{ photoChecksum: 'a' }] }, 'weighings.0.photoChecksum'],
    ['an expected weight of zero', { expectedKg: 0 }, 'expectedKg'],
    ['a note of 501 characters', { note: 'a'.repeat(501) }, 'note'],
    ['a final number as provisional', { provisionalNumber: 'R-2026-0001' }, 'provisionalNumber'],
    ['a time without a zone', { issuedAt: '2026-11-16T08:42:00' }, 'issuedAt'],
    ['the year 0', { issuedAt: '0000-01-01T00:00:00Z' }, 'issuedAt'],
  ])('rejects %s', (_, overrides, expectedPath) => {
    expect(getIssuePaths(receiptInputSchema, buildReceiptInput(overrides))).toEqual([expectedPath]);
  });

  it('strips the fields that the server derives', () => {
    const input = buildReceiptInput();

    expect(receiptInputSchema.parse({ ...input, number: 7, netTotalKg: 9 })).toEqual(input);
  });
});

describe('correctionInputSchema', () => {
  const receipt = buildReceipt();

  it.each([
    ['a corrected bin', buildCorrectionInput(receipt)],
    ['a void', buildVoidInput(receipt)],
  ])('accepts %s', (_, input) => {
    expect(correctionInputSchema.parse(input)).toEqual(input);
  });

  it.each([
    ['an empty reason', { reason: '' }, 'reason'],
    ['a void with a reason of 4 characters', { kind: 'void', reason: 'typo' }, 'reason'],
    ['a net weight of zero', { newKg: 0 }, ''],
    ['a net weight that puts the gross over 5,000 kg', { newKg: 4980.001 }, ''],
  ])('rejects %s', (_, overrides, expectedPath) => {
    const input = buildCorrectionInput(receipt, overrides);

    expect(getIssuePaths(correctionInputSchema, input)).toEqual([expectedPath]);
  });
});

describe('receiptSchema', () => {
  it('keeps every field of a corrected and voided receipt', () => {
    const receipt = voidReceipt(correctReceipt(buildReceipt()));

    expect(receiptSchema.parse(receipt)).toEqual(receipt);
  });
});
