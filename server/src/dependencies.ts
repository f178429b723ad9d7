import type {Logger} from 'pino';
import type {Config} from './config.js';
import {createDatabase, type Database} from './database/client.js';
import {createRateLimiter, type RateLimiter} from './limits/rateLimiter.js';
import {createMailer, type Mailer} from './mail/mailer.js';

export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  rateLimiter: RateLimiter;
}

/** Opens no connection; each is made on first use. */
export function createDependencies(
  config: Config,
  logger: Logger,
): Dependencies {
  const database = createDatabase(config, logger);
  return {
    config,
    logger,
    database,
    mailer: createMailer(config, logger),
    rateLimiter: createRateLimiter(config, database),
  };
}
