import { crateWeightKgSchema, formatDecimalInput, productInputSchema } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectProducts } from '../../../redux/selectors/products';
import { completeSetupSteps, saveProduct } from '../../../redux/thunks/admin';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { getCommonCrateWeight } from '../shared/crateWeights';

const mapCommonWeights = (products, mapWeight) =>
  Object.fromEntries(products.map(({ id, sizes }) => [id, mapWeight(getCommonCrateWeight(sizes))]));

const toProductInput = (product, crateWeightKg) =>
  productInputSchema.parse({
    ...product,
    sizes: product.sizes.map((size) => ({ ...size, crateWeightKg })),
  });

/**
 * A form with one crate weight per active product, named by the product's id. The field of a
 * product whose sizes differ may stay empty, which keeps its weights.
 * @returns {{products: import('@kantari/core').Product[], form: import('react-hook-form').UseFormReturn, submit: () => Promise<void>, isSubmitting: boolean}}
 */
export const useCrateWeightsForm = () => {
  const { t, language } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const currentProducts = useSelector(selectProducts);
  // A sync must not add or remove fields while the form is open.
  const [products] = useState(() => currentProducts.filter(({ active }) => active));
  const form = useSchemaForm(
    mapCommonWeights(products, (weight) =>
      weight === null ? crateWeightKgSchema.nullable() : crateWeightKgSchema,
    ),
    mapCommonWeights(products, (weight) => formatDecimalInput(weight, language)),
  );

  const confirmWeights = async (weightsByProductId) => {
    for (const product of currentProducts) {
      const weight = weightsByProductId[product.id] ?? null;
      if (weight !== null && weight !== getCommonCrateWeight(product.sizes)) {
        await dispatch(saveProduct(product.id, toProductInput(product, weight)));
      }
    }
    await dispatch(completeSetupSteps(['crate_weights']));
    showToast(t('admin.crateWeights.confirmed'));
    navigation.goBack();
  };

  return { products, form, ...useFormSubmit(form, confirmWeights) };
};
