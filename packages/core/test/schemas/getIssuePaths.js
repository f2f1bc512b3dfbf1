/**
 * @param {import('zod').ZodType} schema
 * @param {unknown} input
 * @returns {string[]} The distinct dotted paths that the schema rejects; `''` is the input itself.
 */
export const getIssuePaths = (schema, input) => {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return [...new Set(issues.map(({ path }) => path.join('.')))];
};
