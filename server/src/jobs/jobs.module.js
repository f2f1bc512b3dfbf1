import { Module } from '@nestjs/common';

import { JobsService } from './jobs.service.js';

/** The job queues. */
@Module({ providers: [JobsService], exports: [JobsService] })
export class JobsModule {}
