import { LIMITS } from '@kantari/core';

import { useTranslation } from '../../../../translations';
import FormTextField from '../../../shared/formTextField';

/**
 * @param {{control: import('react-hook-form').Control, onSubmit: () => void, autoFocus?: boolean}} props
 * @returns {import('react').ReactNode}
 */
const NewPasswordField = ({ onSubmit, ...fieldProps }) => {
  const { t } = useTranslation();

  return (
    <FormTextField
      password
      name="newPassword"
      label={t('auth.newPassword')}
      hint={t('auth.newPasswordHint', { count: LIMITS.minPasswordLength })}
      autoComplete="new-password"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      {...fieldProps}
    />
  );
};

export default NewPasswordField;
