import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { deleteDraft, startDraft, updateDraft } from '../../../redux/thunks/drafts';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { useBackInterceptor } from '../useBackInterceptor';
import { useDraftDetails } from '../useDraftDetails';

export const STEPS = ['producer', 'product', 'transport'];

/**
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {object} The current step, the draft once a producer is picked, and the handlers.
 */
export const useNewReceipt = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const withErrorToast = useErrorToast();
  const [draftId, setDraftId] = useState(route.params?.draftId);
  const details = useDraftDetails(draftId);
  const [step, setStep] = useState(details?.draft.step ?? 'producer');

  const openProducerDraft = withErrorToast(async (producerId) => {
    if (producerId !== details?.producer.id) {
      setDraftId((await dispatch(startDraft(producerId))).id);
      if (draftId) await dispatch(deleteDraft(draftId));
    }
    setStep('product');
  });

  // A tap on a second row before the first draft is stored would leave that draft behind.
  const selectionRef = useRef(null);
  const handleProducerSelect = async (producerId) => {
    selectionRef.current ??= openProducerDraft(producerId);
    await selectionRef.current;
    selectionRef.current = null;
  };

  const submitProduct = withErrorToast(async (values) => {
    await dispatch(updateDraft(draftId, { ...values, step: 'transport' }));
    setStep('transport');
  });

  const submitTransport = withErrorToast(async (values) => {
    await dispatch(updateDraft(draftId, { ...values, step: 'weighing' }));
    navigation.replace('Weighing', { draftId });
  });

  const goBack = withErrorToast(async () => {
    if (step !== 'producer') {
      setStep(STEPS[STEPS.indexOf(step) - 1]);
      return;
    }
    navigation.popToTop();
    // The operator has backed out of every step, and the draft has no bins.
    if (draftId) await dispatch(deleteDraft(draftId));
  });
  useBackInterceptor(goBack);

  const saveChanges = withErrorToast((changes) => dispatch(updateDraft(draftId, changes)));

  return {
    step,
    details,
    handleProducerSelect,
    submitProduct,
    submitTransport,
    saveChanges,
    goBack,
  };
};
