import { activationInputSchema } from '@kantari/core';
import { useDispatch } from 'react-redux';

import { AppText, FormScreen, ScreenHeader } from '../../../components';
import { activateAccount } from '../../../redux/thunks/session';
import { useTranslation } from '../../../translations';
import FormFooter from '../../shared/formFooter';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import NewPasswordField from '../shared/newPasswordField';

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const ChoosePasswordScreen = ({ navigation, route }) => {
  const { email, code } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useSchemaForm(activationInputSchema.shape, { newPassword: '' });
  const { submit, isSubmitting } = useFormSubmit(form, ({ newPassword }) =>
    dispatch(activateAccount({ email, code, newPassword })),
  );

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t('auth.choosePassword.title')}
          subtitle={email}
          onBack={navigation.goBack}
        />
      }
      footer={
        <FormFooter
          needsConnection
          control={form.control}
          label={t('auth.choosePassword.submit')}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppText color="textSecondary">{t('auth.choosePassword.message')}</AppText>
      <NewPasswordField autoFocus control={form.control} onSubmit={submit} />
    </FormScreen>
  );
};

export default ChoosePasswordScreen;
