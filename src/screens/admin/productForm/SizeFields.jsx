import { LIMITS } from '@kantari/core';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { v4 as uuidv4 } from 'uuid';

import { Button, FieldMessage, IconButton } from '../../../components';
import { useTranslation } from '../../../translations';
import FormTextField from '../../shared/formTextField';
import { getFieldProps } from '../../shared/inputProps';
import CommonCrateWeightField from './CommonCrateWeightField';

/**
 * @param {{form: import('react-hook-form').UseFormReturn}} props
 * @returns {import('react').ReactNode}
 */
const SizeFields = ({ form }) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'sizes' });
  const hasSeveralSizes = fields.length > 1;

  const addSize = () => {
    const { crateWeightKg } = form.getValues('sizes').at(-1);
    append({ id: uuidv4(), label: '', crateWeightKg });
  };

  return (
    <View className="gap-4 p-5">
      {hasSeveralSizes && <CommonCrateWeightField form={form} />}
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row items-start gap-2">
          <FormTextField
            {...getFieldProps(form, `sizes.${index}.label`, `sizes.${index}.crateWeightKg`)}
            label={t('admin.product.sizeLabel', { number: index + 1 })}
            className="flex-1"
          />
          <FormTextField
            {...getFieldProps(form, `sizes.${index}.crateWeightKg`)}
            selectTextOnFocus
            label={t('admin.product.crateKg')}
            aria-label={t('admin.product.sizeCrateWeight', { number: index + 1 })}
            keyboardType="decimal-pad"
            className="w-[100px]"
          />
          {hasSeveralSizes && (
            <IconButton
              icon="trash-can-outline"
              color="textSecondary"
              label={t('admin.product.removeSize', { number: index + 1 })}
              onPress={() => remove(index)}
              className="-ml-2 -mr-3.5 mt-3.5"
            />
          )}
        </View>
      ))}
      {fields.length < LIMITS.maxSizeCount ? (
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t('admin.product.addSize')}
          onPress={addSize}
        />
      ) : (
        <FieldMessage hint={t('admin.product.sizeLimit', { count: LIMITS.maxSizeCount })} />
      )}
    </View>
  );
};

export default SizeFields;
