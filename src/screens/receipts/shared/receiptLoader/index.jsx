import { useNavigation } from '@react-navigation/native';

import { EmptyState, ErrorState, LoadingState, Screen, ScreenHeader } from '../../../../components';
import { useTranslation } from '../../../../translations';
import { useReceipt } from '../../../shared/hooks/useReceipt';

/**
 * Renders a screen once its receipt has loaded, and the loading and error states until then.
 * @param {object} props
 * @param {string} props.receiptId
 * @param {string} props.title The header of those states.
 * @param {(receipt: import('@kantari/core').Receipt) => import('react').ReactNode} props.children
 * @returns {import('react').ReactNode}
 */
const ReceiptLoader = ({ receiptId, title, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value: receipt, error, isLoading, reload } = useReceipt(receiptId);

  if (receipt?.id === receiptId) return children(receipt);
  return (
    <Screen bottomInset>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      {isLoading && <LoadingState />}
      {error ? <ErrorState message={t('errors.storage_read_failed')} onRetry={reload} /> : null}
      {!isLoading && !error && <EmptyState illustration="search" message={t('receipt.notFound')} />}
    </Screen>
  );
};

export default ReceiptLoader;
