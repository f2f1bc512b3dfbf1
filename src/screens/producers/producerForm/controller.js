import { producerFieldsSchema } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { addProducer, restoreProducer, updateProducer } from '../../../redux/thunks/producers';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';

const toInputs = (producer) =>
  Object.fromEntries(
    Object.keys(producerFieldsSchema.shape).map((name) => [name, producer?.[name] ?? '']),
  );

const pickChangedFields = (fields, producer) =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== producer[name]));

/**
 * @param {import('@kantari/core').Producer | undefined} producer Undefined for a new producer.
 * @param {string | undefined} returnTo The route that waits for a new producer.
 * @returns {{form: import('react-hook-form').UseFormReturn, submit: () => Promise<void>, isSubmitting: boolean, openVatOwner: (owner: import('@kantari/core').Producer) => Promise<void>}}
 */
export const useProducerForm = (producer, returnTo) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const withErrorToast = useErrorToast();
  // Changes are measured against what the form showed, so an edit that a sync brings is not undone.
  const [initialProducer] = useState(producer);
  const form = useSchemaForm(producerFieldsSchema.shape, toInputs(initialProducer));

  const returnProducer = (addedProducerId) =>
    navigation.popTo(returnTo, { addedProducerId }, { merge: true });

  const saveProducer = async (fields) => {
    if (producer) {
      await dispatch(updateProducer(producer.id, pickChangedFields(fields, initialProducer)));
      navigation.goBack();
    } else {
      const producerId = await dispatch(addProducer(fields));
      if (returnTo) returnProducer(producerId);
      else navigation.goBack();
    }
    showToast(t('producers.saved'));
  };

  const openVatOwner = withErrorToast(async ({ id, archived }) => {
    if (!returnTo) {
      navigation.push('ProducerForm', { producerId: id });
      return;
    }
    if (archived) await dispatch(restoreProducer(id));
    returnProducer(id);
  });

  return { form, openVatOwner, ...useFormSubmit(form, saveProducer, { vat_taken: 'vat' }) };
};
