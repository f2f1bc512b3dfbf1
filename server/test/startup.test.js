import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseConfig } from '../src/config/config.js';
import { createDatabase } from './support/database.js';
import { createPassword } from './support/fixtures.js';
import { runScript } from './support/processes.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://kantari@database.invalid/kantari',
  SMTP_URL: 'smtps://mail.invalid',
  MAIL_FROM: 'Olive Mill <receipts@mill.example>',
  MEDIA_DIRECTORY: '/var/lib/kantari/media',
};

describe('configuration', () => {
  it('listens on the loopback address and trusts no proxy by default', () => {
    expect(parseConfig({ ...REQUIRED_SETTINGS, PORT: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustedProxies: [],
      emailRetryDelaySeconds: 60,
      logLevel: 'info',
    });
  });

  it('splits the list of trusted proxies', () => {
    const config = parseConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: 'loopback, 10.0.0.0/8' });

    expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8']);
  });

  it.each([
    ['DATABASE_URL', 'mysql://database.invalid/kantari'],
    ['SMTP_URL', 'mail.invalid:587'],
    ['MAIL_FROM', 'Olive Mill'],
    ['MEDIA_DIRECTORY', ''],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'true'],
    ['EMAIL_RETRY_DELAY_SECONDS', 'soon'],
    ['LOG_LEVEL', 'loud'],
  ])('names %s when it is %p', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name}: `);
  });
});

describe('start-up', () => {
  let database;
  let settings;

  beforeAll(async () => {
    database = await createDatabase();
    const MEDIA_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'kantari-media-'));
    settings = { ...REQUIRED_SETTINGS, DATABASE_URL: database.url, MEDIA_DIRECTORY };
  });

  afterAll(async () => {
    await database.drop();
    await rm(settings.MEDIA_DIRECTORY, { recursive: true });
  });

  it('has no default for the database, the mail server, the sender or the media', async () => {
    const { exitCode, output } = await runScript('start', [], {});

    expect(exitCode).toBe(1);
    expect(output.match(/[A-Z_]{5,}/g)).toEqual(Object.keys(REQUIRED_SETTINGS));
  });

  it('fails on a database that has not been migrated', async () => {
    expect(await runScript('start', [], settings)).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Run "npm run migrate" first'),
    });
  });

  it('leaves such a database ready to be migrated', async () => {
    await runScript('start', [], settings);

    expect(await database.query("SELECT FROM pg_namespace WHERE nspname = 'pgboss'")).toEqual([]);
  });

  it('names DATABASE_URL, but not its password, when it cannot connect', async () => {
    const url = new URL(database.url);
    url.pathname += '_missing';
    url.password = createPassword();

    const { output } = await runScript('start', [], { ...settings, DATABASE_URL: url.href });

    expect(output).toContain('Cannot connect to PostgreSQL at DATABASE_URL');
    expect(output).not.toContain(url.password);
  });
});
