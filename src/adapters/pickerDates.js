import moment from 'moment';

const DAY_FORMAT = 'YYYY-MM-DD';

/**
 * Converts a day to the instant that a native picker shows as that day in the phone's time zone.
 * Noon is used because a daylight saving change can skip midnight.
 * @param {string} day
 * @returns {Date}
 */
export const toPickerDate = (day) => moment(day, DAY_FORMAT).hour(12).toDate();

/**
 * Converts a native picker's value to the day that the user saw.
 * @param {Date} date
 * @returns {string}
 */
export const toPickedDay = (date) => moment(date).format(DAY_FORMAT);
