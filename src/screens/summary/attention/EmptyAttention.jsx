import { SETUP_STEPS } from '@kantari/core';
import { useSelector } from 'react-redux';

import { AllClear, EmptyState, Notice } from '../../../components';
import { selectPendingCount } from '../../../redux/selectors/outbox';
import { selectHasNothingToCheck } from '../../../redux/selectors/receipts';
import { selectCompany, selectHasPermission } from '../../../redux/selectors/session';
import { useTranslation } from '../../../translations';

const selectHasSetupChecklist = (state) =>
  selectHasPermission(state, 'administer') &&
  selectCompany(state).completedSetupSteps.length < SETUP_STEPS.length;

/**
 * Stands in for an empty list: the green badge, unless the outbox still holds something.
 * @param {{onShowOutbox: () => void}} props
 * @returns {import('react').ReactNode}
 */
const EmptyAttention = ({ onShowOutbox }) => {
  const { t } = useTranslation();
  const hasNothingToCheck = useSelector(selectHasNothingToCheck);
  const pendingCount = useSelector(selectPendingCount);
  const hasSetupChecklist = useSelector(selectHasSetupChecklist);

  // Under the checklist, the large badge would lie behind the floating button.
  if (hasNothingToCheck && hasSetupChecklist) {
    return (
      <Notice
        tone="success"
        icon="check-circle"
        title={t('summary.nothingToCheck')}
        className="mx-5"
      />
    );
  }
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
