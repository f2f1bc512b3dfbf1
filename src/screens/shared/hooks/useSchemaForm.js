import { parseForm } from '@kantari/core';
import { useForm } from 'react-hook-form';

import { useTranslation } from '../../../translations';
import { getFieldErrorMessage } from '../../../utils/errorMessages';

/**
 * A form of text inputs that submits parsed values, validated by the schemas that the server uses.
 * @param {Record<string, import('zod').ZodType>} fieldSchemas Needs an entry for each input.
 * @param {Record<string, unknown>} defaultValues
 * @returns {import('react-hook-form').UseFormReturn}
 */
export const useSchemaForm = (fieldSchemas, defaultValues) => {
  const translation = useTranslation();

  const resolveInputs = (inputs) => {
    const { values = {}, errors = {} } = parseForm(fieldSchemas, inputs);
    const formErrors = Object.entries(errors).map(([name, error]) => [
      name,
      { type: error.errorCode, message: getFieldErrorMessage(translation, error) },
    ]);
    return { values, errors: Object.fromEntries(formErrors) };
  };

  return useForm({ defaultValues, resolver: resolveInputs });
};
