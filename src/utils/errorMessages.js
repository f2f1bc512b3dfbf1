import { formatNumber } from '@kantari/core';

/** @typedef {{t: import('../translations/translate').Translate, language: 'en' | 'el'}} Translation */

/**
 * @param {Translation['t']} t
 * @param {{code?: string}} error
 * @returns {string} What happened and what to do, in the user's language.
 */
export const getErrorMessage = (t, { code }) =>
  t(`errors.${code}`, { defaultValue: t('errors.unknown') });

/**
 * @param {Translation} translation
 * @param {import('@kantari/core').FieldError} fieldError
 * @returns {string}
 */
export const getFieldErrorMessage = ({ t, language }, { errorCode, limit = 0 }) =>
  t(`validation.${errorCode}`, { limit: formatNumber(limit, language) });
