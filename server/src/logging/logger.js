import { pino } from 'pino';
import { pinoHttp } from 'pino-http';

// Only these properties are logged: a database error also carries its SQL and bound values.
const serializeError = ({ name, type = name, message, code, stack }) => ({
  type,
  message,
  code,
  stack,
});

/**
 * @param {string} level
 * @returns {import('pino').Logger} A logger that writes JSON lines to standard output.
 */
export const createLogger = (level) =>
  pino({ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } });

/**
 * Logs one line per request, without its headers, query and body, which can hold credentials.
 * @param {import('pino').Logger} logger
 * @returns {import('pino-http').HttpLogger}
 */
export const createRequestLogger = (logger) => {
  const describeRequest = (request, response, { responseTime }) => ({
    method: request.method,
    path: request.path,
    statusCode: response.statusCode,
    responseTimeMs: responseTime,
    ipAddress: request.ip,
    uid: request.session?.user.uid,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _, fields) => describeRequest(request, response, fields),
  });
};

/**
 * @param {import('pino').Logger} logger
 * @returns {import('@nestjs/common').LoggerService} The destination of Nest's `Logger`.
 */
export const createNestLogger = (logger) => {
  const createMethod =
    (level) =>
    (entry, ...parameters) =>
      logger.child({ context: parameters.at(-1) })[level](entry);
  // Nest's `log` level announces each module and route at start-up.
  return { log: createMethod('debug'), warn: createMethod('warn'), error: createMethod('error') };
};
