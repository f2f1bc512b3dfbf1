import { useTranslation } from '../../../translations';
import { getErrorMessage } from '../../../utils/errorMessages';
import { useAsyncPress } from '../../../utils/useAsyncPress';

/**
 * Submits a valid form, one submission at a time. A failure becomes the error of the field that
 * caused it, or otherwise the root error that FormError shows.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {(values: Record<string, unknown>) => Promise<unknown>} onSubmit
 * @param {Record<string, string>} [fieldNamesByErrorCode]
 * @returns {{submit: () => Promise<void>, isSubmitting: boolean}}
 */
export const useFormSubmit = (form, onSubmit, fieldNamesByErrorCode = {}) => {
  const { t } = useTranslation();

  const submitValues = async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError(
        fieldNamesByErrorCode[error.code] ?? 'root',
        { type: error.code, message: getErrorMessage(t, error) },
        { shouldFocus: true },
      );
    }
  };

  const { handlePress, isPending } = useAsyncPress(form.handleSubmit(submitValues));
  return { submit: handlePress, isSubmitting: isPending };
};
