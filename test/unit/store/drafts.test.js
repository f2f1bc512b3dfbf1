import { selectDraftDetails } from '../../../src/redux/selectors/drafts';
import { reissueAsCopy, updateDraft } from '../../../src/redux/thunks/drafts';
import {
  confirmEntry,
  editWeighing,
  removeWeighing,
  undoChange,
} from '../../../src/redux/thunks/weighings';
import { setUpPhone } from './setUpPhone';

describe("a change of a draft's crate weight", () => {
  const copyReceiptWithTwoCrateWeights = async () => {
    const { api, producer, store } = await setUpPhone();
    const weighings = [2, 3].map((crateWeightKg) => ({ grossKg: 520, crates: 10, crateWeightKg }));
    const draft = await store.dispatch(reissueAsCopy(api.addReceipt({ producer, weighings })));
    return { store, draftId: draft.id, weighingId: draft.weighings[1].id };
  };

  it('applies to a bin that is being edited', async () => {
    const { draftId, store, weighingId } = await copyReceiptWithTwoCrateWeights();
    await store.dispatch(editWeighing(draftId, weighingId));

    await store.dispatch(updateDraft(draftId, { crateWeightKg: 1 }));
    await store.dispatch(confirmEntry(draftId, { grossKg: 520, crates: 10 }));

    expect(selectDraftDetails(store.getState(), draftId).totals.netKg).toBe(1020);
  });

  it('applies to a removed bin that Undo restores', async () => {
    const { draftId, store, weighingId } = await copyReceiptWithTwoCrateWeights();
    await store.dispatch(removeWeighing(draftId, weighingId));

    await store.dispatch(updateDraft(draftId, { crateWeightKg: 1 }));
    await store.dispatch(undoChange(draftId));

    expect(selectDraftDetails(store.getState(), draftId).totals.netKg).toBe(1020);
  });
});
