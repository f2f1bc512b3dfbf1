import { invitationInputSchema } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { inviteUser, loadUsers } from '../../../redux/thunks/admin';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';

/**
 * @param {import('@kantari/core').User | undefined} user The user to invite again, if any.
 * @returns {{form: import('react-hook-form').UseFormReturn, submit: () => Promise<void>, isSubmitting: boolean}}
 */
export const useInvitationForm = (user) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { displayName = '', email = '', role = 'operator' } = user ?? {};
  const form = useSchemaForm(invitationInputSchema.shape, { displayName, email, role });

  const hasAccount = async (input) =>
    (await dispatch(loadUsers())).some((existingUser) => existingUser.email === input.email);

  const sendInvitation = async (input) => {
    // Inviting an existing account resets its password and role, which must not happen by accident.
    if (!user && (await hasAccount(input))) {
      form.setError('email', { message: t('admin.invitation.userExists') }, { shouldFocus: true });
      return;
    }
    await dispatch(inviteUser(input));
    showToast(t('admin.invitation.sent', { email: input.email }));
    navigation.goBack();
  };

  return { form, ...useFormSubmit(form, sendInvitation, { email_taken: 'email' }) };
};
