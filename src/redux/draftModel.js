import { hasPhoto } from '@kantari/core';
import { v4 as uuidv4 } from 'uuid';

/**
 * @typedef {object} Draft
 * @property {string} id Becomes the receipt's id.
 * @property {string} createdAt
 * @property {'product' | 'transport' | 'weighing'} step Where the draft continues.
 * @property {string} producerId
 * @property {string | null} productId
 * @property {string | null} sizeId
 * @property {number | null} crateWeightKg
 * @property {number | null} containerTareKg Null or 0 without a pallet.
 * @property {'producer' | 'buyer' | 'third'} transporter
 * @property {string | null} transportPlate
 * @property {number | null} expectedKg
 * @property {string | null} note
 * @property {string | null} prefilledFromDay The day of the delivery that prefilled the draft.
 * @property {DraftWeighing[]} weighings
 * @property {Entry | null} entry
 * @property {boolean} isCapturing Whether the camera is open for this draft.
 * @property {{kind: 'edited' | 'removed', index: number, weighing: DraftWeighing} | null} undo
 */

/**
 * @typedef {object} WeighingSource
 * @property {string} id
 * @property {number | null} crateWeightKg Null follows the draft.
 * @property {number | null} containerTareKg Null follows the draft.
 * @property {string | null} photoChecksum
 * @property {number | null} readKg
 * @property {number | null} readConfidence Null until the reader has answered.
 */

/**
 * A confirmed bin.
 * @typedef {WeighingSource & {grossKg: number, crates: number, readState: 'read' | 'manual', isReadingReplaced: boolean, confirmedAt: string}} DraftWeighing
 */

/**
 * The bin that is being entered or edited. `grossText` has a decimal point and is null until the
 * operator types, so the reading shows only while there is no typed value to replace.
 * @typedef {WeighingSource & {grossText: string | null, cratesText: string}} Entry
 */

/**
 * @param {Partial<Draft> & Pick<Draft, 'producerId' | 'createdAt'>} fields
 * @returns {Draft}
 */
export const createDraft = (fields) => ({
  id: uuidv4(),
  step: 'product',
  productId: null,
  sizeId: null,
  crateWeightKg: null,
  containerTareKg: 0,
  transporter: 'producer',
  transportPlate: null,
  expectedKg: null,
  note: null,
  prefilledFromDay: null,
  weighings: [],
  entry: null,
  isCapturing: false,
  undo: null,
  ...fields,
});

/**
 * A new bin keeps the previous bin's crate count. The first bin's count is never assumed.
 * @param {Draft} draft
 * @param {string} id
 * @returns {Entry}
 */
export const createEntry = (draft, id) => ({
  id,
  grossText: null,
  cratesText: String(draft.weighings.at(-1)?.crates ?? ''),
  crateWeightKg: null,
  containerTareKg: null,
  photoChecksum: null,
  readKg: null,
  readConfidence: null,
});

/**
 * @param {DraftWeighing} weighing
 * @returns {Entry}
 */
export const toEntry = ({
  grossKg,
  crates,
  readState,
  isReadingReplaced,
  confirmedAt,
  ...source
}) => ({
  ...source,
  grossText: String(grossKg),
  cratesText: String(crates),
});

/**
 * @param {Entry} entry
 * @param {{grossKg: number, crates: number}} values What the operator saw when confirming.
 * @param {string} confirmedAt
 * @returns {DraftWeighing}
 */
export const toDraftWeighing = (
  { grossText, cratesText, ...source },
  { grossKg, crates },
  confirmedAt,
) => ({
  ...source,
  grossKg,
  crates,
  readState: source.readKg === grossKg ? 'read' : 'manual',
  isReadingReplaced: source.readKg !== null && source.readKg !== grossKg,
  confirmedAt,
});

/**
 * @param {Draft} draft
 * @param {WeighingSource} weighing
 * @returns {{crateWeightKg: number, containerTareKg: number}} The bin's own, or else the draft's.
 */
export const getTareWeights = (draft, weighing) => ({
  crateWeightKg: weighing.crateWeightKg ?? draft.crateWeightKg,
  containerTareKg: weighing.containerTareKg ?? draft.containerTareKg ?? 0,
});

// In a tie, the first bin's value wins.
const getMostFrequentTare = ({ weighings }, name) => {
  const values = weighings.map((weighing) => weighing[name]);
  const counts = values.map((value) => values.filter((other) => other === value).length);
  return values[counts.indexOf(Math.max(...counts))];
};

/**
 * @param {import('@kantari/core').Receipt} receipt
 * @param {string} createdAt
 * @returns {Draft} A draft with new ids and the receipt's details, bins and photos.
 */
export const copyReceiptToDraft = (receipt, createdAt) => {
  const crateWeightKg = getMostFrequentTare(receipt, 'crateWeightKg');
  const containerTareKg = getMostFrequentTare(receipt, 'containerTareKg');
  return createDraft({
    createdAt,
    step: 'weighing',
    producerId: receipt.producerId,
    productId: receipt.productId,
    sizeId: receipt.sizeId,
    crateWeightKg,
    containerTareKg,
    transporter: receipt.transporter,
    transportPlate: receipt.transportPlate,
    expectedKg: receipt.expectedKg,
    note: receipt.note,
    weighings: receipt.weighings.map((weighing) => ({
      id: uuidv4(),
      grossKg: weighing.grossKg,
      crates: weighing.crates,
      crateWeightKg: weighing.crateWeightKg === crateWeightKg ? null : weighing.crateWeightKg,
      containerTareKg:
        weighing.containerTareKg === containerTareKg ? null : weighing.containerTareKg,
      photoChecksum: hasPhoto(weighing) ? weighing.photoChecksum : null,
      readKg: weighing.readKg,
      readConfidence: weighing.readConfidence,
      readState: weighing.readState,
      isReadingReplaced: weighing.isReadingReplaced,
      confirmedAt: weighing.confirmedAt,
    })),
  });
};
