import { HttpException } from '@nestjs/common';
import * as z from 'zod';

const MAX_ISSUE_COUNT = 20;

export const apiErrorSchema = z.object({
  statusCode: z.int(),
  code: z.string(),
  message: z.string(),
  issues: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});

/** A refusal with a `code` that the app translates. */
export class ApiError extends HttpException {
  /**
   * @param {number} statusCode
   * @param {string} code
   * @param {string} message
   * @param {{issues?: {path: string, message: string}[], retryAfterSeconds?: number}} [details]
   */
  constructor(statusCode, code, message, { issues, retryAfterSeconds } = {}) {
    super({ statusCode, code, message, issues }, statusCode);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * Also the answer for another company's record, so that its existence is not revealed.
 * @param {string} recordType
 * @param {string} id
 * @returns {ApiError}
 */
export const createNotFoundError = (recordType, id) =>
  new ApiError(404, 'not_found', `${recordType} id=${id} does not exist`);

/**
 * @param {string} recordType
 * @param {string} id
 * @returns {ApiError}
 */
export const createIdConflictError = (recordType, id) =>
  new ApiError(409, 'id_conflict', `${recordType} id=${id} already exists with other content`);

/**
 * @param {{path?: (string | number)[], message: string}[]} schemaIssues
 * @returns {ApiError}
 */
export const createInvalidInputError = (schemaIssues) => {
  const issues = schemaIssues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path = [], message }) => ({ path: path.join('.'), message }));
  const summary = issues.map(({ path, message }) => (path ? `${path}: ${message}` : message));
  return new ApiError(400, 'invalid_input', summary.join('; '), { issues });
};
