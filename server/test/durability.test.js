import { getOutcome } from './support/apiClient.js';
import { setUpHarness } from './support/harness.js';
import { waitUntil } from './support/waitUntil.js';

const harness = setUpHarness();
let company;
let admin;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

afterEach(() => harness.waitForJobs());

const startHeldEmail = async () => {
  const producer = await admin.addProducer();
  const mailbox = harness.getMailbox(producer.email);
  const release = mailbox.holdNext();
  const { id } = await company.issueReceipt({ producerId: producer.id });
  await mailbox.waitForAttempts(1);
  return { id, mailbox, release };
};

// The request stops at its last statement, after it has taken a number and enqueued the email.
const startBlockedRequest = async (input) => {
  const connection = await harness.database.connect();
  await connection.query('BEGIN; LOCK TABLE weighings');
  const outcome = getOutcome(admin.post('/receipts', input)).catch(({ code }) => code);
  await waitUntil(async () => {
    const { rowCount } = await connection.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  });
  return { outcome, release: () => connection.end() };
};

describe('a killed process', () => {
  it('uses no number and sends no email for the request that it was handling', async () => {
    const producer = await admin.addProducer();
    const overrides = { producerId: producer.id, issuedAt: '2001-06-01T10:00:00.000Z' };
    const input = await company.buildReceiptInput(overrides);
    const { release } = await startBlockedRequest(input);
    await harness.restartServer();
    await release();

    const receipt = await admin.postForReceipt('/receipts', input);
    await harness.waitForJobs();

    expect(receipt.number).toBe(1);
    expect(harness.getMailbox(producer.email).emails).toHaveLength(1);
  });

  it('has its unfinished email sent within minutes, with the same Message-ID', async () => {
    const { id, mailbox } = await startHeldEmail();

    await harness.restartServer();
    await harness.advanceJobClock();

    await admin.waitForEmailState(id, 'sent');
    expect(mailbox.attempts[1].messageId).toBe(mailbox.attempts[0].messageId);
  });
});

describe('SIGTERM', () => {
  const terminateServer = async () => {
    const exit = harness.server.stop('SIGTERM');
    await waitUntil(() => harness.server.getOutput().includes('Server stopping'));
    return { exit };
  };

  afterEach(() => harness.restartServer());

  it('lets a running request finish', async () => {
    const { outcome, release } = await startBlockedRequest(await company.buildReceiptInput());

    const { exit } = await terminateServer();
    await release();

    expect(await outcome).toBe('200');
    expect((await exit).exitCode).toBe(0);
  });

  it('lets a running email finish', async () => {
    const { id, release } = await startHeldEmail();

    const { exit } = await terminateServer();
    release();
    await exit;

    const rows = await harness.database.query('SELECT email_state FROM receipts WHERE id = $1', [
      id,
    ]);
    expect(rows).toEqual([{ email_state: 'sent' }]);
  });
});

describe('a database outage', () => {
  afterEach(() => harness.database.endOutage());

  it('is a 503 and not a sign-out', async () => {
    await harness.database.startOutage();

    expect(await getOutcome(admin.get('/sync'))).toBe('503 database_unavailable');
    expect(await getOutcome(admin.requestLogin(admin))).toBe('503 database_unavailable');
  });

  it('fails the health check until it ends', async () => {
    await harness.database.startOutage();
    expect(await getOutcome(admin.get('/health'))).toBe('503');

    await harness.database.endOutage();
    expect(await getOutcome(admin.get('/health'))).toBe('200');
  });

  it('fails a running request such that its retry gets the same number', async () => {
    const input = await company.buildReceiptInput({ issuedAt: '2002-06-01T10:00:00.000Z' });
    const { outcome, release } = await startBlockedRequest(input);

    await harness.database.startOutage();
    expect(await outcome).toBe('503 database_unavailable');
    await release();
    await harness.database.endOutage();

    expect((await admin.postForReceipt('/receipts', input)).number).toBe(1);
  });

  it('does not lose the outcome of an email that SMTP accepted meanwhile', async () => {
    const { id, release } = await startHeldEmail();
    await harness.database.startOutage();
    release();
    await waitUntil(() => harness.server.getOutput().includes('Job failed'));

    await harness.database.endOutage();
    await harness.advanceJobClock();
    await harness.waitForJobs();

    expect((await admin.getReceipt(id)).status).toBe('sent');
  });
});

it('doubles the delay after each SMTP failure', async () => {
  await harness.restartServer({ EMAIL_RETRY_DELAY_SECONDS: '50' });
  const producer = await admin.addProducer();
  harness.getMailbox(producer.email).rejectNext(2);
  const skipRetryDelay = async (attemptCount) => {
    const { delaySeconds } = await waitUntil(async () => {
      const [job] = await harness.database.query(
        `SELECT extract(epoch FROM start_after - created_on)::int AS "delaySeconds"
         FROM pgboss.job WHERE data @> $1`,
        [{ attemptCount }],
      );
      return job;
    });
    await harness.advanceJobClock();
    return delaySeconds;
  };

  await company.issueReceipt({ producerId: producer.id });

  expect([await skipRetryDelay(1), await skipRetryDelay(2)]).toEqual([50, 100]);
});
