import { emailSchema } from '@kantari/core';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { AppText, BottomSheet, Button } from '../../../components';
import { updateProducer } from '../../../redux/thunks/producers';
import { useTranslation } from '../../../translations';
import FormError from '../../shared/formError';
import FormTextField from '../../shared/formTextField';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { EMAIL_INPUT_PROPS } from '../../shared/inputProps';

const FIELD_SCHEMAS = { email: emailSchema };

/**
 * Adds or changes the producer's email, so that the receipt can be sent to it.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.producerId
 * @param {string | null} props.email
 * @param {(email: string) => Promise<void>} props.onSaved
 * @param {() => void} props.onClose
 * @returns {import('react').ReactNode}
 */
const EmailSheet = ({ visible, producerId, email, onSaved, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useSchemaForm(FIELD_SCHEMAS, { email: email ?? '' });
  const { control, reset } = form;

  useEffect(() => reset({ email: email ?? '' }), [email, reset]);

  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    if (values.email !== email) await dispatch(updateProducer(producerId, values));
    await onSaved(values.email);
    onClose();
  });

  return (
    <BottomSheet
      visible={visible}
      title={t('receipt.email.title')}
      onClose={onClose}
      footer={<Button label={t('receipt.email.submit')} busy={isSubmitting} onPress={submit} />}
    >
      <AppText color="textSecondary">{t('receipt.email.message')}</AppText>
      <FormTextField
        control={control}
        name="email"
        label={t('receipt.email.label')}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submit}
        {...EMAIL_INPUT_PROPS}
      />
      <FormError control={control} />
    </BottomSheet>
  );
};

export default EmailSheet;
