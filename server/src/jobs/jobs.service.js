import { setTimeout as delay } from 'node:timers/promises';

import { Dependencies, Injectable, Logger } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { Sequelize } from 'sequelize-typescript';

import { CONFIG } from '../config/config.js';
import { CONNECTION_TIMEOUTS } from '../database/sequelizeOptions.js';

/** A migration creates each queue. */
export const QUEUES = {
  receiptEmail: 'receipt-email',
  invitationEmail: 'invitation-email',
  revocationEmail: 'revocation-email',
  lateReading: 'late-reading',
};

const POLL_INTERVAL_MS = 500;
const MAINTENANCE_INTERVAL_SECONDS = 5;

// A job runs again if its handler throws, or if its process has not finished it by the expiry.
const JOB_OPTIONS = {
  expireInSeconds: 90,
  retryDelay: 15,
  retryLimit: 2 ** 31 - 1,
  retentionDays: 365,
};

/** @typedef {{id: string, name: string, data: object}} Job */

/** Background jobs in PostgreSQL. Each runs at least once, in any of the server processes. */
@Injectable()
@Dependencies(CONFIG, Sequelize)
export class JobsService {
  logger = new Logger(JobsService.name);

  workers = [];

  isStopping = false;

  constructor({ databaseUrl }, sequelize) {
    this.sequelize = sequelize;
    this.boss = new PgBoss({
      ...CONNECTION_TIMEOUTS,
      connectionString: databaseUrl,
      application_name: 'kantari-jobs',
      max: 3,
      schedule: false,
      maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    });
    this.boss.on('error', (err) => this.logger.error({ msg: 'Job queue error', err }));
  }

  async onModuleInit() {
    await this.boss.start();
  }

  async onModuleDestroy() {
    this.isStopping = true;
    await Promise.all(this.workers);
    await this.boss.stop({ graceful: false });
  }

  /**
   * Adds a job that exists only if the transaction commits.
   * @param {{transaction: import('sequelize').Transaction}} context
   * @param {string} queueName
   * @param {object} data
   * @param {number} [delaySeconds]
   * @returns {Promise<void>}
   */
  async enqueue({ transaction }, queueName, data, delaySeconds = 0) {
    const db = this.#createExecutor(transaction);
    await this.boss.send(queueName, data, { ...JOB_OPTIONS, startAfter: delaySeconds, db });
  }

  /**
   * Atomically replaces a running job with a later one.
   * @param {Job} job
   * @param {object} data
   * @param {number} delaySeconds
   * @returns {Promise<void>}
   */
  reschedule(job, data, delaySeconds) {
    return this.sequelize.transaction(async (transaction) => {
      const db = this.#createExecutor(transaction);
      const { affected } = await this.boss.deleteJob(job.name, job.id, { db });
      if (affected > 0) await this.enqueue({ transaction }, job.name, data, delaySeconds);
    });
  }

  /**
   * Handles the jobs of a queue until shutdown.
   * @param {{queueName: string, concurrency: number, handleJob: (job: Job) => Promise<void>}} worker
   */
  startWorker(worker) {
    this.workers.push(this.#pollQueue(worker));
  }

  // pg-boss's own worker waits for a whole batch and then for the polling interval. This loop
  // refills each free slot at once, so a backlog drains at the speed of its handler.
  async #pollQueue({ queueName, concurrency, handleJob }) {
    const runs = new Set();
    while (!this.isStopping) {
      // `fetch` resolves to an empty list while the database is unreachable.
      const jobs = await this.boss.fetch(queueName, { batchSize: concurrency - runs.size });
      for (const job of jobs) {
        const run = this.#runJob(job, handleJob).then(() => runs.delete(run));
        runs.add(run);
      }
      if (jobs.length === 0) await delay(POLL_INTERVAL_MS);
      if (runs.size === concurrency) await Promise.race(runs);
    }
    await Promise.all(runs);
  }

  async #runJob(job, handleJob) {
    const logFailure = (err) =>
      this.logger.error({ msg: 'Job failed', queueName: job.name, jobId: job.id, err });
    try {
      await handleJob(job);
      await this.boss.deleteJob(job.name, job.id);
    } catch (error) {
      logFailure(error);
      await this.boss.fail(job.name, job.id).catch(logFailure);
    }
  }

  #createExecutor(transaction) {
    return {
      executeSql: async (sql, values) => {
        const bind = values.map((value) => value ?? null);
        const [rows] = await this.sequelize.query(sql, { bind, transaction });
        return { rows };
      },
    };
  }
}
