/** @returns {'en' | 'el'} The phone's language if it is Greek, and English otherwise. */
export const getSystemLanguage = () =>
  Intl.DateTimeFormat().resolvedOptions().locale.startsWith('el') ? 'el' : 'en';
