import { Module } from '@nestjs/common';

import { AuthModule } from './auth/auth.module.js';
import { CompaniesModule } from './companies/companies.module.js';
import { CONFIG } from './config/config.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { NoticesModule } from './notices/notices.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { ProducerImportsModule } from './producerImports/producerImports.module.js';
import { ProducersModule } from './producers/producers.module.js';
import { ProductsModule } from './products/products.module.js';
import { ReadingModule } from './reading/reading.module.js';
import { ReceiptsModule } from './receipts/receipts.module.js';
import { SyncModule } from './sync/sync.module.js';
import { UsersModule } from './users/users.module.js';

/** The whole server. */
@Module({
  imports: [
    DatabaseModule,
    HealthModule,
    AuthModule,
    SyncModule,
    ProducersModule,
    ReceiptsModule,
    PhotosModule,
    ReadingModule,
    CompaniesModule,
    ProductsModule,
    UsersModule,
    NoticesModule,
    ProducerImportsModule,
  ],
})
export class AppModule {
  /**
   * @param {import('./config/config.js').Config} config
   * @returns {import('@nestjs/common').DynamicModule}
   */
  static register(config) {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: CONFIG, useValue: config }],
      exports: [CONFIG],
    };
  }
}
