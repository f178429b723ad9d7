import {DrizzleQueryError, sql, type SQL} from 'drizzle-orm';
import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type {PgDatabase, PgTransactionConfig} from 'drizzle-orm/pg-core';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Config} from '../config.js';
import {ApiError} from '../http/errors.js';
import {summarizeError} from '../logging.js';

export type Database = NodePgDatabase & {$client: pg.Pool};

/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** SQLSTATE classes: connection, resources, operator intervention, system. */
const OUTAGE_SQLSTATE = /^(08|53|57|58)/;

export function createDatabase(config: Config, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 5000,
    query_timeout: 30_000,
    // Releases the account locks of a server process that has disappeared.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Without both listeners, a lost connection terminates the process.
  pool.on('connect', client => {
    client.on('error', error => {
      logger.warn({error: summarizeError(error)}, 'database connection lost');
    });
  });
  pool.on('error', () => logger.debug('idle database connection discarded'));
  return drizzle(pool);
}

/** Calls `create` once for each key, such as a connection. */
export function memoize<Key extends object, Value>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}

const getConnection = memoize((client: pg.PoolClient) => drizzle(client));

/**
 * Owns the connection, which Drizzle leaks from a pool when BEGIN fails.
 * `callback` receives the same object whenever it gets the same connection,
 * so it can memoize prepared statements on it.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
  options?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new ApiError('service_unavailable', {cause});
  });
  let isBroken = false;
  try {
    const connection = getConnection(client);
    return await connection.transaction(() => callback(connection), options);
  } catch (error) {
    isBroken = isDatabaseOutage(error);
    throw error;
  } finally {
    client.release(isBroken);
  }
}

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  const {cause} = error;
  // Any other cause comes from the socket or the pool.
  return cause instanceof pg.DatabaseError
    ? cause.severity === 'FATAL' || OUTAGE_SQLSTATE.test(cause.code ?? '')
    : true;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === '23503'
  );
}

/** Uses the database's clock, which all server processes share. */
export function addToNow(interval: string): SQL {
  return sql`now() + ${interval}::interval`;
}
