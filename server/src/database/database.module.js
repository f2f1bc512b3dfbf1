import { Dependencies, Global, Module } from '@nestjs/common';
import { SequelizeModule } from '@nestjs/sequelize';
import { Sequelize } from 'sequelize-typescript';

import { CONFIG } from '../config/config.js';
import { assertMigrated } from './assertMigrated.js';
import { createSequelizeOptions } from './sequelizeOptions.js';
import { TransactionsService } from './transactions.service.js';

/** The connection pool, the models and the company transactions. */
@Global()
@Module({
  imports: [
    SequelizeModule.forRootAsync({
      inject: [CONFIG],
      useFactory: ({ databaseUrl }) => ({ ...createSequelizeOptions(), uri: databaseUrl }),
    }),
  ],
  providers: [TransactionsService],
  exports: [TransactionsService],
})
@Dependencies(Sequelize)
export class DatabaseModule {
  constructor(sequelize) {
    this.sequelize = sequelize;
  }

  onModuleInit() {
    return assertMigrated(this.sequelize);
  }
}
