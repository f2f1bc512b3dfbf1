import { LIMITS } from '@kantari/core';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { v4 as uuidv4 } from 'uuid';

import { Button, FieldMessage } from '../../../components';
import { useTranslation } from '../../../translations';
import CommonCrateWeightField from './CommonCrateWeightField';
import SizeRow from './SizeRow';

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
        <SizeRow
          key={field.id}
          form={form}
          index={index}
          onRemove={hasSeveralSizes ? () => remove(index) : undefined}
        />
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
