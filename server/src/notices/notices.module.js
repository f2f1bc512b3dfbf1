import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { MailModule } from '../mail/mail.module.js';
import { NoticesController } from './notices.controller.js';
import { NoticesService } from './notices.service.js';
import { RevocationEmailWorker } from './revocationEmail.worker.js';

/** Notices about unsent work after a revocation. */
@Module({
  imports: [JobsModule, MailModule],
  controllers: [NoticesController],
  providers: [NoticesService, RevocationEmailWorker],
  exports: [NoticesService],
})
export class NoticesModule {}
