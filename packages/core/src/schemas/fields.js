import * as z from 'zod';

import { LIMITS } from '../limits.js';
import { getVatErrorCode, normalizeVat } from '../vat.js';
import { toGrams, toKg } from '../weights.js';

const RULE_MESSAGES = {
  vatLength: 'VAT must be 9 digits',
  vatCheckDigit: 'VAT number has a wrong check digit',
  tooManyDecimals: 'Expected at most 3 decimals',
  invalidCharacter: 'Text contains a control character, a noncharacter or an unpaired surrogate',
  grossOutOfRange: `grossKg must be between ${LIMITS.minGrossKg} and ${LIMITS.maxGrossKg}`,
  netNotPositive: 'netKg must be greater than 0',
  duplicateId: 'Each id must be unique',
};

/**
 * Builds a zod refinement from a rule. The issue carries the code, which a form translates.
 * @template Value
 * @param {(value: Value) => keyof typeof RULE_MESSAGES | null} getErrorCode
 * @returns {(value: Value, context: z.RefinementCtx) => void}
 */
export const createRefinement = (getErrorCode) => (value, context) => {
  const errorCode = getErrorCode(value);
  if (errorCode) {
    context.addIssue({ code: 'custom', message: RULE_MESSAGES[errorCode], params: { errorCode } });
  }
};

export const checkUniqueIds = createRefinement((records) =>
  new Set(records.map(({ id }) => id)).size === records.length ? null : 'duplicateId',
);

// Excludes what XML 1.0 cannot carry, which covers what PostgreSQL cannot store in JSONB.
const INVALID_CHARACTER_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;

/**
 * @param {number} maxLength
 * @returns {z.ZodString} Trimmed text, which may be empty.
 */
export const createTextSchema = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .superRefine(
      createRefinement((text) =>
        INVALID_CHARACTER_PATTERN.test(text) ? 'invalidCharacter' : null,
      ),
    );

/**
 * @param {number} maximum
 * @returns {z.ZodNumber} A non-negative number with at most three decimals.
 */
export const createDecimalSchema = (maximum) =>
  z
    .number()
    .min(0)
    .max(maximum)
    .superRefine(
      createRefinement((value) => (toKg(toGrams(value)) === value ? null : 'tooManyDecimals')),
    );

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso
  .datetime()
  .regex(/^(19|2\d)/, 'Expected a year from 1900 to 2999');
export const daySchema = z.iso.date().regex(/^(19|2\d)/, 'Expected a year from 1900 to 2999');
export const versionSchema = z.int().min(0);
export const checksumSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 in lower-case hex');

export const textSchema = createTextSchema(LIMITS.maxNameLength);
export const nameSchema = textSchema.min(1);
export const codeSchema = createTextSchema(LIMITS.maxCodeLength).min(1);
export const plateSchema = codeSchema.toUpperCase().max(LIMITS.maxCodeLength);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(LIMITS.maxNameLength)
  .check(z.email());
export const vatSchema = z
  .string()
  .overwrite(normalizeVat)
  .superRefine(createRefinement(getVatErrorCode));

export const tolerancePctSchema = createDecimalSchema(100);
export const crateWeightKgSchema = createDecimalSchema(LIMITS.maxCrateWeightKg);
