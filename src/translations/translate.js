import { formatNumber } from '@kantari/core';
import { I18n } from 'i18n-js';

import el from './el';
import en from './en';

/** @typedef {(key: string, values?: Record<string, unknown>) => string} Translate */

const i18n = new I18n({ en, el });

// The default replaces one placeholder at a time, so it also expands `%{x}` inside a user's text.
i18n.interpolate = (instance, message, values) =>
  message.replace(instance.placeholder, (placeholder, name) => {
    if (!(name in values)) {
      return instance.missingPlaceholder(instance, placeholder, message, values);
    }
    const value = values[name] ?? '';
    return name === 'count' && typeof value === 'number'
      ? formatNumber(value, values.locale)
      : value;
  });

/**
 * Returns the translate function of one language. A `count` value selects the plural form.
 * @param {'en' | 'el'} language
 * @returns {Translate}
 */
export const createTranslate = (language) => (key, values) =>
  i18n.t(key, { ...values, locale: language });
