import { Module } from '@nestjs/common';

import { ProducersController } from './producers.controller.js';
import { ProducersService } from './producers.service.js';

/** The producer list. */
@Module({ controllers: [ProducersController], providers: [ProducersService] })
export class ProducersModule {}
