import { useWatch } from 'react-hook-form';

import { TextField } from '../../../components';
import { useTranslation } from '../../../translations';
import { getCommonCrateWeight } from '../shared/crateWeights';

/**
 * Copies what is typed into the crate weight of every size.
 * @param {{form: import('react-hook-form').UseFormReturn}} props
 * @returns {import('react').ReactNode}
 */
const CommonCrateWeightField = ({ form }) => {
  const { t } = useTranslation();
  const sizes = useWatch({ control: form.control, name: 'sizes' });
  const { isSubmitted } = form.formState;

  const setCrateWeights = (text) =>
    sizes.forEach((size, index) =>
      form.setValue(`sizes.${index}.crateWeightKg`, text, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      }),
    );

  return (
    <TextField
      selectTextOnFocus
      label={t('admin.product.commonCrateWeight')}
      placeholder={getCommonCrateWeight(sizes) === null ? t('admin.crateWeights.variesBySize') : ''}
      value={getCommonCrateWeight(sizes) ?? ''}
      onChangeText={setCrateWeights}
      suffix={t('common.kg')}
      keyboardType="decimal-pad"
      returnKeyType="done"
      className="border-b border-divider pb-5"
    />
  );
};

export default CommonCrateWeightField;
