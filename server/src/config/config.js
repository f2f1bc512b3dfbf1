import path from 'node:path';

import * as z from 'zod';

/** Injection token of the {@link Config}. */
export const CONFIG = Symbol('CONFIG');

const createUrlSchema = (protocol, example) =>
  z.url({ protocol, error: `Expected a URL such as ${example}` });

const SENDER_PATTERN = /^(?:[^\s<>@]+@[\w.-]+|[^<>\r\n]*<[^\s<>@]+@[\w.-]+>)$/;
const SENDER_ERROR = 'Expected an address such as receipts@example.com';

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host:5432/kantari'),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string(SENDER_ERROR).trim().regex(SENDER_PATTERN, SENDER_ERROR),
  MEDIA_DIRECTORY: z.string('Expected the path of the directory that stores photos'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  EMAIL_RETRY_DELAY_SECONDS: z.coerce.number().min(0).max(86_400).default(60),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

// The message names the variables but not their values, which can contain passwords.
const parseEnvironment = (schema, environment) => {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(setVariables));
  if (!error) return data;
  const lines = error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
  throw new Error(['Invalid configuration', ...lines].join('\n'));
};

/**
 * @typedef {object} Config
 * @property {string} databaseUrl
 * @property {string} smtpUrl
 * @property {string} mailFrom
 * @property {string} mediaDirectory Absolute path.
 * @property {string} host
 * @property {number} port
 * @property {string[]} trustedProxies
 * @property {number} emailRetryDelaySeconds
 * @property {string} logLevel
 */

/**
 * @param {Record<string, string | undefined>} environment
 * @returns {Config}
 */
export const parseConfig = (environment) => {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    emailRetryDelaySeconds: variables.EMAIL_RETRY_DELAY_SECONDS,
    logLevel: variables.LOG_LEVEL,
  };
};

/**
 * @param {Record<string, string | undefined>} environment
 * @returns {string} The only setting that the command-line tools need.
 */
export const parseDatabaseUrl = (environment) =>
  parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
