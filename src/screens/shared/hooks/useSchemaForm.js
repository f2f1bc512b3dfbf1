import { parseForm } from '@kantari/core';
import { useForm } from 'react-hook-form';

import { useTranslation } from '../../../translations';
import { getFieldErrorMessage } from '../../../utils/errorMessages';

/**
 * @param {Record<string, import('zod').ZodType>} fieldSchemas Needs an entry for each input.
 * @param {import('../../../utils/errorMessages').Translation} translation
 * @returns {(inputs: Record<string, unknown>) => import('react-hook-form').ResolverResult}
 */
export const createSchemaResolver = (fieldSchemas, translation) => (inputs) => {
  const { values = {}, errors = {} } = parseForm(fieldSchemas, inputs);
  const formErrors = Object.entries(errors).map(([name, error]) => [
    name,
    { type: error.errorCode, message: getFieldErrorMessage(translation, error) },
  ]);
  return { values, errors: Object.fromEntries(formErrors) };
};

/**
 * A form of text inputs that submits parsed values, validated by the schemas that the server uses.
 * @param {Record<string, import('zod').ZodType>} fieldSchemas Needs an entry for each input.
 * @param {Record<string, unknown>} defaultValues
 * @returns {import('react-hook-form').UseFormReturn}
 */
export const useSchemaForm = (fieldSchemas, defaultValues) => {
  const translation = useTranslation();
  return useForm({ defaultValues, resolver: createSchemaResolver(fieldSchemas, translation) });
};
