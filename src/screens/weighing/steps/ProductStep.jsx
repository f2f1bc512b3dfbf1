import { crateWeightKgSchema, formatDecimalInput, idSchema } from '@kantari/core';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { FieldRow } from '../../../components';
import { selectProducts } from '../../../redux/selectors/products';
import { useTranslation } from '../../../translations';
import FormSelectField from '../../shared/formSelectField';
import FormTextField from '../../shared/formTextField';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { CONTAINER_TARE_SCHEMAS, formatContainerTareInput } from '../containerTareInput';
import StepForm from './StepForm';

const SCHEMAS = {
  productId: idSchema,
  sizeId: idSchema,
  crateWeightKg: crateWeightKgSchema,
  ...CONTAINER_TARE_SCHEMAS,
};
const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

/**
 * Product, size and both tare weights.
 * @param {import('./StepForm').StepProps} props
 * @returns {import('react').ReactNode}
 */
const ProductStep = ({ details, ...stepProps }) => {
  const { t, language } = useTranslation();
  const { draft } = details;
  const products = useSelector(selectProducts).filter(
    ({ id, active }) => active || id === draft.productId,
  );
  const form = useSchemaForm(SCHEMAS, {
    productId: draft.productId,
    sizeId: details.size?.id ?? null,
    crateWeightKg: formatDecimalInput(draft.crateWeightKg, language),
    containerTareKg: formatContainerTareInput(draft.containerTareKg, language),
  });
  const { control, setValue } = form;
  const getSizes = (productId) => products.find(({ id }) => id === productId)?.sizes ?? [];
  const sizes = getSizes(useWatch({ control, name: 'productId' }));

  const applySize = ({ id, crateWeightKg }) => {
    setValue('sizeId', id, AS_USER_INPUT);
    setValue('crateWeightKg', formatDecimalInput(crateWeightKg, language), AS_USER_INPUT);
  };

  const weightProps = {
    control,
    suffix: t('common.kg'),
    keyboardType: 'decimal-pad',
  };

  return (
    <StepForm details={details} form={form} schemas={SCHEMAS} {...stepProps}>
      <FormSelectField
        control={control}
        name="productId"
        label={t('common.product')}
        hint={products.length === 0 ? t('weighing.noActiveProducts') : undefined}
        options={products.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={(productId) => applySize(getSizes(productId)[0])}
      />
      <FormSelectField
        control={control}
        name="sizeId"
        label={t('common.size')}
        {...(sizes.length === 0 && { disabled: true, error: undefined })}
        options={sizes.map(({ id, label }) => ({ value: id, label }))}
        onChange={(sizeId) => applySize(sizes.find(({ id }) => id === sizeId))}
      />
      <FieldRow>
        <FormTextField name="crateWeightKg" label={t('weighing.crateWeight')} {...weightProps} />
        <FormTextField
          name="containerTareKg"
          placeholder="0"
          label={t('weighing.containerTare')}
          {...weightProps}
        />
      </FieldRow>
    </StepForm>
  );
};

export default ProductStep;
