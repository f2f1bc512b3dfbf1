import { v5 as uuidv5 } from 'uuid';

import { AppError } from '../../utils/AppError';
import { copyReceiptToDraft, createDraft } from '../draftModel';
import { selectProducer } from '../selectors/producers';
import { findLatestRow, selectDays, selectReceiptRow } from '../selectors/receipts';
import { draftCreated, draftDeleted, draftUpdated } from '../slices/drafts';
import { listPhotoChecksums, releasePhotos } from './photos';
import { loadReceipt } from './records';

/** @import { Draft } from '../draftModel' */
/** @import { Thunk } from '../store' */

/**
 * Commits an action of the drafts slice, then deletes the photos that it dropped.
 * @param {{type: string, payload: {draftId: string}}} action
 * @returns {Thunk}
 */
export const commitDraftAction =
  (action) =>
  async (dispatch, getState, { commit }) => {
    const listChecksums = ({ drafts }) => {
      const draft = drafts[action.payload.draftId];
      return draft ? listPhotoChecksums(draft) : [];
    };
    const previousChecksums = listChecksums(getState());
    await commit(action);
    const checksums = new Set(listChecksums(getState()));
    const droppedChecksums = previousChecksums.filter((checksum) => !checksums.has(checksum));
    if (droppedChecksums.length > 0) await dispatch(releasePhotos(droppedChecksums));
  };

const saveNewDraft =
  (draft) =>
  async (dispatch, getState, { commit }) => {
    // An interrupted pull can leave a receipt whose producer or product is on the next page.
    const hasProduct = draft.productId === null || draft.productId in getState().products;
    if (!hasProduct || !selectProducer(getState(), draft.producerId)) {
      throw new AppError(
        'sync_incomplete',
        `producerId=${draft.producerId} or productId=${draft.productId} is not stored`,
      );
    }
    await commit(draftCreated(draft));
    return draft;
  };

// The crate weight comes from the catalogue, so that an admin's change applies to the next delivery.
const getProductPrefill = (state, { productId, sizeId }) => {
  const product = state.products[productId];
  if (!product?.active) return {};
  const size = product.sizes.find(({ id }) => id === sizeId) ?? product.sizes[0];
  return { productId, sizeId: size.id, crateWeightKg: size.crateWeightKg };
};

const getTransportPrefill = ({ transporter, transportPlate }) => ({ transporter, transportPlate });

/**
 * Opens a draft, prefilled from the producer's last delivery.
 * @param {string} producerId
 * @returns {Thunk<Draft>}
 */
export const startDraft =
  (producerId) =>
  async (dispatch, getState, { getTimestamp }) => {
    const producer = selectProducer(getState(), producerId);
    const lastRow = findLatestRow(
      selectDays(getState()),
      (row) => row.producerId === producer.id && !row.isVoid,
    );
    const lastReceipt = lastRow && (await dispatch(loadReceipt(lastRow.id)));
    const prefill = lastReceipt && {
      ...getProductPrefill(getState(), lastReceipt),
      ...getTransportPrefill(lastReceipt),
      prefilledFromDay: lastReceipt.issuedOn,
    };
    const fields = {
      createdAt: getTimestamp(),
      producerId: producer.id,
      transportPlate: producer.plate,
    };
    return dispatch(saveNewDraft(createDraft({ ...fields, ...prefill })));
  };

/**
 * Opens a draft for another product on the same vehicle.
 * @param {import('@kantari/core').Receipt} receipt
 * @returns {Thunk<Draft>}
 */
export const startDraftForAnotherProduct =
  (receipt) =>
  (dispatch, getState, { getTimestamp }) => {
    const fields = { createdAt: getTimestamp(), producerId: receipt.producerId };
    return dispatch(saveNewDraft(createDraft({ ...fields, ...getTransportPrefill(receipt) })));
  };

/**
 * Opens a draft with the bins and photos of a void receipt. Rejects with the code
 * `already_reissued` once that draft has been issued.
 * @param {import('@kantari/core').Receipt} receipt
 * @returns {Thunk<Draft>}
 */
export const reissueAsCopy =
  (receipt) =>
  async (dispatch, getState, { getTimestamp }) => {
    // Every phone derives the same id, so the server accepts only one copy of a delivery.
    const id = uuidv5('copy', receipt.id);
    if (selectReceiptRow(getState(), id)) {
      throw new AppError('already_reissued', `Receipt id=${receipt.id} was reissued as id=${id}`);
    }
    const draft = getState().drafts[id] ?? { ...copyReceiptToDraft(receipt, getTimestamp()), id };
    return dispatch(saveNewDraft(draft));
  };

/**
 * @param {string} draftId
 * @param {Partial<Draft>} changes Validated values.
 * @returns {Thunk}
 */
export const updateDraft = (draftId, changes) =>
  commitDraftAction(draftUpdated({ draftId, changes }));

/**
 * @param {string} draftId
 * @returns {Thunk}
 */
export const deleteDraft = (draftId) => commitDraftAction(draftDeleted({ draftId }));
