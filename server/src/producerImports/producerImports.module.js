import { Module } from '@nestjs/common';

import { ProducerImportsController } from './producerImports.controller.js';
import { ProducerImportsService } from './producerImports.service.js';

/** Previews and saves producer imports. */
@Module({ controllers: [ProducerImportsController], providers: [ProducerImportsService] })
export class ProducerImportsModule {}
