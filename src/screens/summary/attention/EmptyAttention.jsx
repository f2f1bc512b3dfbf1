import { useSelector } from 'react-redux';

import { AllClear, EmptyState } from '../../../components';
import { selectPendingCount } from '../../../redux/selectors/outbox';
import { selectHasNothingToCheck } from '../../../redux/selectors/receipts';
import { useTranslation } from '../../../translations';

/**
 * Stands in for an empty list: the green badge, unless the outbox still holds something.
 * @param {{onShowOutbox: () => void}} props
 * @returns {import('react').ReactNode}
 */
const EmptyAttention = ({ onShowOutbox }) => {
  const { t } = useTranslation();
  const hasNothingToCheck = useSelector(selectHasNothingToCheck);
  const pendingCount = useSelector(selectPendingCount);

  if (hasNothingToCheck) {
    return <AllClear title={t('summary.nothingToCheck')} message={t('summary.allClearMessage')} />;
  }
  return (
    <EmptyState
      illustration="document"
      title={t('summary.onlyOutboxTitle', { count: pendingCount })}
      message={t('summary.onlyOutboxMessage')}
      actionLabel={t('summary.showOutbox')}
      onAction={onShowOutbox}
    />
  );
};

export default EmptyAttention;
