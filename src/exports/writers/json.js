import { buildWeighingRows } from '../rows';
import { createTextBuffer } from './textBuffer';

/** @returns {import('../buildExport').ExportWriter} A writer that puts each weighing on a line. */
export const createJsonWriter = () => {
  const { appendText, buildFile } = createTextBuffer();
  let batchSeparator = '\n';

  const addReceipts = (receipts) => {
    const lines = receipts.flatMap(buildWeighingRows).map((row) => JSON.stringify(row));
    appendText(batchSeparator + lines.join(',\n'));
    batchSeparator = ',\n';
  };

  const createContent = (summary) =>
    buildFile(`{"summary":${JSON.stringify(summary)},\n"weighings":[`, '\n]}\n');

  return { addReceipts, createContent };
};
