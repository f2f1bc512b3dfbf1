const FINAL_PREFIX = 'R';

/**
 * @param {{prefix: string, year: number, number: number}} parts
 * @returns {string} For example `K7Q-2027-0143`.
 */
export const formatReceiptNumber = ({ prefix, year, number }) =>
  `${prefix}-${year}-${String(number).padStart(4, '0')}`;

/**
 * @param {string} receiptNumber
 * @returns {{prefix: string, year: number, number: number}}
 */
export const parseReceiptNumber = (receiptNumber) => {
  const [prefix, year, number] = receiptNumber.split('-');
  return { prefix, year: Number(year), number: Number(number) };
};

/**
 * @param {{number: number | null, year: number, provisionalNumber: string}} receipt
 * @returns {string} The final number, or the provisional one until the server has assigned it.
 */
export const getReceiptNumber = ({ number, year, provisionalNumber }) =>
  number === null ? provisionalNumber : formatReceiptNumber({ prefix: FINAL_PREFIX, year, number });
