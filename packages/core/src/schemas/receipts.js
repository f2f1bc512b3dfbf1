import * as z from 'zod';

import {
  DOCUMENT_TYPES,
  EMAIL_STATES,
  RECEIPT_STATUSES,
  REVIEWABLE_REASONS,
  TRANSPORTERS,
} from '../enums.js';
import { LIMITS } from '../limits.js';
import { computeGrossKg, getWeighingErrorCode } from '../weights.js';
import { companySchema } from './companies.js';
import {
  checksumSchema,
  checkUniqueIds,
  crateWeightKgSchema,
  createDecimalSchema,
  createRefinement,
  createTextSchema,
  idSchema,
  plateSchema,
  timestampSchema,
  tolerancePctSchema,
} from './fields.js';
import { producerFieldsSchema } from './producers.js';
import { productSchema, sizeSchema } from './products.js';

const revisionSchema = z.int32().min(1);
const weightKgSchema = createDecimalSchema(LIMITS.maxGrossKg);

const tareFields = {
  crates: z.int().min(0).max(LIMITS.maxCrateCount),
  crateWeightKg: crateWeightKgSchema,
  containerTareKg: createDecimalSchema(LIMITS.maxContainerTareKg),
};

export const weighingValuesSchema = z.object({ grossKg: weightKgSchema, ...tareFields });

const weighingInputFields = {
  id: idSchema,
  ...weighingValuesSchema.shape,
  photoChecksum: checksumSchema.nullable(),
  readKg: weightKgSchema.nullable(),
  readConfidence: z.number().min(0).max(1).nullable(),
  readState: z.enum(['read', 'manual']),
  isReadingReplaced: z.boolean(),
  confirmedAt: timestampSchema,
};

const snapshotSchema = z.object({
  company: companySchema.pick({
    name: true,
    vat: true,
    taxOffice: true,
    address: true,
    phone: true,
    language: true,
    timeZone: true,
  }),
  producer: producerFieldsSchema,
  product: productSchema.pick({ name: true, accountingCode: true }),
  size: sizeSchema.pick({ label: true }).nullable(),
  tolerancePct: tolerancePctSchema,
});

/** @typedef {z.infer<typeof receiptInputSchema>} ReceiptInput */
export const receiptInputSchema = z.object({
  id: idSchema,
  provisionalNumber: z.string().regex(/^[A-Z0-9]{3,8}-\d{4}-\d{4,9}$/),
  producerId: idSchema,
  productId: idSchema,
  sizeId: idSchema.nullable(),
  operatorUid: idSchema,
  transporter: z.enum(TRANSPORTERS),
  transportPlate: plateSchema.nullable(),
  expectedKg: createDecimalSchema(LIMITS.maxExpectedKg).positive().nullable(),
  note: createTextSchema(LIMITS.maxNoteLength).min(1).nullable(),
  createdAt: timestampSchema,
  issuedAt: timestampSchema,
  snapshot: snapshotSchema,
  weighings: z
    .array(z.object(weighingInputFields).superRefine(createRefinement(getWeighingErrorCode)))
    .min(1)
    .max(LIMITS.maxWeighingCount)
    .superRefine(checkUniqueIds),
});

export const reasonSchema = createTextSchema(LIMITS.maxNoteLength).min(LIMITS.minReasonLength);

const correctionFields = {
  id: idSchema,
  receiptId: idSchema,
  reason: reasonSchema,
  byUid: idSchema,
  at: timestampSchema,
};

const checkCorrectedWeights = createRefinement((input) =>
  getWeighingErrorCode({ ...input, grossKg: computeGrossKg(input.newKg, input) }),
);

/** @typedef {z.infer<typeof correctionInputSchema>} CorrectionInput `newKg` is a net weight. */
export const correctionInputSchema = z.discriminatedUnion('kind', [
  z
    .object({
      ...correctionFields,
      kind: z.literal('weighing'),
      weighingId: idSchema,
      newKg: weightKgSchema,
      ...tareFields,
    })
    .superRefine(checkCorrectedWeights),
  z.object({ ...correctionFields, kind: z.literal('void') }),
]);

/** @typedef {z.infer<typeof reviewInputSchema>} ReviewInput */
export const reviewInputSchema = z.object({
  revision: revisionSchema,
  reasons: z.array(z.enum(REVIEWABLE_REASONS)).max(REVIEWABLE_REASONS.length),
  byUid: idSchema,
  at: timestampSchema,
});

export const resendInputSchema = z.object({ id: idSchema });
export const shareInputSchema = z.object({ revision: revisionSchema });
export const photoReferenceSchema = z.object({ checksum: checksumSchema });
export const photoUploadResultSchema = z.object({ checksum: checksumSchema, photoUrl: z.string() });

/** `readKg` is null when the reader refuses the photo. */
export const readingSchema = z.object({
  readKg: weightKgSchema.nullable(),
  confidence: z.number().min(0).max(1),
});

/** @typedef {z.infer<typeof weighingSchema>} Weighing */
export const weighingSchema = z.object({
  ...weighingInputFields,
  seq: z.int(),
  tareKg: z.number(),
  netKg: z.number(),
  photoUrl: z.string().nullable(),
  isPhotoLost: z.boolean(),
});

/** @typedef {z.infer<typeof correctionSchema>} Correction */
export const correctionSchema = z.object({
  ...correctionFields,
  kind: z.enum(['weighing', 'void']),
  weighingId: idSchema.nullable(),
  oldKg: z.number(),
  newKg: z.number(),
  oldValues: weighingValuesSchema.nullable(),
  newValues: weighingValuesSchema.nullable(),
  byName: z.string(),
  senderName: z.string().nullable(),
  fromRevision: revisionSchema,
});

/**
 * On the phone, `number`, `receivedAt` and `pdfUrl` are null until the server has the receipt.
 * @typedef {z.infer<typeof receiptSchema>} Receipt
 */
export const receiptSchema = z.object({
  ...receiptInputSchema.shape,
  number: z.int(),
  year: z.int(),
  issuedOn: z.iso.date(),
  receivedAt: timestampSchema,
  operatorName: z.string(),
  senderName: z.string().nullable(),
  isAuthorDisabled: z.boolean(),
  docType: z.enum(DOCUMENT_TYPES),
  weighings: z.array(weighingSchema),
  netTotalKg: z.number(),
  revision: revisionSchema,
  isVoid: z.boolean(),
  corrections: z.array(correctionSchema),
  review: reviewInputSchema.extend({ byName: z.string() }).nullable(),
  sharedRevision: revisionSchema.nullable(),
  status: z.enum(RECEIPT_STATUSES),
  emailState: z.enum(EMAIL_STATES),
  sentAt: timestampSchema.nullable(),
  sentTo: z.string().nullable(),
  pdfUrl: z.string(),
});
