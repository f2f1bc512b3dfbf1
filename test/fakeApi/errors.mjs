/** An error response of the API. */
export class ApiError extends Error {
  /**
   * @param {number} statusCode
   * @param {string} code
   * @param {string} message
   * @param {{path: string, message: string}[]} [issues]
   */
  constructor(statusCode, code, message, issues) {
    super(message);
    this.body = { statusCode, code, message, issues };
  }
}

/**
 * @template Value
 * @param {import('zod').ZodType<Value>} schema
 * @param {unknown} input
 * @returns {Value}
 */
export const parseInput = (schema, input) => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => ({
    path: path.join('.'),
    message,
  }));
  throw new ApiError(400, 'invalid_input', `${issues[0].path}: ${issues[0].message}`, issues);
};
