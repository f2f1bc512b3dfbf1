import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { completeSetupSteps, serializeCompany } from './companies.store.js';

/** Changes the caller's own company. */
@Injectable()
@Dependencies(TransactionsService)
export class CompaniesService {
  constructor(transactions) {
    this.transactions = transactions;
  }

  updateCompany({ companyId }, input) {
    return this.transactions.write(companyId, async (context) => {
      const { version, transaction } = context;
      const company = await completeSetupSteps(context, ['company_details']);
      return serializeCompany(await company.update({ ...input, version }, { transaction }));
    });
  }

  addSetupSteps({ companyId }, steps) {
    return this.transactions.write(companyId, async (context) =>
      serializeCompany(await completeSetupSteps(context, steps)),
    );
  }
}
