import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { MailModule } from '../mail/mail.module.js';
import { MediaModule } from '../media/media.module.js';
import { ReceiptEmailWorker } from './receiptEmail.worker.js';
import { ReceiptPdfService } from './receiptPdf.service.js';
import { ReceiptsController } from './receipts.controller.js';
import { ReceiptsService } from './receipts.service.js';
import { ReceiptWriterService } from './receiptWriter.service.js';

/** Receipts with their corrections, PDF and email. */
@Module({
  imports: [JobsModule, MailModule, MediaModule],
  controllers: [ReceiptsController],
  providers: [ReceiptsService, ReceiptWriterService, ReceiptPdfService, ReceiptEmailWorker],
  exports: [ReceiptWriterService],
})
export class ReceiptsModule {}
