import { parse as parseCsv } from 'csv-parse/sync';
import { XMLParser } from 'fast-xml-parser';
import { readSheet } from 'read-excel-file/node';

import { buildCompany } from '@kantari/core/test/builders';
import { buildExport } from '../../../src/exports';

/**
 * @param {string} format
 * @param {object[]} receipts
 * @param {object} [overrides] Other arguments of `buildExport`.
 * @returns {ReturnType<typeof buildExport>}
 */
export const exportReceipts = (format, receipts, overrides) =>
  buildExport({
    format,
    receiptIds: receipts.map(({ id }) => id),
    loadReceipts: async (ids) => receipts.filter(({ id }) => ids.includes(id)),
    company: buildCompany(),
    range: { from: '2026-11-01', to: '2026-11-30' },
    language: 'en',
    ...overrides,
  });

/**
 * @param {string} format
 * @param {object[]} receipts
 * @param {object} [overrides] Other arguments of `buildExport`.
 * @returns {Promise<string>} The decoded file, with its byte order mark if it has one.
 */
export const exportText = async (format, receipts, overrides) => {
  const { content } = await exportReceipts(format, receipts, overrides);
  return Buffer.from(content).toString();
};

/**
 * @param {Uint8Array} content
 * @param {string} [sheetName]
 * @returns {Promise<object[]>} The rows, keyed by header.
 */
export const readXlsxRows = async (content, sheetName = 'Weighings') => {
  const [headers, ...rows] = await readSheet(Buffer.from(content), sheetName, { trim: false });
  return rows.map((row) => Object.fromEntries(headers.map((key, index) => [key, row[index]])));
};

/**
 * @param {string} content
 * @param {string} [delimiter]
 * @returns {object[]} The rows, keyed by header.
 */
export const readCsvRows = (content, delimiter = ',') =>
  parseCsv(content, { bom: true, columns: true, delimiter });

/**
 * @param {string} content
 * @returns {{summary: object, weighings: object[]}} Every value is text.
 */
export const readXml = (content) => {
  const parser = new XMLParser({
    parseTagValue: false,
    htmlEntities: true,
    isArray: (name) => name === 'weighing',
  });
  const { summary, weighings } = parser.parse(content).kantariExport;
  return { summary, weighings: weighings.weighing ?? [] };
};

const mapHeadersToKeys = (row) => ({
  receiptNumber: row['Receipt number'],
  revision: row.Revision,
  status: row.Status.toLowerCase(),
  date: row.Date.toISOString?.().slice(0, 10) ?? row.Date,
  producerName: row.Producer,
  producerVat: row['VAT number'],
  bin: row.Bin,
  grossKg: row['Gross kg'],
  tareKg: row['Tare kg'],
  netKg: row['Net kg'],
  note: row.Note,
});

const READERS = {
  xlsx: async (buffer) => (await readXlsxRows(buffer)).map(mapHeadersToKeys),
  csv: (buffer) => readCsvRows(buffer.toString()).map(mapHeadersToKeys),
  xml: (buffer) => readXml(buffer.toString()).weighings,
  json: (buffer) => JSON.parse(buffer.toString()).weighings,
};

/**
 * Reads an English export with another library than the one that wrote it.
 * @param {string} format
 * @param {Uint8Array} content
 * @returns {Promise<object[]>} The main columns, with the same keys and types in every format.
 */
export const readExportRows = async (format, content) => {
  const rows = await READERS[format](Buffer.from(content));
  return rows.map((row) => ({
    ...row,
    revision: Number(row.revision),
    bin: Number(row.bin),
    grossKg: Number(row.grossKg),
    tareKg: Number(row.tareKg),
    netKg: Number(row.netKg),
  }));
};

/**
 * @param {string} format
 * @param {object[]} receipts
 * @param {object} [overrides] Other arguments of `buildExport`.
 * @returns {ReturnType<typeof readExportRows>}
 */
export const roundTripReceipts = async (format, receipts, overrides) =>
  readExportRows(format, (await exportReceipts(format, receipts, overrides)).content);
