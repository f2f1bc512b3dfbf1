import { LIMITS } from '@kantari/core';

import { useTranslation } from '../../../../translations';
import FormTextField from '../../../shared/formTextField';

/**
 * The required reason of a correction or a void. Other props go to the FormTextField.
 * @param {{control: import('react-hook-form').Control}} props
 * @returns {import('react').ReactNode}
 */
const ReasonField = (props) => {
  const { t } = useTranslation();

  return (
    <FormTextField
      multiline
      name="reason"
      label={t('receipt.reason')}
      hint={t('receipt.reasonHint', { count: LIMITS.minReasonLength })}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...props}
    />
  );
};

export default ReasonField;
