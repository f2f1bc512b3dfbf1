import * as z from 'zod';

import { VAT_STATUSES } from '../enums.js';
import {
  codeSchema,
  emailSchema,
  idSchema,
  nameSchema,
  plateSchema,
  textSchema,
  timestampSchema,
  vatSchema,
  versionSchema,
} from './fields.js';

/** @typedef {z.infer<typeof producerFieldsSchema>} ProducerFields */
export const producerFieldsSchema = z.object({
  name: nameSchema,
  vat: vatSchema,
  taxOffice: textSchema,
  address: textSchema,
  email: emailSchema.nullable(),
  phone: codeSchema.nullable(),
  plate: plateSchema.nullable(),
  vatStatus: z.enum(VAT_STATUSES),
  accountingCode: codeSchema.nullable(),
});

/** @typedef {z.infer<typeof producerChangeSchema>} ProducerChange */
export const producerChangeSchema = z.discriminatedUnion('operation', [
  z.object({ operation: z.literal('create'), id: idSchema, fields: producerFieldsSchema }),
  z.object({
    operation: z.literal('update'),
    id: idSchema,
    fields: producerFieldsSchema.extend({ archived: z.boolean() }).partial(),
  }),
  z.object({ operation: z.literal('delete'), id: idSchema }),
]);

/** @typedef {z.infer<typeof producerSchema>} Producer */
export const producerSchema = z.object({
  id: idSchema,
  ...producerFieldsSchema.shape,
  archived: z.boolean(),
  deleted: z.boolean(),
  aliasOfId: idSchema.nullable(),
  updatedAt: timestampSchema,
  version: versionSchema,
});

export const producerChangeResultSchema = z.object({ producers: z.array(producerSchema).min(1) });
