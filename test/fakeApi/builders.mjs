import { randomUUID } from 'node:crypto';

import { getVatErrorCode, receiptInputSchema } from '@kantari/core';
import * as coreBuilders from '@kantari/core/test/builders';

/**
 * @param {number} serial From 1 to 99,999,999.
 * @returns {string} The valid VAT number whose first eight digits are `serial`.
 */
export const buildVat = (serial) =>
  [...'0123456789']
    .map((checkDigit) => `${String(serial).padStart(8, '0')}${checkDigit}`)
    .find((vat) => getVatErrorCode(vat) === null);

/**
 * @param {object} [overrides]
 * @param {number} [index] Makes the VAT number and the email distinct.
 * @returns {object} Fields that satisfy `producerFieldsSchema`.
 */
export const buildProducerFields = (overrides = {}, index = 1) => ({
  name: 'Γιώργος Παπαδάκης',
  vat: buildVat(10_000_000 + index),
  taxOffice: 'Καλαμάτας',
  address: 'Μελιγαλάς Μεσσηνίας',
  email: `producer${index}@example.com`,
  phone: null,
  plate: null,
  vatStatus: 'special',
  accountingCode: null,
  ...overrides,
});

/**
 * @param {object} [overrides] Sizes get an id unless they have one.
 * @returns {object} A body for `PUT /admin/products/:id`.
 */
export const buildProductInput = ({
  sizes = [{ label: 'Standard', crateWeightKg: 2 }],
  ...overrides
} = {}) => ({
  name: 'Olives',
  tolerancePct: null,
  accountingCode: null,
  active: true,
  sizes: sizes.map((size) => ({ id: randomUUID(), ...size })),
  ...overrides,
});

/**
 * By default the receipt has one typed bin without a photo: 420 kg gross in 10 crates of the
 * product's first size. Other options override fields of the input.
 * @param {object} options
 * @param {object} options.company
 * @param {object} options.producer
 * @param {object} options.product
 * @param {{uid: string}} options.operator
 * @param {string} options.issuedAt
 * @param {object} [options.size]
 * @param {object[]} [options.weighings] Overrides for each bin.
 * @returns {object} A body for `POST /receipts`.
 */
export const buildReceiptInput = ({
  company,
  producer,
  product,
  operator,
  issuedAt,
  size = product.sizes[0],
  weighings = [{}],
  ...overrides
}) =>
  receiptInputSchema.parse(
    coreBuilders.buildReceiptInput({
      provisionalNumber: `ZZZ-${issuedAt.slice(0, 4)}-0001`,
      producerId: producer.id,
      productId: product.id,
      sizeId: size.id,
      operatorUid: operator.uid,
      transportPlate: producer.plate,
      createdAt: issuedAt,
      issuedAt,
      snapshot: {
        company,
        producer,
        product,
        size,
        tolerancePct: product.tolerancePct ?? company.defaultTolerancePct,
      },
      weighings: weighings.map((weighing) => ({
        grossKg: 420,
        crateWeightKg: size.crateWeightKg,
        confirmedAt: issuedAt,
        ...weighing,
      })),
      ...overrides,
    }),
  );

/**
 * Sets the net weight of `weighingId`, or of the first bin, to `newKg`. `kind: 'void'` voids.
 * @param {object} receipt
 * @param {object} overrides
 * @returns {object} A body for `POST /corrections`.
 */
export const buildCorrectionInput = (receipt, overrides) => {
  const weighing =
    receipt.weighings.find(({ id }) => id === overrides.weighingId) ?? receipt.weighings[0];
  return coreBuilders.buildCorrectionInput(
    { ...receipt, weighings: [weighing] },
    { reason: 'Typed the wrong digit', at: receipt.issuedAt, ...overrides },
  );
};
