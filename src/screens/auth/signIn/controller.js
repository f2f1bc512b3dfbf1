import { loginInputSchema } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { signIn } from '../../../redux/thunks/session';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';

/** @returns {{form: import('react-hook-form').UseFormReturn, submit: () => Promise<void>, isSubmitting: boolean}} */
export const useSignInForm = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useSchemaForm(loginInputSchema.shape, { email: '', password: '' });

  const submitCredentials = async ({ email, password }) => {
    try {
      await dispatch(signIn({ email, password }));
    } catch (error) {
      if (error.code !== 'password_required') throw error;
      navigation.navigate('ChoosePassword', { email, code: password });
    }
  };

  return { form, ...useFormSubmit(form, submitCredentials) };
};
