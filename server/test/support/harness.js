import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ApiClient } from './apiClient.js';
import { createDatabase } from './database.js';
import { createEmailAddress, extractOneTimeCode } from './fixtures.js';
import { runScript, startServer } from './processes.js';
import { startSmtpServer } from './smtpServer.js';
import { TestCompany } from './testCompany.js';
import { waitUntil } from './waitUntil.js';

/** The built server in its own process, with its own database, media directory and SMTP server. */
class Harness {
  servers = [];

  async start() {
    this.database = await createDatabase();
    this.smtp = await startSmtpServer();
    this.mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kantari-media-'));
    this.environment = {
      DATABASE_URL: this.database.url,
      SMTP_URL: this.smtp.url,
      MAIL_FROM: 'receipts@mill.example',
      MEDIA_DIRECTORY: this.mediaDirectory,
      EMAIL_RETRY_DELAY_SECONDS: '0',
    };
    await this.runScript('migrate');
    this.server = await this.addServer();
  }

  async stop() {
    await Promise.all(this.servers.map((server) => server.stop()));
    await this.smtp?.close();
    await this.database?.drop();
    if (this.mediaDirectory) await rm(this.mediaDirectory, { recursive: true });
  }

  /**
   * @param {Record<string, string>} [environment]
   * @returns {Promise<import('./processes.js').ServerProcess>} Another process on the same data.
   */
  async addServer(environment) {
    const server = await startServer({ ...this.environment, ...environment });
    this.servers.push(server);
    return server;
  }

  /**
   * Kills the server that the clients use and starts another.
   * @param {Record<string, string>} [environment]
   */
  async restartServer(environment) {
    await this.server.stop();
    this.server = await this.addServer(environment);
  }

  /**
   * @param {string} scriptName
   * @param {string[]} [flags]
   * @returns {Promise<string>} Its output. Rejects unless the exit status is 0.
   */
  async runScript(scriptName, flags = []) {
    const { exitCode, output } = await runScript(scriptName, flags, {
      DATABASE_URL: this.database.url,
    });
    if (exitCode !== 0) throw new Error(`${scriptName} exited with status ${exitCode}:\n${output}`);
    return output;
  }

  /** Resolves once the background jobs have finished, so that no further email can arrive. */
  async waitForJobs() {
    await waitUntil(async () => (await this.database.query('SELECT FROM pgboss.job')).length === 0);
  }

  /** Ages the jobs by two minutes, past their retry delay and the expiry of an abandoned run. */
  async advanceJobClock() {
    await this.database.query(`
      UPDATE pgboss.job SET
        start_after = start_after - interval '2 minutes',
        started_on = started_on - interval '2 minutes'`);
  }

  /**
   * @param {string} address
   * @returns {import('./smtpServer.js').Mailbox}
   */
  getMailbox(address) {
    return this.smtp.getMailbox(address);
  }

  /** @returns {ApiClient} A new phone that has not signed in. */
  createClient() {
    return new ApiClient(() => this.server.url);
  }

  /**
   * @param {Record<string, string>} [overrides] Flags of `create-company`.
   * @returns {Promise<TestCompany>}
   */
  async createCompany(overrides) {
    const flags = {
      name: 'Messinia Olive Mill',
      vat: '147258367',
      language: 'en',
      'admin-email': createEmailAddress(),
      'admin-name': 'Eleni Karra',
      ...overrides,
    };
    const output = await this.runScript(
      'create-company',
      Object.entries(flags).map(([name, value]) => `--${name}=${value}`),
    );
    const invitation = { email: flags['admin-email'], code: extractOneTimeCode(output) };
    const admin = await this.createClient().activate(invitation);
    const { products } = await admin.getSyncPage();
    return new TestCompany(this, admin, products);
  }
}

/** @returns {Harness} Started before the tests of the calling file, and stopped after them. */
export const setUpHarness = () => {
  const harness = new Harness();
  beforeAll(() => harness.start());
  afterAll(() => harness.stop());
  return harness;
};
