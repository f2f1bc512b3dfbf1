import { parseArgs } from 'node:util';

const toFlagName = (key) => key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const describeUsage = (schema) => {
  const flags = Object.entries(schema.shape).map(([key, fieldSchema]) => {
    const flag = `--${toFlagName(key)} VALUE`;
    return fieldSchema.safeParse(undefined).success ? `[${flag}]` : flag;
  });
  return `Flags: ${flags.join(' ')}`;
};

/**
 * Parses the command line. The key `adminEmail` is the flag `--admin-email`.
 * @param {import('zod').ZodObject} schema
 * @returns {object} The schema's output.
 */
export const parseFlags = (schema) => {
  const keys = Object.keys(schema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(keys.map((key) => [toFlagName(key), { type: 'string' }])),
  });
  const { data, error } = schema.safeParse(
    Object.fromEntries(keys.map((key) => [key, values[toFlagName(key)]])),
    { error: ({ input }) => (input === undefined ? 'Required' : undefined) },
  );
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => `--${toFlagName(path[0])}: ${message}`);
  throw new Error([...lines, describeUsage(schema)].join('\n'));
};
