import { LIMITS } from '@kantari/core';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import compression from 'compression';
import helmet from 'helmet';

import { AppModule } from './app.module.js';
import { runCommand } from './cli/runCommand.js';
import { parseConfig } from './config/config.js';
import { ApiErrorFilter } from './http/apiError.filter.js';
import { createInvalidInputError } from './http/apiError.js';
import { createLogger, createNestLogger, createRequestLogger } from './logging/logger.js';

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];

// A sync page is worth compressing; a single receipt is not.
const COMPRESSION_THRESHOLD_BYTES = 16 * 1024;

// Longer than the idle timeout of usual proxies, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

// Access is checked on every request, so no response may be cached.
const disableCaching = (_, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const app = await NestFactory.create(AppModule.register(config), {
    logger: createNestLogger(logger),
    bodyParser: false,
    abortOnError: false,
  });

  app.set('trust proxy', config.trustedProxies);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), disableCaching);
  app.use(compression({ threshold: COMPRESSION_THRESHOLD_BYTES }));
  app.useBodyParser('json', { limit: LIMITS.maxJsonBytes });
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({ exceptionFactory: createInvalidInputError }),
  );
  app.useGlobalFilters(new ApiErrorFilter());
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;

  app.enableShutdownHooks(SHUTDOWN_SIGNALS, { useProcessExit: true });
  for (const signal of SHUTDOWN_SIGNALS) {
    process.once(signal, () => logger.info({ signal }, 'Server stopping'));
  }

  await app.listen(config.port, config.host);
  logger.info({ url: await app.getUrl() }, 'Server listening');
});
