import { Catch, ServiceUnavailableException } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';

/** Answers a failed check with Terminus's report instead of the API's error format. */
@Catch(ServiceUnavailableException)
export class HealthReportFilter extends BaseExceptionFilter {}
