import fc from 'fast-check';

import { commandsArbitrary } from './commands';
import { openCompanyFactory } from './companyFactory';
import { checkInvariants } from './invariants';
import { createModel } from './model';
import { startOutages } from './outages';
import { openSystem } from './system';

// A run spends much of its time waiting for the server's job queues.
const CONCURRENT_RUN_COUNT = 6;
const SHRINK_TIMEOUT_MS = 60_000;

const executeCommands = async (commands, company, countEvent) => {
  const model = createModel();
  const system = openSystem(company, countEvent);
  try {
    await system.syncPhones();
    await fc.asyncModelRun(() => ({ model, real: system }), commands);
    await system.converge();
    await checkInvariants(model, system);
  } finally {
    await system.close();
  }
};

const describeFailure = ({ seed, counterexample, errorInstance }) =>
  [
    `The run with seed=${seed} failed. Repeat it with --runs 1 --seed ${seed}`,
    `Commands: ${counterexample}`,
    errorInstance.stack,
  ].join('\n');

/**
 * Runs random command sequences, each in a company of its own, and stops after a failure.
 * @param {import('../support/harness/backend.mjs').TestBackend} backend
 * @param {object} options
 * @param {number} options.runCount
 * @param {number} options.seed Of the first run. Each further run takes the next integer.
 * @param {number} [options.serverCount] Server processes on the one database and media directory.
 * @param {boolean} [options.hasOutages] Whether to kill servers and cut their database connections.
 * @param {(passedRunCount: number) => void} [options.onRunPassed]
 * @returns {Promise<{passedRunCount: number, failures: string[], eventCounts: Record<string, number>}>}
 *   `eventCounts` has the actions that succeeded and the faults that fired.
 */
export const runSimulation = async (
  backend,
  { runCount, seed, serverCount = 1, hasOutages = false, onRunPassed },
) => {
  const report = { passedRunCount: 0, failures: [], eventCounts: {} };
  const countEvent = (name) => {
    report.eventCounts[name] = (report.eventCounts[name] ?? 0) + 1;
  };
  const seeds = Array.from({ length: runCount }, (_, index) => seed + index);

  const runRemainingSeeds = async (property) => {
    while (seeds.length > 0 && report.failures.length === 0) {
      const result = await fc.check(property, {
        seed: seeds.shift(),
        numRuns: 1,
        // The first run of a seed is otherwise biased toward short sequences.
        unbiased: true,
        skipAllAfterTimeLimit: SHRINK_TIMEOUT_MS,
      });
      if (result.failed) {
        report.failures.push(describeFailure(result));
      } else {
        report.passedRunCount += 1;
        onRunPassed?.(report.passedRunCount);
      }
    }
  };

  const servers = [backend.server];
  while (servers.length < serverCount) servers.push(await backend.addServer());
  const companyFactory = await openCompanyFactory(backend, servers);
  const property = fc.asyncProperty(commandsArbitrary, async (commands) =>
    executeCommands(commands, await companyFactory.createCompany(), countEvent),
  );

  const stopOutages = hasOutages ? startOutages(backend, servers, countEvent) : null;
  await Promise.all(
    Array.from({ length: CONCURRENT_RUN_COUNT }, () => runRemainingSeeds(property)),
  );
  await companyFactory.close();
  await stopOutages?.();
  return report;
};
