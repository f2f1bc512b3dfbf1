import { StepIndicator } from '../../../components';
import { useTranslation } from '../../../translations';
import ProducerStep from '../steps/ProducerStep';
import ProductStep from '../steps/ProductStep';
import TransportStep from '../steps/TransportStep';
import { STEPS, useNewReceipt } from './controller';

/**
 * The three steps before weighing. The param `draftId` continues a draft.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const NewReceiptScreen = (props) => {
  const { t } = useTranslation();
  const {
    step,
    details,
    handleProducerSelect,
    submitProduct,
    submitTransport,
    saveChanges,
    goBack,
  } = useNewReceipt(props);

  const stepNames = [t('common.producer'), t('common.product'), t('weighing.transport')];
  const headerProps = {
    title: t('weighing.newReceipt'),
    onBack: goBack,
    children: <StepIndicator steps={stepNames} currentIndex={STEPS.indexOf(step)} />,
  };
  if (step === 'producer')
    return <ProducerStep headerProps={headerProps} onSelect={handleProducerSelect} />;

  const stepProps = { details, headerProps, onValidChange: saveChanges };
  return step === 'product' ? (
    <ProductStep {...stepProps} submitLabel={t('common.next')} onSubmit={submitProduct} />
  ) : (
    <TransportStep
      {...stepProps}
      submitLabel={t('weighing.startWeighing')}
      onSubmit={submitTransport}
    />
  );
};

export default NewReceiptScreen;
