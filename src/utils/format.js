import { formatNumber } from '@kantari/core';
import moment from 'moment-timezone';

import { createTranslate } from '../translations/translate';

/** @typedef {string | number | Date} DateValue An instant, or a calendar day as YYYY-MM-DD. */

/**
 * @typedef {object} Formatters
 * @property {(value: number, minimumDecimals?: number) => string} formatNumber 1,050.5
 * @property {(kg: number, minimumDecimals?: number) => string} formatKg 1,050.5 kg
 * @property {(percent: number) => string} formatPercent 11.8%
 * @property {(value: DateValue) => string} formatTime 08:51
 * @property {(value: DateValue) => string} formatDayMonth 16 Nov
 * @property {(value: DateValue) => string} formatDay Tue 16 Nov
 * @property {(value: DateValue) => string} formatLongDayMonth 16 November
 * @property {(value: DateValue) => string} formatLongDay Tuesday 16 November
 * @property {(value: DateValue) => string} formatDate 16 Nov 2027
 * @property {(value: DateValue) => string} formatDateTime 16 Nov 2027, 08:51
 * @property {(value: DateValue, now?: DateValue) => string} formatRelativeTime 5 minutes ago
 */

/**
 * Names come from the translations, since importing a moment locale changes its global locale.
 * @param {'en' | 'el'} language
 * @param {string} timeZone IANA name.
 * @returns {Formatters}
 */
export const createFormatters = (language, timeZone) => {
  const t = createTranslate(language);
  const toMoment = (value) => moment.tz(value, timeZone);

  const joinDayAndMonth = (date, monthNames) => `${date.date()} ${monthNames[date.month()]}`;
  const { months, shortMonths, weekdays, shortWeekdays } = t('dates.names');

  const formatTime = (value) => toMoment(value).format('HH:mm');
  const formatDayMonth = (value) => joinDayAndMonth(toMoment(value), shortMonths);
  const formatLongDayMonth = (value) => joinDayAndMonth(toMoment(value), months);
  const formatDate = (value) => `${formatDayMonth(value)} ${toMoment(value).year()}`;
  const formatDateTime = (value) => `${formatDate(value)}, ${formatTime(value)}`;

  const formatRelativeTime = (value, now = Date.now()) => {
    const minuteCount = toMoment(now).diff(toMoment(value), 'minutes');
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 0 || hourCount >= 24) return formatDateTime(value);
    if (hourCount > 0) return t('dates.hoursAgo', { count: hourCount });
    return minuteCount > 0 ? t('dates.minutesAgo', { count: minuteCount }) : t('dates.justNow');
  };

  return {
    formatNumber: (value, minimumDecimals) => formatNumber(value, language, minimumDecimals),
    formatKg: (kg, minimumDecimals) => `${formatNumber(kg, language, minimumDecimals)}\u00A0kg`,
    formatPercent: (percent) => `${formatNumber(percent, language)}%`,
    formatTime,
    formatDayMonth,
    formatDay: (value) => `${shortWeekdays[toMoment(value).day()]} ${formatDayMonth(value)}`,
    formatLongDayMonth,
    formatLongDay: (value) => `${weekdays[toMoment(value).day()]} ${formatLongDayMonth(value)}`,
    formatDate,
    formatDateTime,
    formatRelativeTime,
  };
};
