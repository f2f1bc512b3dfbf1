import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { JobsService, QUEUES } from '../jobs/jobs.service.js';
import { getReceipt, updateReceipt } from '../receipts/receipts.store.js';
import { needsReading } from '../receipts/receiptWriter.service.js';
import { ReadingService } from './reading.service.js';

const applyReadings = (receipt, readingsByWeighingId) => ({
  ...receipt,
  weighings: receipt.weighings.map((weighing) => {
    const reading = readingsByWeighingId.get(weighing.id);
    return reading
      ? { ...weighing, readKg: reading.readKg, readConfidence: reading.confidence }
      : weighing;
  }),
});

/** Reads the photos that were taken offline. It never changes a confirmed weight. */
@Injectable()
@Dependencies(TransactionsService, JobsService, ReadingService)
export class LateReadingWorker {
  constructor(transactions, jobs, reading) {
    this.transactions = transactions;
    this.jobs = jobs;
    this.reading = reading;
  }

  onApplicationBootstrap() {
    this.jobs.startWorker({
      queueName: QUEUES.lateReading,
      // One photo at a time, so the reader always has a thread for an operator who is waiting.
      concurrency: 1,
      handleJob: ({ data }) => this.#readReceiptPhotos(data),
    });
  }

  async #readReceiptPhotos({ companyId, receiptId }) {
    const { weighings } = await this.transactions.read(companyId, (context) =>
      getReceipt(context, receiptId),
    );
    const readingsByWeighingId = new Map();
    for (const { id, photoChecksum } of weighings.filter(needsReading)) {
      readingsByWeighingId.set(id, await this.reading.readPhoto({ companyId }, photoChecksum));
    }
    if (readingsByWeighingId.size === 0) return;

    await this.transactions.write(companyId, async (context) => {
      const stored = await getReceipt(context, receiptId);
      await updateReceipt(context, stored, applyReadings(stored, readingsByWeighingId));
    });
  }
}
