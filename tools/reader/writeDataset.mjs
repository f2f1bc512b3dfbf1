// Writes training shards. A shard is a sequence of records: RGB bytes, then float32 targets.
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import { generateDetectorSample } from './dataset/detectorSample.mjs';
import { loadBackgrounds } from './dataset/loadBackgrounds.mjs';
import { generateRecognizerSample } from './dataset/recognizerSample.mjs';
import { createRandom } from './scene/random.mjs';

const USAGE =
  'Usage: writeDataset.mjs detector|recognizer --backgrounds DIR --output DIR --seed SEED [--count 4000]';
const GENERATORS = { detector: generateDetectorSample, recognizer: generateRecognizerSample };

const {
  values: options,
  positionals: [networkName],
} = parseArgs({
  allowPositionals: true,
  options: {
    backgrounds: { type: 'string' },
    output: { type: 'string' },
    seed: { type: 'string' },
    count: { type: 'string', default: '4000' },
  },
});
const generateSample = GENERATORS[networkName];
if (!generateSample || !options.backgrounds || !options.output || !options.seed)
  throw new Error(USAGE);

sharp.concurrency(1);
sharp.cache(false);
const backgrounds = await loadBackgrounds(options.backgrounds);

const generateRecord = async (index) => {
  const random = createRandom(`${networkName} ${options.seed} ${index}`);
  const { pixels, target } = await generateSample(random, backgrounds);
  return Buffer.concat([Buffer.from(pixels), Buffer.from(target.buffer)]);
};

async function* generateRecords() {
  for (let index = 0; index < Number(options.count); index += 1) yield generateRecord(index);
}

// A training run picks up new shards, so a shard gets its final name only when it is complete.
const shardPath = path.join(options.output, `${options.seed}.bin`);
await mkdir(options.output, { recursive: true });
await writeFile(`${shardPath}.partial`, generateRecords());
await rename(`${shardPath}.partial`, shardPath);
