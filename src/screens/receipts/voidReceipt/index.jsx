import { useTranslation } from '../../../translations';
import ReceiptLoader from '../shared/receiptLoader';
import ReissueOffer from './ReissueOffer';
import VoidForm from './VoidForm';

/**
 * Voids a receipt, then offers to reissue it as a copy. Param: `receiptId`.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const VoidReceiptScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <ReceiptLoader receiptId={route.params.receiptId} title={t('receipt.actions.void')}>
      {(receipt) =>
        receipt.isVoid ? <ReissueOffer receipt={receipt} /> : <VoidForm receipt={receipt} />
      }
    </ReceiptLoader>
  );
};

export default VoidReceiptScreen;
