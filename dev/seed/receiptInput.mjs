import { computeWeights, sumKg } from '@kantari/core';
import { v5 as deriveUuid } from 'uuid';

import { createRandom } from '../../tools/reader/scene/random.mjs';
import { TEXTS } from './texts.mjs';

const WEIGHING_DURATION_MS = 90_000;
const COMPANY_PLATE = 'ΑΤΕ-4410';
const CARRIER_PLATE = 'ΕΚΒ-7328';

const createReading = (kind, grossKg, photoChecksums) => {
  const accepted = {
    photoChecksum: photoChecksums.get(grossKg),
    readKg: grossKg,
    readConfidence: 0.98,
    readState: 'read',
    isReadingReplaced: false,
  };
  const typed = { ...accepted, readKg: null, readConfidence: null, readState: 'manual' };
  return {
    accepted,
    replaced: { ...typed, readKg: grossKg + 60, readConfidence: 0.64, isReadingReplaced: true },
    refused: { ...typed, photoChecksum: photoChecksums.get(null), readConfidence: 0 },
    noPhoto: { ...typed, photoChecksum: null },
  }[kind];
};

// Producers announce round weights. The step is at most 2% of the load, which keeps its band.
const computeExpectedKg = (weighings, deviationPct) => {
  const netKg = sumKg(weighings.map((weighing) => computeWeights(weighing).netKg));
  const stepKg = netKg < 500 ? 1 : 10;
  return Math.round(netKg / (1 + deviationPct / 100) / stepKg) * stepKg;
};

/**
 * Builds what a phone would send for a delivery, apart from its number and author.
 * @param {import('./deliveries.mjs').Delivery} delivery
 * @param {{company: object, products: object[], producers: object, photoChecksums: Map}} context
 * @returns {Omit<import('@kantari/core').ReceiptInput, 'provisionalNumber' | 'operatorUid'>}
 */
export const createReceiptInput = (delivery, { company, products, producers, photoChecksums }) => {
  const { index, issuedAtMs, bins, deviationPct, reading = 'accepted' } = delivery;
  const random = createRandom(`receipt ${index}`);
  const id = deriveUuid(`receipt ${index}`, company.id);
  const producer = producers[delivery.producerKind] ?? random.pick(producers.regular);
  const product = products[delivery.catalogueIndex];
  const size = random.chance(0.3) ? product.sizes[0] : random.pick(product.sizes);
  const transporter = random.pick(['producer', 'producer', 'producer', 'buyer', 'third']);
  const startedAtMs = issuedAtMs - (bins.length + 1) * WEIGHING_DURATION_MS;
  const weighings = bins.map((bin, binIndex) => ({
    id: deriveUuid(`weighing ${binIndex}`, id),
    ...bin,
    crateWeightKg: size.crateWeightKg,
    ...createReading(binIndex === 0 ? reading : 'accepted', bin.grossKg, photoChecksums),
    confirmedAt: new Date(startedAtMs + (binIndex + 1) * WEIGHING_DURATION_MS).toISOString(),
  }));

  return {
    id,
    producerId: producer.id,
    productId: product.id,
    sizeId: size.id,
    transporter,
    transportPlate: { producer: producer.plate, buyer: COMPANY_PLATE, third: CARRIER_PLATE }[
      transporter
    ],
    expectedKg: deviationPct === null ? null : computeExpectedKg(weighings, deviationPct),
    note: TEXTS[company.language][delivery.noteKey] ?? null,
    createdAt: new Date(startedAtMs).toISOString(),
    issuedAt: new Date(issuedAtMs).toISOString(),
    snapshot: {
      company,
      producer,
      product,
      size,
      tolerancePct: product.tolerancePct ?? company.defaultTolerancePct,
    },
    weighings,
  };
};
