import { formatDecimalInput, receiptInputSchema, TRANSPORTERS } from '@kantari/core';
import { useRef } from 'react';

import { FieldRow } from '../../../components';
import { useTranslation } from '../../../translations';
import FormSelectField from '../../shared/formSelectField';
import FormTextField from '../../shared/formTextField';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import StepForm from './StepForm';

/**
 * Transporter, plate, expected weight and note.
 * @param {import('./StepForm').StepProps} props
 * @returns {import('react').ReactNode}
 */
const TransportStep = ({ details, ...stepProps }) => {
  const { t, language } = useTranslation();
  const { draft, producer } = details;
  const form = useSchemaForm(receiptInputSchema.shape, {
    transporter: draft.transporter,
    transportPlate: draft.transportPlate ?? '',
    expectedKg: formatDecimalInput(draft.expectedKg, language),
    note: draft.note ?? '',
  });
  const { control } = form;

  const isPlateTypedRef = useRef(
    draft.step === 'weighing' && draft.transportPlate !== producer.plate,
  );

  // A prefilled plate belongs to the previous transporter's vehicle; a typed one stays.
  const replacePrefilledPlate = (transporter) => {
    if (isPlateTypedRef.current) return;
    form.setValue('transportPlate', transporter === 'producer' ? (producer.plate ?? '') : '');
  };

  const changePlate = (text) => {
    isPlateTypedRef.current = true;
    form.setValue('transportPlate', text, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <StepForm details={details} form={form} schemas={receiptInputSchema.shape} {...stepProps}>
      <FormSelectField
        control={control}
        name="transporter"
        label={t('weighing.transportedBy')}
        options={TRANSPORTERS.map((value) => ({ value, label: t(`common.transporters.${value}`) }))}
        onChange={replacePrefilledPlate}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="transportPlate"
          label={t('weighing.plate')}
          hint={t('common.optional')}
          onChangeText={changePlate}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="expectedKg"
          label={t('weighing.expectedKg')}
          hint={t('common.optional')}
          suffix={t('common.kg')}
          keyboardType="decimal-pad"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="note"
        label={t('weighing.note')}
        hint={t('weighing.noteHint')}
        multiline
      />
    </StepForm>
  );
};

export default TransportStep;
