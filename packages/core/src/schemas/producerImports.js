import * as z from 'zod';

import { VAT_STATUSES } from '../enums.js';
import { producerFieldsSchema } from './producers.js';

const fieldNameSchema = producerFieldsSchema.keyof();
const rowFields = { rowNumber: z.int(), name: z.string(), vat: z.string() };

/** `missingVatStatus` is the admin's answer for new producers whose row has no VAT status. */
export const importOptionsSchema = z.object({ missingVatStatus: z.enum(VAT_STATUSES).optional() });

/** @typedef {z.infer<typeof importReportSchema>} ImportReport */
export const importReportSchema = z.object({
  newRows: z.array(z.object({ ...rowFields, isVatPadded: z.boolean() })),
  changedRows: z.array(
    z.object({
      ...rowFields,
      isVatPadded: z.boolean(),
      changes: z.array(
        z.object({ field: fieldNameSchema, oldValue: z.string().nullable(), newValue: z.string() }),
      ),
    }),
  ),
  rejectedRows: z.array(
    z.object({
      ...rowFields,
      field: fieldNameSchema,
      value: z.string(),
      errorCode: z.string(),
      limit: z.number().optional(),
      otherRowNumber: z.int().optional(),
    }),
  ),
  unchangedCount: z.int(),
  missingVatStatusCount: z.int(),
  ignoredColumns: z.array(z.string()),
});
