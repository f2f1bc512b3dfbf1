import { useStore } from 'react-redux';

import { selectDraftDetails } from '../../../redux/selectors/drafts';
import { selectProducer } from '../../../redux/selectors/producers';
import { updateDraft } from '../../../redux/thunks/drafts';
import { useFormat, useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import ProducerStep from '../steps/ProducerStep';
import ProductStep from '../steps/ProductStep';
import TransportStep from '../steps/TransportStep';
import { useDraftDetails } from '../useDraftDetails';

/**
 * Changes one step of a draft that is being weighed. Params: `draftId` and `step`.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const EditDraftScreen = ({ navigation, route }) => {
  const { draftId, step } = route.params;
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const store = useStore();
  const withErrorToast = useErrorToast();
  const details = useDraftDetails(draftId);

  const saveChanges = withErrorToast(async (changes) => {
    await store.dispatch(updateDraft(draftId, changes));
    const { netKg } = selectDraftDetails(store.getState(), draftId).totals;
    if (netKg !== details.totals.netKg) {
      const weights = { oldWeight: formatKg(details.totals.netKg), newWeight: formatKg(netKg) };
      showToast(t('weighing.totalChanged', weights), 'info');
    }
    navigation.goBack();
  });

  const changeProducer = (producerId) => {
    const { plate } = selectProducer(store.getState(), producerId);
    const { transporter, transportPlate } = details.draft;
    const isProducerPlate = transporter === 'producer' && transportPlate === details.producer.plate;
    return saveChanges({ producerId, transportPlate: isProducerPlate ? plate : transportPlate });
  };

  const headerProps = { title: t(`weighing.edit.${step}`), onBack: navigation.goBack };
  if (step === 'producer')
    return <ProducerStep headerProps={headerProps} onSelect={changeProducer} />;

  const Step = step === 'product' ? ProductStep : TransportStep;
  return (
    <Step
      details={details}
      headerProps={headerProps}
      submitLabel={t('common.save')}
      onSubmit={saveChanges}
    />
  );
};

export default EditDraftScreen;
