import { LIMITS } from '@kantari/core';
import { Catch, HttpException, Logger } from '@nestjs/common';

import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable.js';
import { ApiError, createInvalidInputError } from './apiError.js';

const toApiError = (error) => {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable');
  }
  // Nest throws an HttpException, and Express middleware an error with a `status`.
  const statusCode = error instanceof HttpException ? error.getStatus() : error.status;
  if (statusCode === 404) return new ApiError(404, 'not_found', error.message);
  if (statusCode === 413) {
    return new ApiError(413, 'body_too_large', `JSON body exceeds ${LIMITS.maxJsonBytes} bytes`);
  }
  if (statusCode >= 400 && statusCode < 500) {
    return createInvalidInputError([{ message: error.message }]);
  }
  return new ApiError(500, 'internal_error', 'Unexpected server error');
};

/** Answers every failure in the API's error format. */
@Catch()
export class ApiErrorFilter {
  logger = new Logger(ApiErrorFilter.name);

  /**
   * @param {Error} error
   * @param {import('@nestjs/common').ArgumentsHost} host
   */
  catch(error, host) {
    const response = host.switchToHttp().getResponse();
    const apiError = toApiError(error);
    // A client error is not logged, because a parser's message can quote a password.
    if (apiError !== error && apiError.getStatus() >= 500) {
      this.logger.error({ msg: 'Request failed', err: error });
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError.retryAfterSeconds) response.set('Retry-After', apiError.retryAfterSeconds);
    response.status(apiError.getStatus()).type('json').json(apiError.getResponse());
  }
}
