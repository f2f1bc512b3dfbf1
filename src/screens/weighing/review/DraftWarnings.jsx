import { hasConflictingLateReading } from '@kantari/core';

import { Notice } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';

/**
 * @param {{details: import('../../../redux/selectors/drafts').DraftDetails, onChooseSize: () => void}} props
 * @returns {import('react').ReactNode} What the operator should check before issuing.
 */
const DraftWarnings = ({ details: { size, weighings }, onChooseSize }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();

  const renderBinNotice = (tone, messageKey, weighing) =>
    weighing && (
      <Notice
        tone={tone}
        message={t(messageKey, { number: weighing.seq, weight: formatKg(weighing.grossKg) })}
      />
    );

  return (
    <>
      {renderBinNotice(
        'danger',
        'weighing.invalidBin',
        weighings.find(({ errorCode }) => errorCode),
      )}
      {renderBinNotice(
        'warning',
        'weighing.outlierBin',
        weighings.find(({ isOutlier }) => isOutlier),
      )}
      {renderBinNotice(
        'warning',
        'weighing.conflictingBin',
        weighings.find(hasConflictingLateReading),
      )}
      {!size && (
        <Notice
          tone="warning"
          message={t('weighing.sizeRemoved')}
          actionLabel={t('weighing.chooseSize')}
          onAction={onChooseSize}
        />
      )}
    </>
  );
};

export default DraftWarnings;
