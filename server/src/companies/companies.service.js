import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { completeSetupSteps, serializeCompany } from './companies.store.js';

/** @import { Company, companyInputSchema } from '@kantari/core' */
/** @import * as z from 'zod' */

/** Changes the caller's own company. */
@Injectable()
@Dependencies(TransactionsService)
export class CompaniesService {
  constructor(transactions) {
    this.transactions = transactions;
  }

  /**
   * @param {{companyId: string}} caller
   * @param {z.infer<typeof companyInputSchema>} input
   * @returns {Promise<Company>}
   */
  updateCompany({ companyId }, input) {
    return this.transactions.write(companyId, async (context) => {
      const { version, transaction } = context;
      const company = await completeSetupSteps(context, ['company_details']);
      return serializeCompany(await company.update({ ...input, version }, { transaction }));
    });
  }

  /**
   * @param {{companyId: string}} caller
   * @param {string[]} steps
   * @returns {Promise<Company>}
   */
  addSetupSteps({ companyId }, steps) {
    return this.transactions.write(companyId, async (context) =>
      serializeCompany(await completeSetupSteps(context, steps)),
    );
  }
}
