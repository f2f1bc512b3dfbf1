import { useTranslation } from '../../../translations';
import ReceiptLoader from '../shared/receiptLoader';
import CorrectionForm from './CorrectionForm';
import WeighingPicker from './WeighingPicker';

const findWeighing = ({ weighings }, weighingId) =>
  weighings.length === 1 ? weighings[0] : weighings.find(({ id }) => id === weighingId);

/**
 * Corrects one bin of an issued receipt. Params: `receiptId`, and `weighingId` once a bin is chosen.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const CorrectionScreen = ({ route }) => {
  const { t } = useTranslation();
  const { receiptId, weighingId } = route.params;

  const renderStep = (receipt) => {
    const weighing = findWeighing(receipt, weighingId);
    return weighing ? (
      <CorrectionForm receipt={receipt} weighing={weighing} />
    ) : (
      <WeighingPicker receipt={receipt} />
    );
  };

  return (
    <ReceiptLoader receiptId={receiptId} title={t('receipt.correction.title')}>
      {renderStep}
    </ReceiptLoader>
  );
};

export default CorrectionScreen;
