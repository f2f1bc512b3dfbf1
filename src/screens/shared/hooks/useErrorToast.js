import { useCallback } from 'react';

import { useTranslation } from '../../../translations';
import { getErrorMessage } from '../../../utils/errorMessages';
import { showToast } from '../../../utils/toast';

/**
 * Returns a wrapper for event handlers. A failure ends the handler, so no success step runs after
 * it, and is shown as a toast.
 * @returns {(handler: (...args: unknown[]) => Promise<unknown>) => (...args: unknown[]) => Promise<void>}
 */
export const useErrorToast = () => {
  const { t } = useTranslation();

  return useCallback(
    (handler) =>
      async (...args) => {
        try {
          await handler(...args);
        } catch (error) {
          showToast(getErrorMessage(t, error), 'error');
        }
      },
    [t],
  );
};
