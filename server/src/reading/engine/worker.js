// The reader's worker thread. onnxruntime-node runs a network synchronously on the calling thread,
// so on the main thread it would stall every other request.
import { parentPort, workerData } from 'node:worker_threads';

import { chooseReading } from './chooseReading.js';
import { detectRows } from './detectRows.js';
import { loadNetwork } from './networks.js';
import { decodePyramid } from './pyramid.js';
import { recognizeRow } from './recognizeRow.js';

const { threadCount, maxPixelCount } = workerData;
const runDetector = await loadNetwork('detector', threadCount);
const runRecognizer = await loadNetwork('recognizer', threadCount);

const readDisplay = async (photo) => {
  const pyramid = await decodePyramid(photo, maxPixelCount);
  const proposals = await detectRows(runDetector, pyramid);
  const rows = await Promise.all(proposals.map((row) => recognizeRow(runRecognizer, pyramid, row)));
  return chooseReading(rows, pyramid[0]);
};

parentPort.on('message', async (photo) => {
  try {
    parentPort.postMessage({ reading: await readDisplay(photo) });
  } catch (error) {
    parentPort.postMessage({ errorMessage: error.message });
  }
});
parentPort.postMessage('ready');
