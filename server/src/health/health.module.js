import { Module } from '@nestjs/common';
import { TerminusModule } from '@nestjs/terminus';

import { HealthController } from './health.controller.js';

/** The health check for a load balancer or a monitor. */
@Module({ imports: [TerminusModule], controllers: [HealthController] })
export class HealthModule {}
