import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton } from '../../../components';
import { useTranslation } from '../../../translations';
import { useHasLargeText } from '../../../utils/useHasLargeText';
import FormTextField from '../../shared/formTextField';
import { getFieldProps } from '../../shared/inputProps';

/**
 * @param {{form: import('react-hook-form').UseFormReturn, index: number, onRemove?: () => void}} props
 * @returns {import('react').ReactNode}
 */
const SizeRow = ({ form, index, onRemove }) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { errors } = useFormState({ control: form.control });
  const number = index + 1;
  const weightName = `sizes.${index}.crateWeightKg`;
  // An error message does not fit under the narrow field.
  const isStacked = hasLargeText || Boolean(errors.sizes?.[index]?.crateWeightKg);

  return (
    <View className="flex-row items-start">
      <View className={`flex-1 gap-2 ${isStacked ? '' : 'flex-row'}`}>
        <FormTextField
          {...getFieldProps(form, `sizes.${index}.label`, weightName)}
          label={t('admin.product.sizeLabel', { number })}
          className={isStacked ? '' : 'flex-1'}
        />
        <FormTextField
          {...getFieldProps(form, weightName)}
          label={t('admin.product.crateKg')}
          aria-label={t('admin.product.sizeCrateWeight', { number })}
          keyboardType="decimal-pad"
          className={isStacked ? '' : 'w-[90px]'}
        />
      </View>
      {onRemove ? (
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('admin.product.removeSize', { number })}
          onPress={onRemove}
          className="-mr-5 mt-3.5"
        />
      ) : null}
    </View>
  );
};

export default SizeRow;
