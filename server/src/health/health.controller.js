import { Controller, Dependencies, Get, UseFilters } from '@nestjs/common';
import { HealthCheck, HealthCheckService, SequelizeHealthIndicator } from '@nestjs/terminus';

import { Public } from '../http/decorators.js';
import { HealthReportFilter } from './healthReport.filter.js';

const PING_TIMEOUT_MS = 3000;

/** Reports whether this process can reach the database. */
@Controller('health')
@UseFilters(HealthReportFilter)
@Dependencies(HealthCheckService, SequelizeHealthIndicator)
export class HealthController {
  constructor(health, database) {
    this.health = health;
    this.database = database;
  }

  /** @returns {Promise<import('@nestjs/terminus').HealthCheckResult>} */
  @Get()
  @Public()
  @HealthCheck()
  checkHealth() {
    return this.health.check([
      () => this.database.pingCheck('database', { timeout: PING_TIMEOUT_MS }),
    ]);
  }
}
