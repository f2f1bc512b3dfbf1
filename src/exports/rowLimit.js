import { AppError } from '../utils/AppError';

// The library writes a workbook in one blocking step, with about 12 kB of memory for each row.
const MAX_XLSX_ROW_COUNT = 50_000;

/**
 * Throws with the code `export_too_many_rows` for a file that could exhaust the phone's memory.
 * @param {string} format
 * @param {number} rowCount
 */
export const assertRowCountIsAllowed = (format, rowCount) => {
  if (format === 'xlsx' && rowCount > MAX_XLSX_ROW_COUNT) {
    throw new AppError(
      'export_too_many_rows',
      `rowCount=${rowCount} exceeds the XLSX limit of ${MAX_XLSX_ROW_COUNT}`,
    );
  }
};
