import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../clock';
import { OperatorError } from '../operator-error';
import { drizzleOver, type Database, type OpenOptions } from './database';
import { migrate, type SchemaVersion } from './migrations';

const migrationLock = 0x17_70_01;

/** Callers hear 503 before the app gives up at 15 s, even when the database has frozen. */
const timeLimits: pg.PoolConfig = {
  statement_timeout: 8 * SECOND,
  query_timeout: 9 * SECOND,
  idle_in_transaction_session_timeout: 30 * SECOND,
};

export function connectionTo(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    application_name: 'live-topic-voting',
    connectionTimeoutMillis: 4 * SECOND,
    keepAlive: true,
    // Times are parsed from text, and compiling a plan costs more than these queries do.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  };
}

/** Holds a lock until it disconnects, so that processes starting together migrate once. */
async function migrateAlone(url: string, upTo?: SchemaVersion): Promise<void> {
  const client = new pg.Client(connectionTo(url));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    await migrate(drizzle({ client }), upTo);
  } finally {
    await client.end();
  }
}

export async function openPostgres(
  url: string,
  log: Logger,
  { migrateTo, longQueries = false }: OpenOptions = {},
): Promise<Database> {
  await migrateAlone(url, migrateTo);
  const pool = new pg.Pool({ ...connectionTo(url), max: 10, ...(!longQueries && timeLimits) });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  return { db: drizzleOver(pool), embedded: false, close: () => pool.end() };
}
