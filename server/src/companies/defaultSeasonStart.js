// Before the first green olives are picked, so that no olive harvest is split.
const SEASON_START = '09-01';

/**
 * @param {string} today As `YYYY-MM-DD`.
 * @returns {string} The latest 1 September that is not after `today`.
 */
export const getDefaultSeasonStart = (today) => {
  const year = Number(today.slice(0, 4));
  return `${today.slice(5) >= SEASON_START ? year : year - 1}-${SEASON_START}`;
};
