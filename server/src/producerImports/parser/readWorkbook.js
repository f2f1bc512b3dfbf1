import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { normalizeCell } from './cells.js';
import { ImportError } from './importError.js';

// 20,000 rows of the template inflate to about 10 MB.
const MAX_INFLATED_BYTES = 64 * 1024 * 1024;
const EXCEL_SIGNIFICANT_DIGITS = 15;

// read-excel-file inflates without a limit, so it receives an archive that is already inflated.
const inflateArchive = (bytes) => {
  let inflatedByteCount = 0;
  const filter = ({ name, size, originalSize }) => {
    if (!/\.(xml|rels)$/.test(name)) return false;
    inflatedByteCount += Math.max(size, originalSize);
    if (inflatedByteCount > MAX_INFLATED_BYTES) {
      throw new ImportError(
        'import_too_large',
        `file inflates to more than ${MAX_INFLATED_BYTES} bytes`,
      );
    }
    return true;
  };
  return Buffer.from(zipSync(unzipSync(bytes, { filter }), { level: 0 }));
};

const formatValue = (value) => {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  return normalizeCell(String(value ?? ''));
};

function* readRows(data) {
  for (const [index, values] of data.entries()) {
    const cells = values.map(formatValue);
    if (cells.some(Boolean)) yield { rowNumber: index + 1, cells };
  }
}

/**
 * @param {Uint8Array} bytes An XLSX file.
 * @returns {Promise<import('./cells.js').Sheet[]>}
 */
export const readWorkbook = async (bytes) => {
  try {
    const sheets = await readExcelFile(inflateArchive(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: readRows(data) }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      'import_unreadable',
      `file is not a valid XLSX workbook: ${error.message}`,
    );
  }
};
