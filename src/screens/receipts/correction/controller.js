import { computeWeights, formatDecimalInput, getWeighingErrorCode, sumKg } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { correctWeighing } from '../../../redux/thunks/receipts';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import {
  deriveWeight,
  FIELD_SCHEMAS,
  parseWeight,
  toWeightInputs,
  VALUE_NAMES,
} from './weightInputs';

/**
 * @typedef {object} CorrectionForm
 * @property {import('react-hook-form').UseFormReturn} form
 * @property {number | null} newNetKg
 * @property {number | null} newTotalKg Null while the net weight is not valid.
 * @property {(name: string, text: string) => void} changeWeightInput
 * @property {() => Promise<void>} submit
 */

/**
 * @param {import('@kantari/core').Receipt} receipt
 * @param {import('@kantari/core').Weighing} weighing
 * @returns {CorrectionForm}
 */
export const useCorrectionForm = (receipt, weighing) => {
  const { t, language } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useSchemaForm(FIELD_SCHEMAS, { ...toWeightInputs(weighing, language), reason: '' });
  const { isSubmitted } = form.formState;
  const newNetKg = parseWeight(useWatch({ control: form.control, name: 'netKg' }));

  const changeWeightInput = (name, text) => {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    const derived = deriveWeight(name, { ...form.getValues(), [name]: text });
    form.setValue(name, text, options);
    form.setValue(derived.name, formatDecimalInput(derived.kg, language), options);
    form.clearErrors('root');
  };

  const saveCorrection = async ({ netKg, reason, ...values }) => {
    const { grossKg, ...tare } = values;
    const errorCode = grossKg === null ? 'required' : getWeighingErrorCode(values);
    if (errorCode) {
      form.setError('grossKg', { message: t(`validation.${errorCode}`) }, { shouldFocus: true });
      return;
    }
    if (VALUE_NAMES.every((name) => values[name] === weighing[name])) {
      form.setError('root', { message: t('receipt.correction.unchanged') });
      return;
    }
    const newKg = computeWeights(values).netKg;
    await dispatch(
      correctWeighing(receipt.id, { ...tare, weighingId: weighing.id, newKg, reason }),
    );
    showToast(t('receipt.correction.saved'));
    navigation.popTo('ReceiptDetail', { receiptId: receipt.id });
  };

  const { submit } = useFormSubmit(form, saveCorrection);
  const newTotalKg = newNetKg ? sumKg([receipt.netTotalKg, -weighing.netKg, newNetKg]) : null;
  return { form, newNetKg, newTotalKg, changeWeightInput, submit };
};
