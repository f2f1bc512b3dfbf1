import { COLUMN_KEYS } from '../columns';
import { buildWeighingRows } from '../rows';
import { createTextBuffer } from './textBuffer';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

// A parser turns a literal carriage return into a line feed.
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

const serializeValue = (value) =>
  typeof value === 'string' ? value.replace(/[&<>\r]/g, (character) => ESCAPES[character]) : value;

const serializeElement = (name, keys, values) => {
  const children = keys.map((key) =>
    values[key] === null ? '' : `<${key}>${serializeValue(values[key])}</${key}>`,
  );
  return `<${name}>${children.join('')}</${name}>\n`;
};

const serializeRow = (row) => serializeElement('weighing', COLUMN_KEYS.weighings, row);

/** @returns {import('../buildExport').ExportWriter} A writer for docs/kantari-export.xsd. */
export const createXmlWriter = () => {
  const { appendText, buildFile } = createTextBuffer();

  const addReceipts = (receipts) => {
    appendText(receipts.flatMap(buildWeighingRows).map(serializeRow).join(''));
  };

  const createContent = (summary) => {
    const summaryElement = serializeElement('summary', Object.keys(summary), summary);
    return buildFile(
      `${DECLARATION}\n<kantariExport>\n${summaryElement}<weighings>\n`,
      '</weighings>\n</kantariExport>\n',
    );
  };

  return { addReceipts, createContent };
};
