import { useTranslation } from '../../../translations';
import EmptyState from '../emptyState';

/**
 * Says what failed and offers Retry.
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {() => unknown} [props.onRetry]
 * @returns {import('react').ReactNode}
 */
const ErrorState = ({ title, message, onRetry }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="error"
      title={title ?? t('common.errorTitle')}
      message={message}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
};

export default ErrorState;
