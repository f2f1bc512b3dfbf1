import { Dependencies, Injectable } from '@nestjs/common';
import { Transaction } from 'sequelize';
import { Sequelize } from 'sequelize-typescript';

import { incrementVersion } from '../companies/companies.store.js';

/** @typedef {{companyId: string, transaction?: Transaction}} ReadContext */
/** @typedef {{companyId: string, transaction: Transaction, version: number}} WriteContext */

/** Opens the transactions in which a company's records are read and written. */
@Injectable()
@Dependencies(Sequelize)
export class TransactionsService {
  constructor(sequelize) {
    this.sequelize = sequelize;
  }

  /**
   * Runs `work` under the company's row lock, with the version to stamp on changed rows. The writes
   * of a company therefore commit in version order, which makes the version a safe sync cursor.
   * `work` must pass the transaction to each query, and do no PDF, image or SMTP work.
   * @template Result
   * @param {string} companyId
   * @param {(context: WriteContext) => Promise<Result>} work
   * @returns {Promise<Result>}
   */
  write(companyId, work) {
    return this.sequelize.transaction(async (transaction) => {
      const version = await incrementVersion({ companyId, transaction });
      return work({ companyId, transaction, version });
    });
  }

  /**
   * Runs `work` on one snapshot of the database, without blocking writers.
   * @template Result
   * @param {string} companyId
   * @param {(context: ReadContext) => Promise<Result>} work
   * @returns {Promise<Result>}
   */
  read(companyId, work) {
    return this.sequelize.transaction(
      { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
      (transaction) => work({ companyId, transaction }),
    );
  }
}
