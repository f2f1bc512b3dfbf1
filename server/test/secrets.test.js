import { createEmailAddress, createPassword, extractOneTimeCode } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const DUMP_SQL = `
  SELECT query_to_xml(format('TABLE %I.%I', schemaname, tablename), true, true, '') AS content
  FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`;

const harness = setUpHarness();
let secrets;
let databaseDump;
let log;
let admin;

// Sends credentials through each code path that handles them, the failing ones included.
beforeAll(async () => {
  await harness.restartServer({ LOG_LEVEL: 'debug' });
  const company = await harness.createCompany();
  ({ admin } = company);
  const dumpDatabase = async () => JSON.stringify(await harness.database.query(DUMP_SQL));

  const email = createEmailAddress();
  const mailbox = harness.getMailbox(email);
  mailbox.rejectNext(1);
  const release = mailbox.holdNext();
  const invitation = company.inviteUser({ email });
  await mailbox.waitForAttempts(1);
  databaseDump = await dumpDatabase();
  release();

  const { code } = await invitation;
  const operator = harness.createClient();
  await operator.requestLogin({ email, password: code }).expect(428);
  const { password, token } = await operator.activate({ email, code });
  const [newPassword, wrongPassword] = [createPassword(), createPassword()];
  await operator.post('/auth/password', { currentPassword: password, newPassword }).expect(204);
  await operator.requestLogin({ email, password: wrongPassword }).expect(401);
  await operator.post('/auth/login').type('json').send(`{"password":${password}}`).expect(400);
  await operator.get(`/sync?token=${token}`).expect(200);
  databaseDump += await dumpDatabase();

  await harness.database.startOutage();
  await operator.requestLogin({ email, password: newPassword }).expect(503);
  await operator.get('/sync').expect(503);
  await harness.database.endOutage();

  log = (await harness.server.stop('SIGTERM')).output;
  const codes = mailbox.attempts.map(({ text }) => extractOneTimeCode(text));
  secrets = [
    ...[admin.password, password, newPassword, wrongPassword, admin.token, token],
    ...codes.flatMap((sentCode) => [sentCode, sentCode.replaceAll('-', '')]),
  ];
});

it('logs no token, password or one-time code', () => {
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

it('stores no token, password or one-time code in plaintext, the job table included', () => {
  expect(databaseDump).toContain('invitationId');
  expect(secrets.filter((secret) => databaseDump.includes(secret))).toEqual([]);
});

it('hashes passwords with argon2id', () => {
  expect(databaseDump).toContain('<password_hash>$argon2id$');
});

describe('the log', () => {
  const listEntries = () => log.match(/^\{.*\}$/gm).map((line) => JSON.parse(line));

  it('has a line for each request', () => {
    expect(listEntries()).toContainEqual(
      expect.objectContaining({
        method: 'GET',
        path: '/sync',
        statusCode: 200,
        uid: admin.user.uid,
      }),
    );
  });

  it('gives the cause of an SMTP failure', () => {
    const entry = listEntries().find(({ msg }) => msg === 'SMTP delivery failed');

    expect(entry.err.message).toContain('Mailbox unavailable');
  });
});
