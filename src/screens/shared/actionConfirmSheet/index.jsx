import { useState } from 'react';

import { ConfirmSheet, Notice } from '../../../components';
import { useTranslation } from '../../../translations';
import { getErrorMessage } from '../../../utils/errorMessages';

/**
 * A ConfirmSheet that closes when its action succeeds, and stays open with the cause when it fails.
 * Other props go to the ConfirmSheet.
 * @param {{onConfirm: () => Promise<unknown>, onClose: () => void, children?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
const ActionConfirmSheet = ({ onConfirm, onClose, children, ...sheetProps }) => {
  const { t } = useTranslation();
  const [error, setError] = useState(null);

  const closeSheet = () => {
    setError(null);
    onClose();
  };

  return (
    <ConfirmSheet
      onConfirm={() => onConfirm().then(closeSheet, setError)}
      onClose={closeSheet}
      {...sheetProps}
    >
      {children}
      {error ? <Notice tone="danger" message={getErrorMessage(t, error)} /> : null}
    </ConfirmSheet>
  );
};

export default ActionConfirmSheet;
