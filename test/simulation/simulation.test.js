import { startBackend } from '../support/harness/backend.mjs';
import { runSimulation } from './runSimulation';

const SIMULATION_TIMEOUT_MS = 900_000;

const EVENT_NAMES = [
  'action.addProducer',
  'action.correct',
  'action.deleteProducer',
  'action.editProducer',
  'action.issue',
  'action.void',
  'fault.captivePortal',
  'fault.crashAfterWrite',
  'fault.crashBeforeWrite',
  'fault.cutConnection',
  'fault.droppedRequest',
  'fault.droppedResponse',
  'fault.duplicatedRequest',
  'fault.errorAfterCommit',
  'fault.errorBeforeCommit',
  'fault.failedWrite',
  'fault.issueWhileOffline',
  'fault.issueWithWrongClock',
  'fault.killedServer',
  'fault.restart',
  'fault.revokedSession',
  'replay.receipt',
  'response.server2',
];

const SCENARIOS = {
  'one server': { seed: 1, runCount: 12 },
  'two servers on one database and media directory': { seed: 13, runCount: 12, serverCount: 2 },
  'two servers that are killed and lose their database connections': {
    seed: 25,
    runCount: 6,
    serverCount: 2,
    hasOutages: true,
  },
};

const reports = {};

beforeAll(async () => {
  for (const [title, options] of Object.entries(SCENARIOS)) {
    const backend = await startBackend();
    reports[title] = await runSimulation(backend, options).finally(backend.stop);
  }
}, SIMULATION_TIMEOUT_MS);

it.each(Object.keys(SCENARIOS))('keeps every invariant with three phones and %s', (title) => {
  expect(reports[title]).toMatchObject({ failures: [], passedRunCount: SCENARIOS[title].runCount });
});

it('exercises every kind of action and fault', () => {
  const eventNames = Object.values(reports).flatMap(({ eventCounts }) => Object.keys(eventCounts));

  expect(EVENT_NAMES.filter((name) => !eventNames.includes(name))).toEqual([]);
});
