import { formatDecimalInput, productInputSchema, sizeSchema } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { v4 as uuidv4 } from 'uuid';

import { saveProduct } from '../../../redux/thunks/admin';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { createSchemaResolver } from '../../shared/hooks/useSchemaForm';

const createBlankProduct = (sizeLabel) => ({
  id: uuidv4(),
  name: '',
  tolerancePct: null,
  accountingCode: null,
  active: true,
  sizes: [{ id: uuidv4(), label: sizeLabel, crateWeightKg: null }],
});

const toInputs = ({ name, tolerancePct, accountingCode, active, sizes }, language) => ({
  name,
  tolerancePct: formatDecimalInput(tolerancePct, language),
  accountingCode: accountingCode ?? '',
  active,
  sizes: sizes.map((size) => ({
    ...size,
    crateWeightKg: formatDecimalInput(size.crateWeightKg, language),
  })),
});

const hasErrors = ({ errors }) => Object.keys(errors).length > 0;

const createProductResolver =
  (translation) =>
  ({ sizes, ...inputs }) => {
    const { values, errors } = createSchemaResolver(productInputSchema.shape, translation)(inputs);
    const sizeResults = sizes.map(createSchemaResolver(sizeSchema.shape, translation));
    return {
      values: { ...values, sizes: sizeResults.map((result) => result.values) },
      errors: sizeResults.some(hasErrors)
        ? { ...errors, sizes: sizeResults.map((result) => result.errors) }
        : errors,
    };
  };

/**
 * @param {import('@kantari/core').Product | undefined} product Undefined for a new product.
 * @returns {{form: import('react-hook-form').UseFormReturn, submit: () => Promise<void>, isSubmitting: boolean}}
 */
export const useProductForm = (product) => {
  const translation = useTranslation();
  const { t, language } = translation;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  // The id is fixed here, so saving again after a lost response creates no second product.
  const [initialProduct] = useState(
    () => product ?? createBlankProduct(t('admin.product.ungraded')),
  );
  const form = useForm({
    defaultValues: toInputs(initialProduct, language),
    resolver: createProductResolver(translation),
  });

  const submitProduct = async (input) => {
    await dispatch(saveProduct(initialProduct.id, input));
    showToast(t('admin.product.saved'));
    navigation.goBack();
  };

  return { form, ...useFormSubmit(form, submitProduct) };
};
