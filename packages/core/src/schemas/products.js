import * as z from 'zod';

import { LIMITS } from '../limits.js';
import {
  checkUniqueIds,
  codeSchema,
  crateWeightKgSchema,
  idSchema,
  nameSchema,
  tolerancePctSchema,
  versionSchema,
} from './fields.js';

export const sizeSchema = z.object({
  id: idSchema,
  label: nameSchema,
  crateWeightKg: crateWeightKgSchema,
});

export const productInputSchema = z.object({
  name: nameSchema,
  tolerancePct: tolerancePctSchema.nullable(),
  accountingCode: codeSchema.nullable(),
  active: z.boolean(),
  sizes: z.array(sizeSchema).min(1).max(LIMITS.maxSizeCount).superRefine(checkUniqueIds),
});

/** @typedef {z.infer<typeof productSchema>} Product */
export const productSchema = z.object({
  id: idSchema,
  ...productInputSchema.shape,
  unit: z.literal('kg'),
  sortIndex: z.int(),
  version: versionSchema,
});
