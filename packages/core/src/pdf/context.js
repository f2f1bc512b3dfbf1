import moment from 'moment-timezone';

import { LABELS } from '../labels.js';
import { formatNumber } from '../numberText.js';
import { createStack } from './layout.js';
import { TEXT_STYLES } from './theme.js';
import { WORDING } from './wording.js';

/** @import { Element } from './layout.js' */
/** @import { TextFactory, TextStyle } from './typography.js' */

/**
 * @typedef {object} Context What a section needs, bound to the receipt's language and time zone.
 * @property {import('../schemas/receipts.js').Receipt} receipt
 * @property {typeof WORDING.en} wording
 * @property {typeof LABELS.en} labels
 * @property {TextFactory} createText
 * @property {(label: string, value: string, style?: TextStyle) => Element} createField
 * @property {(value: number, minimumDecimals?: number) => string} formatDecimal
 * @property {(kg: number) => string} formatKg
 * @property {(timestamp: string) => string} formatDateTime
 */

/**
 * @param {import('../schemas/receipts.js').Receipt} receipt
 * @param {TextFactory} createText
 * @returns {Context}
 */
export const createContext = (receipt, createText) => {
  const { language, timeZone } = receipt.snapshot.company;
  const wording = WORDING[language];
  return {
    receipt,
    wording,
    labels: LABELS[language],
    createText,
    createField: (label, value, style) =>
      createStack([createText(label, TEXT_STYLES.label), createText(value, style)]),
    formatDecimal: (value, minimumDecimals) => formatNumber(value, language, minimumDecimals),
    formatKg: (kg) => `${formatNumber(kg, language)} kg`,
    // moment's global locale is the user's language, which may differ from the company's.
    formatDateTime: (timestamp) =>
      moment.tz(timestamp, timeZone).locale('en').format(wording.dateTimeFormat),
  };
};
