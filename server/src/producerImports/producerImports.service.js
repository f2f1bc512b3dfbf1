import { Dependencies, Injectable } from '@nestjs/common';
import PQueue from 'p-queue';

import { completeSetupSteps } from '../companies/companies.store.js';
import { TransactionsService } from '../database/transactions.service.js';
import { ApiError } from '../http/apiError.js';
import { findLiveProducers, saveProducers } from '../producers/producers.store.js';
import { parseInChildProcess } from './parseInChildProcess.js';
import { planImport } from './planImport.js';

const MAX_PARSER_COUNT = 2;

/** Imports producers from a spreadsheet. No state is kept between the preview and the save. */
@Injectable()
@Dependencies(TransactionsService)
export class ProducerImportsService {
  constructor(transactions) {
    this.transactions = transactions;
    this.parserQueue = new PQueue({ concurrency: MAX_PARSER_COUNT });
  }

  parseFile(bytes) {
    return this.parserQueue.add(() => parseInChildProcess(bytes));
  }

  async previewImport({ companyId }, bytes, { missingVatStatus }) {
    const parsedFile = await this.parseFile(bytes);
    return planImport(parsedFile, await findLiveProducers({ companyId }), missingVatStatus).report;
  }

  async saveImport({ companyId }, bytes, { missingVatStatus }) {
    const parsedFile = await this.parseFile(bytes);
    return this.transactions.write(companyId, async (context) => {
      const existingProducers = await findLiveProducers(context);
      const { report, producers } = planImport(parsedFile, existingProducers, missingVatStatus);
      if (report.missingVatStatusCount > 0 && !missingVatStatus) {
        throw new ApiError(
          422,
          'import_vat_status_required',
          `missingVatStatus is required: ${report.missingVatStatusCount} new rows have no VAT status`,
        );
      }
      await saveProducers(context, producers);
      if (producers.length + report.unchangedCount > 0) {
        await completeSetupSteps(context, ['import_producers']);
      }
      return report;
    });
  }
}
