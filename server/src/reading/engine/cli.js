// Reads photos with the server's reader and prints one JSON line per file.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createScaleReader } from './index.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  process.stderr.write('Usage: npm run --silent --prefix server read-scale -- FILE...\n');
  process.exit(2);
}

// npm runs scripts in the package's directory and passes the caller's in INIT_CWD.
const baseDirectory = process.env.INIT_CWD ?? process.cwd();
const reader = await createScaleReader();

const readPhotoFile = async (file) => {
  try {
    return await reader.readPhoto(await readFile(path.resolve(baseDirectory, file)));
  } catch (error) {
    process.exitCode = 1;
    return { displayText: null, readKg: null, confidence: 0, error: error.message };
  }
};

for (const file of files) {
  const startTime = performance.now();
  const reading = await readPhotoFile(file);
  const elapsedMs = Math.round(performance.now() - startTime);
  process.stdout.write(`${JSON.stringify({ file, ...reading, elapsedMs })}\n`);
}
await reader.close();
