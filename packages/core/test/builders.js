import { randomUUID } from 'node:crypto';

import { applyCorrection, createReceipt } from '../src/index.js';

/** @import { Company } from '../src/schemas/companies.js' */
/** @import { Producer, ProducerFields } from '../src/schemas/producers.js' */
/** @import { Product } from '../src/schemas/products.js' */
/** @import { CorrectionInput, Receipt, ReceiptInput } from '../src/schemas/receipts.js' */

const COMPANY_DETAILS = {
  name: 'Messinia Olive Mill',
  vat: '147258367',
  taxOffice: 'Kalamata',
  address: '12 Athinon Street, Kalamata',
  phone: '2721012345',
  language: 'en',
  timeZone: 'Europe/Athens',
};

/**
 * @param {Partial<Company>} [overrides]
 * @returns {Company}
 */
export const buildCompany = (overrides) => ({
  id: randomUUID(),
  ...COMPANY_DETAILS,
  seasonStart: '2026-10-01',
  defaultTolerancePct: 3,
  completedSetupSteps: [],
  version: 1,
  ...overrides,
});

/**
 * @param {Partial<ProducerFields>} [overrides]
 * @returns {ProducerFields}
 */
export const buildProducerFields = (overrides) => ({
  name: 'Nikos Papadakis',
  vat: '123456783',
  taxOffice: 'Kalamata',
  address: 'Avia, Messinia',
  email: 'nikos@example.com',
  phone: null,
  plate: 'KMH-1234',
  vatStatus: 'special',
  accountingCode: null,
  ...overrides,
});

/**
 * @param {Partial<Producer>} [overrides]
 * @returns {Producer}
 */
export const buildProducer = (overrides) => ({
  id: randomUUID(),
  ...buildProducerFields(),
  archived: false,
  deleted: false,
  aliasOfId: null,
  updatedAt: '2026-10-01T06:00:00.000Z',
  version: 1,
  ...overrides,
});

/**
 * @param {Partial<Product>} [overrides]
 * @returns {Product}
 */
export const buildProduct = (overrides) => ({
  id: randomUUID(),
  name: 'Olives',
  tolerancePct: null,
  accountingCode: null,
  active: true,
  sizes: [{ id: randomUUID(), label: 'Ungraded', crateWeightKg: 2 }],
  unit: 'kg',
  sortIndex: 0,
  version: 1,
  ...overrides,
});

/**
 * @param {Partial<ReceiptInput['weighings'][number]>} [overrides]
 * @returns {ReceiptInput['weighings'][number]} 520 kg gross and 500 kg net, without a photo.
 */
export const buildWeighingInput = (overrides) => ({
  id: randomUUID(),
  grossKg: 520,
  crates: 10,
  crateWeightKg: 2,
  containerTareKg: 0,
  photoChecksum: null,
  readKg: null,
  readConfidence: null,
  readState: 'manual',
  isReadingReplaced: false,
  confirmedAt: '2026-11-16T08:40:00.000Z',
  ...overrides,
});

const buildSnapshot = ({ company, producer, product, ...overrides } = {}) => ({
  company: { ...COMPANY_DETAILS, ...company },
  producer: buildProducerFields(producer),
  product: { name: 'Olives', accountingCode: null, ...product },
  size: { label: 'Ungraded' },
  tolerancePct: 3,
  ...overrides,
});

/**
 * @param {object} [overrides] Fields of a receipt input. Each of `weighings`, and the company,
 *   producer and product of `snapshot`, may be partial.
 * @returns {ReceiptInput} One bin, issued on 16 November 2026 at 10:42 in Athens.
 */
export const buildReceiptInput = ({ snapshot, weighings = [{}], ...overrides } = {}) => ({
  id: randomUUID(),
  provisionalNumber: 'K7Q-2026-0001',
  producerId: randomUUID(),
  productId: randomUUID(),
  sizeId: null,
  operatorUid: randomUUID(),
  transporter: 'producer',
  transportPlate: 'KMH-1234',
  expectedKg: null,
  note: null,
  createdAt: '2026-11-16T08:35:00.000Z',
  issuedAt: '2026-11-16T08:42:00.000Z',
  snapshot: buildSnapshot(snapshot),
  weighings: weighings.map(buildWeighingInput),
  ...overrides,
});

/**
 * @param {object} [overrides] As for `buildReceiptInput`, and any other field of a receipt.
 * @returns {Receipt} R-2026-0001, which the server has stored and emailed.
 */
export const buildReceipt = ({ snapshot, weighings, ...overrides } = {}) => {
  const input = buildReceiptInput({ snapshot, weighings, ...overrides });
  return {
    ...createReceipt(input, 'Maria Lekka'),
    number: 1,
    receivedAt: input.issuedAt,
    pdfUrl: `/receipts/${input.id}/pdf`,
    status: 'sent',
    emailState: 'sent',
    sentAt: input.issuedAt,
    sentTo: input.snapshot.producer.email,
    ...overrides,
  };
};

/**
 * @param {Receipt | ReceiptInput} receipt
 * @param {Partial<CorrectionInput>} [overrides]
 * @returns {CorrectionInput}
 */
export const buildVoidInput = (receipt, overrides) => ({
  id: randomUUID(),
  receiptId: receipt.id,
  kind: 'void',
  reason: 'wrong producer',
  byUid: receipt.operatorUid,
  at: '2026-11-16T09:13:00.000Z',
  ...overrides,
});

/**
 * @param {Receipt | ReceiptInput} receipt
 * @param {Partial<CorrectionInput>} [overrides]
 * @returns {CorrectionInput} Sets the first bin to 480 kg net and keeps its tare.
 */
export const buildCorrectionInput = (receipt, overrides) => {
  const [{ id, crates, crateWeightKg, containerTareKg }] = receipt.weighings;
  return {
    ...buildVoidInput(receipt),
    kind: 'weighing',
    reason: 'scale misread',
    weighingId: id,
    newKg: 480,
    crates,
    crateWeightKg,
    containerTareKg,
    ...overrides,
  };
};

/**
 * @param {Receipt} receipt
 * @param {Partial<CorrectionInput>} [overrides]
 * @returns {Receipt} The next revision, after `buildCorrectionInput`.
 */
export const correctReceipt = (receipt, overrides) =>
  applyCorrection(receipt, buildCorrectionInput(receipt, overrides), { byName: 'Eleni Karra' });

/**
 * @param {Receipt} receipt
 * @param {Partial<CorrectionInput>} [overrides]
 * @returns {Receipt} The next revision, after `buildVoidInput`.
 */
export const voidReceipt = (receipt, overrides) =>
  applyCorrection(receipt, buildVoidInput(receipt, overrides), { byName: 'Eleni Karra' });
