import { randomInt } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { build } from 'vite';
import * as z from 'zod';

import { buildServer } from '../../dev/services/server.mjs';
import { startBackend } from '../support/harness/backend.mjs';

const USAGE = 'npm run test:simulation -- [--runs N] [--seed S] [--servers N] [--outages]';
const PROGRESS_INTERVAL = 50;
const INTERRUPT_EXIT_CODE = 130;

const flagsSchema = z.object({
  runs: z.coerce.number().int().positive().default(100),
  seed: z.coerce
    .number()
    .pipe(z.int32())
    .default(() => randomInt(1_000_000_000)),
  servers: z.coerce.number().int().positive().default(1),
  outages: z.boolean().default(false),
});

const printLine = (text) => process.stdout.write(`${text}\n`);

const parseFlags = () => {
  const { values } = parseArgs({
    options: {
      runs: { type: 'string' },
      seed: { type: 'string' },
      servers: { type: 'string' },
      outages: { type: 'boolean' },
    },
  });
  const { data, error } = flagsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\nUsage: ${USAGE}`);
  return data;
};

// Node cannot load the app's modules, whose imports have no file extension. The bundle is inside
// the repository so that it resolves the installed packages.
const importSimulation = async () => {
  const outDir = path.resolve('build', `simulation-${process.pid}`);
  try {
    await build({
      configFile: false,
      logLevel: 'warn',
      build: { ssr: 'test/simulation/runSimulation.js', outDir },
    });
    return await import(pathToFileURL(path.join(outDir, 'runSimulation.mjs')));
  } finally {
    await rm(outDir, { recursive: true, force: true });
  }
};

const { runs, seed, servers, outages } = parseFlags();
const [{ runSimulation }] = await Promise.all([importSimulation(), buildServer()]);

const backend = await startBackend();
process.once('SIGINT', () => backend.stop().finally(() => process.exit(INTERRUPT_EXIT_CODE)));

printLine(`runs=${runs} seed=${seed} servers=${servers} outages=${outages}`);
const startTime = performance.now();
const { passedRunCount, failures, eventCounts } = await runSimulation(backend, {
  runCount: runs,
  seed,
  serverCount: servers,
  hasOutages: outages,
  onRunPassed: (count) => count % PROGRESS_INTERVAL === 0 && printLine(`${count} runs passed`),
}).finally(backend.stop);
const durationSeconds = Math.round((performance.now() - startTime) / 1000);

for (const name of Object.keys(eventCounts).sort()) {
  printLine(`${String(eventCounts[name]).padStart(8)} ${name}`);
}
failures.forEach(printLine);
printLine(`${passedRunCount} of ${runs} runs passed in ${durationSeconds} s`);
process.exitCode = failures.length > 0 ? 1 : 0;
