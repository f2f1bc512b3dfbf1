import { buildWeighingRows } from '../rows';

/** @returns {import('../buildExport').ExportWriter} A writer that puts each weighing on a line. */
export const createJsonWriter = () => {
  const chunks = [];

  const addReceipts = (receipts) => {
    const lines = receipts.flatMap(buildWeighingRows).map((row) => JSON.stringify(row));
    chunks.push(chunks.length === 0 ? '\n' : ',\n', lines.join(',\n'));
  };

  const createContent = (summary) =>
    [`{"summary":${JSON.stringify(summary)},\n"weighings":[`, ...chunks, '\n]}\n'].join('');

  return { addReceipts, createContent };
};
