import { COLUMN_KEYS } from '../columns';
import { buildWeighingRows } from '../rows';

// A parser turns a literal carriage return into a line feed.
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

const serializeValue = (value) =>
  typeof value === 'string' ? value.replace(/[&<>\r]/g, (character) => ESCAPES[character]) : value;

const serializeElement = (name, keys, values) => {
  const children = keys.map((key) =>
    values[key] === null ? '' : `<${key}>${serializeValue(values[key])}</${key}>`,
  );
  return `<${name}>${children.join('')}</${name}>`;
};

const serializeRow = (row) => serializeElement('weighing', COLUMN_KEYS.weighings, row);

/** @returns {import('../buildExport').ExportWriter} A writer for docs/kantari-export.xsd. */
export const createXmlWriter = () => {
  const chunks = [];

  const addReceipts = (receipts) => {
    chunks.push(receipts.flatMap(buildWeighingRows).map(serializeRow).join('\n'));
  };

  const createContent = (summary) =>
    [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<kantariExport>',
      serializeElement('summary', Object.keys(summary), summary),
      '<weighings>',
      ...chunks,
      '</weighings>',
      '</kantariExport>\n',
    ].join('\n');

  return { addReceipts, createContent };
};
