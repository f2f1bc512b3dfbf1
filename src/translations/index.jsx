import { DEFAULT_TIME_ZONE } from '@kantari/core';
import { createContext, useContext, useMemo } from 'react';

import { createFormatters } from '../utils/format';

import { createTranslate } from './translate';

const createLocale = (language = 'en', timeZone = DEFAULT_TIME_ZONE) => ({
  translation: { t: createTranslate(language), language },
  formatters: createFormatters(language, timeZone),
});

// The default serves what renders before the settings have loaded, such as a storage error.
const LocaleContext = createContext(createLocale());

/**
 * Sets the language of all text and the time zone of all dates below it.
 * @param {{ language?: 'en' | 'el', timeZone?: string, children: import('react').ReactNode }} props
 * @returns {import('react').ReactElement}
 */
export const LanguageProvider = ({ language, timeZone, children }) => {
  const locale = useMemo(() => createLocale(language, timeZone), [language, timeZone]);

  return <LocaleContext.Provider value={locale}>{children}</LocaleContext.Provider>;
};

/** @returns {{ t: import('./translate').Translate, language: 'en' | 'el' }} */
export const useTranslation = () => useContext(LocaleContext).translation;

/** @returns {import('../utils/format').Formatters} */
export const useFormat = () => useContext(LocaleContext).formatters;
