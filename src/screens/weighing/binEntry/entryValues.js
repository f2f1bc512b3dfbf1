import { computeWeights, getWeighingErrorCode, isGrossOutlier, LIMITS } from '@kantari/core';

import { getTareWeights } from '../../../redux/draftModel';

/**
 * @typedef {object} EntryValues
 * @property {string} grossText The typed text, or else the reading.
 * @property {string} cratesText
 * @property {boolean} isTyped
 * @property {number} grossKg
 * @property {number} crates
 * @property {number} crateWeightKg
 * @property {number} containerTareKg
 * @property {number} tareKg
 * @property {number} netKg
 * @property {boolean} isOutlier
 * @property {{fieldName: 'grossText' | 'cratesText', messageKey: string} | null} error
 */

const findError = (grossText, cratesText, weighing) => {
  if (grossText === '') return { fieldName: 'grossText', messageKey: 'weighing.typeWeight' };
  if (cratesText === '') return { fieldName: 'cratesText', messageKey: 'weighing.typeCrates' };
  if (weighing.crates > LIMITS.maxCrateCount)
    return { fieldName: 'cratesText', messageKey: 'weighing.tooManyCrates' };
  const errorCode = getWeighingErrorCode(weighing);
  return errorCode && { fieldName: 'grossText', messageKey: `validation.${errorCode}` };
};

/**
 * @param {import('../../../redux/draftModel').Draft} draft With an open entry.
 * @param {{grossText: string | null, cratesText: string}} texts
 * @returns {EntryValues}
 */
export const getEntryValues = (draft, texts) => {
  const { entry } = draft;
  const { cratesText } = texts;
  const grossText = texts.grossText ?? String(entry.readKg ?? '');
  const weighing = {
    grossKg: Number(grossText),
    crates: Number(cratesText),
    ...getTareWeights(draft, entry),
  };
  return {
    ...weighing,
    ...computeWeights(weighing),
    grossText,
    cratesText,
    isTyped: texts.grossText !== null,
    isOutlier: isGrossOutlier(
      weighing.grossKg,
      draft.weighings.filter(({ id }) => id !== entry.id),
    ),
    error: findError(grossText, cratesText, weighing),
  };
};
