import { useSelector } from 'react-redux';

import { AllClear, EmptyState, Notice, SuccessBanner } from '../../../components';
import { selectPendingCount } from '../../../redux/selectors/outbox';
import { selectHasNothingToCheck } from '../../../redux/selectors/receipts';
import { useTranslation } from '../../../translations';

/**
 * Stands in for an empty list: the green badge, unless the outbox still holds something.
 * @param {{isCondensed: boolean, onShowOutbox: () => void}} props
 * @returns {import('react').ReactNode}
 */
const EmptyAttention = ({ isCondensed, onShowOutbox }) => {
  const { t } = useTranslation();
  const hasNothingToCheck = useSelector(selectHasNothingToCheck);
  const pendingCount = useSelector(selectPendingCount);

  if (hasNothingToCheck) {
    const title = t('summary.nothingToCheck');
    return isCondensed ? (
      <SuccessBanner title={title} />
    ) : (
      <AllClear title={title} message={t('summary.allClearMessage')} />
    );
  }

  const outboxProps = {
    title: t('summary.onlyOutboxTitle', { count: pendingCount }),
    actionLabel: t('summary.showOutbox'),
    onAction: onShowOutbox,
  };
  return isCondensed ? (
    <Notice icon="cloud-upload-outline" className="mx-5 my-4" {...outboxProps} />
  ) : (
    <EmptyState illustration="document" message={t('summary.onlyOutboxMessage')} {...outboxProps} />
  );
};

export default EmptyAttention;
