import { Module } from '@nestjs/common';

import { CompaniesController } from './companies.controller.js';
import { CompaniesService } from './companies.service.js';

/** Company settings. */
@Module({ controllers: [CompaniesController], providers: [CompaniesService] })
export class CompaniesModule {}
