import { correctionInputSchema } from '@kantari/core';

import { createOutboxItem } from './outbox';

/** @import { Receipt } from '@kantari/core' */
/** @import { OutboxItem } from './outbox' */

// The payload equals the original, so the server takes a second phone's copy for a replay.
const toOutboxItem = ({ id, producerId }, correction) =>
  createOutboxItem({
    kind: 'correction',
    recordId: id,
    producerId,
    payload: correctionInputSchema.parse({ ...correction, ...correction.newValues }),
    authorName: correction.byName,
  });

/**
 * Finds the corrections that the server had confirmed, and lost when a backup was restored. One
 * whose bin has been corrected since is left out, because it would replace the newer weight.
 * @param {Receipt | null} storedReceipt
 * @param {Receipt} serverReceipt
 * @param {OutboxItem[]} queuedItems Of that receipt.
 * @returns {OutboxItem[]} The items that send them again.
 */
export const createLostCorrectionItems = (storedReceipt, serverReceipt, queuedItems) => {
  if (!storedReceipt) return [];
  const currentCorrections = [
    ...serverReceipt.corrections,
    ...queuedItems.filter(({ kind }) => kind === 'correction').map(({ payload }) => payload),
  ];
  const currentIds = currentCorrections.map(({ id }) => id);
  const storedIds = storedReceipt.corrections.map(({ id }) => id);
  const recorrectedWeighingIds = currentCorrections
    .filter(({ id, kind }) => kind === 'weighing' && !storedIds.includes(id))
    .map(({ weighingId }) => weighingId);

  return storedReceipt.corrections
    .filter(({ id }) => !currentIds.includes(id))
    .filter(({ weighingId }) => !recorrectedWeighingIds.includes(weighingId))
    .map((correction) => toOutboxItem(serverReceipt, correction));
};
