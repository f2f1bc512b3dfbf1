import moment from 'moment';

const DAY_FORMAT = 'YYYY-MM-DD';

/**
 * @param {object} days
 * @param {string} days.today
 * @param {string} days.seasonStart
 * @param {string} [days.latestReceiptDay]
 * @returns {Record<'today' | 'lastMonth' | 'season', {from: string, to: string}>}
 */
export const getRangesByPeriod = ({ today, seasonStart, latestReceiptDay = today }) => {
  const lastMonth = moment.utc(today).subtract(1, 'month');
  return {
    today: { from: today, to: today },
    lastMonth: {
      from: lastMonth.startOf('month').format(DAY_FORMAT),
      to: lastMonth.endOf('month').format(DAY_FORMAT),
    },
    // The Season tab has no last day, and the export must have the same total.
    season: { from: seasonStart, to: [seasonStart, today, latestReceiptDay].sort().at(-1) },
  };
};
