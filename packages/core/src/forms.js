import * as z from 'zod';

import { parseDecimal } from './numberText.js';

/** @typedef {{errorCode: string, limit?: number}} FieldError */

/**
 * @param {z.core.$ZodIssue} issue
 * @returns {FieldError} The code under which the app translates the issue.
 */
const toFieldError = (issue) => {
  const isText = issue.origin === 'string';
  if (issue.params?.errorCode) return { errorCode: issue.params.errorCode };
  if (issue.format === 'email') return { errorCode: 'invalidEmail' };
  if (issue.expected === 'int') return { errorCode: 'notAnInteger' };
  if (issue.code === 'too_big') {
    return { errorCode: isText ? 'tooLong' : 'tooLarge', limit: issue.maximum };
  }
  if (issue.code === 'too_small' && issue.origin === 'number') return { errorCode: 'notPositive' };
  if (issue.code === 'too_small' && issue.minimum > 1) {
    return { errorCode: 'tooShort', limit: issue.minimum };
  }
  return { errorCode: 'required' };
};

/**
 * Validates one form field. Text is parsed for a numeric schema, and blank text is null for a
 * nullable one.
 * @param {z.ZodType} schema
 * @param {unknown} input
 * @returns {{value: unknown} | {error: FieldError}}
 */
export const parseField = (schema, input) => {
  const isNullable = schema instanceof z.ZodNullable;
  const isNumeric = (isNullable ? schema.unwrap() : schema) instanceof z.ZodNumber;
  const isText = typeof input === 'string';
  if (isText && isNullable && input.trim() === '') return { value: null };

  const { value, errorCode } = isText && isNumeric ? parseDecimal(input) : { value: input };
  if (errorCode) return { error: { errorCode } };
  const result = schema.safeParse(value);
  if (result.success) return { value: result.data };
  // z.int() reports the safe integer range, with origin 'int', before the field's own limit.
  const { issues } = result.error;
  return { error: toFieldError(issues.find(({ origin }) => origin !== 'int') ?? issues[0]) };
};

/**
 * Validates a form against the field schemas that the server uses.
 * @param {Record<string, z.ZodType>} fieldSchemas Needs an entry for each key of `inputs`.
 * @param {Record<string, unknown>} inputs
 * @returns {{values: Record<string, unknown>} | {errors: Record<string, FieldError>}}
 */
export const parseForm = (fieldSchemas, inputs) => {
  const values = {};
  const errors = {};
  for (const [name, input] of Object.entries(inputs)) {
    const { value, error } = parseField(fieldSchemas[name], input);
    if (error) errors[name] = error;
    else values[name] = value;
  }
  return Object.keys(errors).length > 0 ? { errors } : { values };
};
