import { randomUUID } from 'node:crypto';

import { computeWeights, formatReceiptNumber, receiptInputSchema } from '@kantari/core';
import moment from 'moment-timezone';

import { planDeliveries } from './deliveries.mjs';
import { seedPhotos } from './photos.mjs';
import { createReceiptInput } from './receiptInput.mjs';
import { createIssueTimes } from './schedule.mjs';
import { TEXTS } from './texts.mjs';

const RECEIPT_COUNT = 150;
const FOLLOW_UP_DELAY_MS = 25 * 60_000;

const describeCrateCorrection = ({ id, grossKg, crates, crateWeightKg, containerTareKg }) => {
  const tare = { crates: crates + 2, crateWeightKg, containerTareKg };
  return {
    kind: 'weighing',
    weighingId: id,
    newKg: computeWeights({ grossKg, ...tare }).netKg,
    ...tare,
  };
};

const sendFollowUp = ({ api, user }, followUp, receipt) => {
  const { correctionReason, voidReason } = TEXTS[receipt.snapshot.company.language];
  const atMs = Math.min(Date.parse(receipt.issuedAt) + FOLLOW_UP_DELAY_MS, Date.now());
  const authorFields = { byUid: user.uid, at: new Date(atMs).toISOString() };

  if (followUp === 'review') {
    return api.request('POST', `/receipts/${receipt.id}/review`, {
      revision: 1,
      reasons: ['out_of_tolerance'],
      ...authorFields,
    });
  }
  const change =
    followUp === 'void'
      ? { kind: 'void', reason: voidReason }
      : { ...describeCrateCorrection(receipt.weighings[0]), reason: correctionReason };
  return api.request('POST', '/corrections', {
    id: randomUUID(),
    receiptId: receipt.id,
    ...change,
    ...authorFields,
  });
};

/**
 * Sends a season of receipts in the order of issue, and skips those that an earlier run sent.
 * @param {Record<string, import('../api/accounts.mjs').Account>} accounts
 * @param {object} producers The result of `seedProducers`.
 * @returns {Promise<void>}
 */
export const seedReceipts = async (accounts, producers) => {
  const { company, products, receipts: storedReceipts } = await accounts.admin.api.pullAll();
  const { timeZone } = company;
  const deliveries = planDeliveries(
    createIssueTimes({ receiptCount: RECEIPT_COUNT, nowMs: Date.now(), timeZone }),
  );
  const photoChecksums = await seedPhotos(accounts.operator.api, deliveries);

  let previousReceipt = null;
  for (const delivery of deliveries) {
    const author = accounts[delivery.author];
    // The next shift sends what a disabled operator left on the phone.
    const sender = delivery.author === 'disabledOperator' ? accounts.operator : author;
    const year = moment.tz(delivery.issuedAtMs, timeZone).year();
    const number = previousReceipt?.year === year ? previousReceipt.number + 1 : 1;
    const input = receiptInputSchema.parse({
      ...createReceiptInput(delivery, { company, products, producers, photoChecksums }),
      provisionalNumber: formatReceiptNumber({ prefix: author.devicePrefix, year, number }),
      operatorUid: author.user.uid,
    });

    const receipt =
      storedReceipts.find(({ id }) => id === input.id) ??
      (await sender.api.request('POST', '/receipts', input));
    if (delivery.followUp && receipt.revision === 1)
      await sendFollowUp(sender, delivery.followUp, receipt);
    previousReceipt = receipt;
  }
};
