import fc from 'fast-check';

import { PHONE_COUNT } from '../companyFactory';
import { FAULT_COMMANDS } from './faults';
import { PRODUCER_COMMANDS } from './producers';
import { RECEIPT_COMMANDS } from './receipts';

const MAX_COMMAND_COUNT = 70;
const COMMAND_DURATION_MS = 10_000;

/**
 * @typedef {import('../system').System & {model: import('../model').Model, phone: import('../phone').SimulatedPhone}} CommandContext
 */

/**
 * @typedef {object} CommandDefinition
 * @property {number} weight Relative frequency.
 * @property {Record<string, fc.Arbitrary<unknown>>} [parameters]
 * @property {(context: CommandContext, parameters: object) => unknown} execute
 */

const requireSession = (definition) => ({
  ...definition,
  execute: async (context, parameters) => {
    if (await context.phone.ensureSignedIn()) await definition.execute(context, parameters);
  },
});

const createCommand = (name, execute, parameters) => ({
  check: () => true,
  run: async (model, system) => {
    const phone = system.phones[parameters.phoneIndex];
    phone.clock.advanceTime(COMMAND_DURATION_MS);
    await execute({ ...system, model, phone }, parameters);
    // The next command meets this phone's background sync at a random stage.
    for (let step = 0; step < parameters.syncStepCount; step += 1) {
      await phone.network.waitForResponses();
    }
  },
  toString: () => `\n  ${name} ${JSON.stringify(parameters)}`,
});

const toWeightedArbitrary = (name, { weight, parameters, execute }) => ({
  weight,
  arbitrary: fc
    .record({ phoneIndex: fc.nat(PHONE_COUNT - 1), syncStepCount: fc.nat(12), ...parameters })
    .map((values) => createCommand(name, execute, values)),
});

const commandArbitrary = fc.oneof(
  ...Object.entries({ ...RECEIPT_COMMANDS, ...PRODUCER_COMMANDS }).map(([name, definition]) =>
    toWeightedArbitrary(name, requireSession(definition)),
  ),
  ...Object.entries(FAULT_COMMANDS).map(([name, definition]) =>
    toWeightedArbitrary(name, definition),
  ),
);

export const commandsArbitrary = fc.commands([commandArbitrary], {
  maxCommands: MAX_COMMAND_COUNT,
  size: 'max',
  disableReplayLog: true,
});
