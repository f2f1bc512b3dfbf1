import { sumKg } from '@kantari/core';

import { createCsvWriter } from './writers/csv';
import { createJsonWriter } from './writers/json';
import { createXlsxWriter } from './writers/xlsx';
import { createXmlWriter } from './writers/xml';

/** @import { Company, Receipt } from '@kantari/core' */

/**
 * @typedef {object} ExportSummary
 * @property {string} companyName
 * @property {string} companyVat
 * @property {string} timeZone
 * @property {string} from
 * @property {string} to
 * @property {number} rowCount
 * @property {number} netTotalKg
 */

/**
 * @typedef {object} ExportWriter
 * @property {(receipts: Receipt[]) => void} addReceipts Takes a batch that is not empty.
 * @property {(summary: ExportSummary) => Uint8Array} createContent
 */

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const BATCH_SIZE = 50;

// `batchProgress` is the part of the work that is done once the last batch has been added.
const FORMATS = {
  xlsx: {
    mimeType: XLSX_MIME_TYPE,
    createWriter: createXlsxWriter,
    batchProgress: 0.3,
  },
  csv: { mimeType: 'text/csv', createWriter: createCsvWriter, batchProgress: 0.95 },
  xml: { mimeType: 'application/xml', createWriter: createXmlWriter, batchProgress: 0.95 },
  json: { mimeType: 'application/json', createWriter: createJsonWriter, batchProgress: 0.95 },
};

/** The format names, which are also the file extensions. */
export const EXPORT_FORMATS = Object.keys(FORMATS);

const yieldToEventLoop = () =>
  new Promise((resolve) => {
    setTimeout(resolve, 0);
  });

// An export that silently lacked a receipt would underpay its producer.
const loadBatch = async (ids, loadReceipts) => {
  const receipts = await loadReceipts(ids);
  const receiptsById = new Map(receipts.map((receipt) => [receipt.id, receipt]));
  const missingId = ids.find((id) => !receiptsById.has(id));
  if (missingId) throw new Error(`loadReceipts returned no receipt with id=${missingId}`);
  return ids.map((id) => receiptsById.get(id));
};

/**
 * Builds an export file. Receipts are loaded and converted in batches, between which the screen
 * can update.
 * @param {object} request
 * @param {'xlsx' | 'csv' | 'xml' | 'json'} request.format
 * @param {string[]} request.receiptIds In export order.
 * @param {(ids: string[]) => Promise<Receipt[]>} request.loadReceipts
 * @param {Company} request.company
 * @param {{from: string, to: string}} request.range First and last day, as `YYYY-MM-DD`.
 * @param {'en' | 'el'} request.language Applies to XLSX and CSV.
 * @param {(fraction: number) => void} [request.onProgress]
 * @returns {Promise<{fileName: string, mimeType: string, content: Uint8Array}>}
 */
export const buildExport = async (request) => {
  const { format, receiptIds, loadReceipts, company, range, language, onProgress } = request;
  if (!EXPORT_FORMATS.includes(format)) {
    throw new RangeError(`format must be one of ${EXPORT_FORMATS.join(', ')}, received ${format}`);
  }
  const { mimeType, createWriter, batchProgress } = FORMATS[format];
  const writer = createWriter(language);
  let rowCount = 0;
  let netTotalKg = 0;

  for (let start = 0; start < receiptIds.length; start += BATCH_SIZE) {
    const receipts = await loadBatch(receiptIds.slice(start, start + BATCH_SIZE), loadReceipts);
    writer.addReceipts(receipts);
    rowCount += receipts.reduce((sum, { weighings }) => sum + weighings.length, 0);
    netTotalKg = sumKg([netTotalKg, ...receipts.map((receipt) => receipt.netTotalKg)]);
    onProgress?.((batchProgress * (start + receipts.length)) / receiptIds.length);
    await yieldToEventLoop();
  }

  const content = writer.createContent({
    companyName: company.name,
    companyVat: company.vat,
    timeZone: company.timeZone,
    from: range.from,
    to: range.to,
    rowCount,
    netTotalKg,
  });
  onProgress?.(1);
  return { fileName: `kantari_${range.from}_${range.to}.${format}`, mimeType, content };
};
