import * as z from 'zod';

import { noticeSchema, userSchema } from './accounts.js';
import { companySchema } from './companies.js';
import { timestampSchema, versionSchema } from './fields.js';
import { producerSchema } from './producers.js';
import { productSchema } from './products.js';
import { receiptSchema } from './receipts.js';

/** @typedef {z.infer<typeof syncPageSchema>} SyncPage */
export const syncPageSchema = z.object({
  cursor: versionSchema,
  hasMore: z.boolean(),
  remainingReceiptCount: z.int(),
  serverTime: timestampSchema,
  user: userSchema,
  notices: z.array(noticeSchema),
  company: companySchema.nullable(),
  products: z.array(productSchema),
  producers: z.array(producerSchema),
  receipts: z.array(receiptSchema),
});
