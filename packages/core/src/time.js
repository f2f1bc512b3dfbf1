import moment from 'moment-timezone';

export const DEFAULT_TIME_ZONE = 'Europe/Athens';

/**
 * @param {string | number} timestamp ISO 8601, or milliseconds since the epoch.
 * @param {string} timeZone IANA name.
 * @returns {string} The calendar day in that time zone, as `YYYY-MM-DD`.
 */
export const getLocalDay = (timestamp, timeZone) =>
  moment.tz(new Date(timestamp), timeZone).format('YYYY-MM-DD');
