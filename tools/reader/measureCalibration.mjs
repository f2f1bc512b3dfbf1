// Reads newly generated scenes and prints how often each band of confidence is exact.
import { parseArgs } from 'node:util';

import { createScaleReader } from '../../server/src/reading/engine/index.js';
import { generatePhotoSample } from './dataset/photoSample.mjs';
import { loadBackgrounds } from './dataset/loadBackgrounds.mjs';
import { createRandom } from './scene/random.mjs';

const BAND_MINIMUMS = [0.95, 0.8, 0.5, 0];

const { values: options } = parseArgs({
  options: { backgrounds: { type: 'string' }, count: { type: 'string', default: '1000' } },
});
if (!options.backgrounds)
  throw new Error('Usage: measureCalibration.mjs --backgrounds DIR [--count 1000]');

const backgrounds = await loadBackgrounds(options.backgrounds);
const reader = await createScaleReader();
const bands = BAND_MINIMUMS.map((minConfidence) => ({
  minConfidence,
  answerCount: 0,
  exactCount: 0,
}));

for (let index = 0; index < Number(options.count); index += 1) {
  const { photo, expectedValue } = await generatePhotoSample(
    createRandom(`calibration ${index}`),
    backgrounds,
  );
  const { displayText, confidence } = await reader.readPhoto(photo);
  if (displayText !== null) {
    const band = bands.find(({ minConfidence }) => confidence >= minConfidence);
    band.answerCount += 1;
    if (Number(displayText) === expectedValue) band.exactCount += 1;
  }
}
await reader.close();
console.table(bands);
