import { passwordInputSchema } from '@kantari/core';
import { useDispatch } from 'react-redux';

import { AppText, FormScreen, ScreenHeader } from '../../../components';
import { changePassword } from '../../../redux/thunks/session';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import NewPasswordField from '../../auth/shared/newPasswordField';
import FormFooter from '../../shared/formFooter';
import FormTextField from '../../shared/formTextField';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { getFieldProps } from '../../shared/inputProps';

const FIELD_NAMES_BY_ERROR_CODE = { wrong_password: 'currentPassword' };

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useSchemaForm(passwordInputSchema.shape, { currentPassword: '', newPassword: '' });

  const savePassword = async (passwords) => {
    await dispatch(changePassword(passwords));
    showToast(t('menu.passwordChanged'));
    navigation.goBack();
  };
  const { submit, isSubmitting } = useFormSubmit(form, savePassword, FIELD_NAMES_BY_ERROR_CODE);

  return (
    <FormScreen
      header={<ScreenHeader title={t('menu.changePassword')} onBack={navigation.goBack} />}
      footer={
        <FormFooter needsConnection control={form.control} busy={isSubmitting} onPress={submit} />
      }
    >
      <FormTextField
        {...getFieldProps(form, 'currentPassword', 'newPassword')}
        password
        label={t('menu.currentPassword')}
        autoComplete="current-password"
      />
      <NewPasswordField control={form.control} onSubmit={submit} />
      <AppText variant="detail" color="textSecondary">
        {t('menu.changePasswordHint')}
      </AppText>
    </FormScreen>
  );
};

export default ChangePasswordScreen;
