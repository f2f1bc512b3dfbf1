import { startBackend } from '../support/harness/backend.mjs';
import { runSimulation } from './runSimulation';

const SIMULATION_TIMEOUT_MS = 600_000;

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
  'fault.droppedRequest',
  'fault.droppedResponse',
  'fault.duplicatedRequest',
  'fault.errorAfterCommit',
  'fault.errorBeforeCommit',
  'fault.failedWrite',
  'fault.issueWhileOffline',
  'fault.issueWithWrongClock',
  'fault.restart',
  'fault.revokedSession',
  'replay.correction',
  'replay.receipt',
];

describe.each([
  { title: 'one server', options: { seed: 1, runCount: 18 }, eventNames: EVENT_NAMES },
  {
    title: 'two servers on one database and media directory',
    options: { seed: 101, runCount: 18, serverCount: 2 },
    eventNames: [...EVENT_NAMES, 'response.server1', 'response.server2'],
  },
  {
    title: 'two servers that are killed and lose their database connections',
    options: { seed: 201, runCount: 12, serverCount: 2, hasOutages: true },
    eventNames: ['action.issue', 'fault.killedServer', 'fault.cutConnection'],
  },
])('three phones and $title', ({ options, eventNames }) => {
  let report;

  beforeAll(async () => {
    const backend = await startBackend();
    report = await runSimulation(backend, options).finally(backend.stop);
  }, SIMULATION_TIMEOUT_MS);

  it('keep every invariant in every run', () => {
    expect(report).toMatchObject({ failures: [], passedRunCount: options.runCount });
  });

  it('meet every kind of action and fault', () => {
    expect(eventNames.filter((name) => !report.eventCounts[name])).toEqual([]);
  });
});
