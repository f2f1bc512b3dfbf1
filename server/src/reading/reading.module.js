import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { MediaModule } from '../media/media.module.js';
import { LateReadingWorker } from './lateReading.worker.js';
import { ReadingController } from './reading.controller.js';
import { ReadingService } from './reading.service.js';

/** Reading of scale photos, on request and in the background. */
@Module({
  imports: [JobsModule, MediaModule],
  controllers: [ReadingController],
  providers: [ReadingService, LateReadingWorker],
})
export class ReadingModule {}
