import {
  computeWeights,
  getDeviation,
  getDocumentType,
  getWeighingErrorCode,
  isGrossOutlier,
  sumWeighings,
} from '@kantari/core';
import { createSelector } from '@reduxjs/toolkit';

import { getTareWeights } from '../draftModel';
import { selectProducerLookup } from './producers';
import { selectProductsById } from './products';
import { selectCompany } from './session';

/** @import { Deviation, Producer, Product } from '@kantari/core' */
/** @import { Draft, DraftWeighing, Entry } from '../draftModel' */
/** @import { RootState } from '../rootReducer' */

/**
 * A draft with everything that is derived from it.
 * @typedef {object} DraftDetails
 * @property {Draft} draft
 * @property {Producer} producer
 * @property {Product | null} product
 * @property {Product['sizes'][number] | null} size
 * @property {(DraftWeighing & {seq: number, tareKg: number, netKg: number, errorCode: string | null, isOutlier: boolean})[]} weighings
 *   With both tare weights resolved. A change of tare can give a confirmed bin an `errorCode`.
 * @property {{grossKg: number, tareKg: number, netKg: number, crates: number}} totals
 * @property {number} tolerancePct
 * @property {Deviation | null} deviation
 * @property {string} docType
 */

const describeWeighings = (draft) =>
  draft.weighings.map((draftWeighing, index) => {
    const weighing = { ...draftWeighing, ...getTareWeights(draft, draftWeighing) };
    const otherWeighings = draft.weighings.filter((other) => other !== draftWeighing);
    return {
      ...weighing,
      ...computeWeights(weighing),
      seq: index + 1,
      errorCode: getWeighingErrorCode(weighing),
      isOutlier: isGrossOutlier(weighing.grossKg, otherWeighings),
    };
  });

const describeDraft = (draft, findProducer, productsById, company) => {
  const producer = findProducer(draft.producerId);
  const product = productsById[draft.productId] ?? null;
  const weighings = describeWeighings(draft);
  const totals = sumWeighings(weighings);
  const tolerancePct = product?.tolerancePct ?? company.defaultTolerancePct;
  return {
    draft,
    producer,
    product,
    size: product?.sizes.find(({ id }) => id === draft.sizeId) ?? null,
    weighings,
    totals,
    tolerancePct,
    deviation: getDeviation({ expectedKg: draft.expectedKg, actualKg: totals.netKg, tolerancePct }),
    docType: getDocumentType({ vatStatus: producer.vatStatus, transporter: draft.transporter }),
  };
};

const CONTEXT_SELECTORS = [selectProducerLookup, selectProductsById, selectCompany];

/**
 * Null once the draft is issued or deleted.
 * @type {(state: RootState, draftId: string) => DraftDetails | null}
 */
export const selectDraftDetails = createSelector(
  [(state, draftId) => state.drafts[draftId], ...CONTEXT_SELECTORS],
  (draft, ...context) => (draft ? describeDraft(draft, ...context) : null),
);

/**
 * Oldest first.
 * @type {(state: RootState) => DraftDetails[]}
 */
export const selectOpenDrafts = createSelector(
  [(state) => state.drafts, ...CONTEXT_SELECTORS],
  (drafts, ...context) =>
    Object.values(drafts)
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
      .map((draft) => describeDraft(draft, ...context)),
);

/** @type {(state: RootState, entry: Entry) => 'no_photo' | 'reading' | 'pending' | 'failed' | 'read'} */
export const selectReadStatus = (state, { photoChecksum, readKg, readConfidence }) => {
  if (photoChecksum === null) return 'no_photo';
  if (readConfidence !== null) return readKg === null ? 'failed' : 'read';
  return state.connection.readingChecksums[photoChecksum] ? 'reading' : 'pending';
};
