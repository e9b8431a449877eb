import { limits } from '@live-topic-voting/contract';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { parse } from 'pg-connection-string';
import type { Logger } from 'pino';
import { SECOND } from '../clock';
import { OperatorError } from '../operator-error';
import { drizzleOver, rootCause, type Database, type OpenOptions } from './database';
import { migrate, type SchemaVersion } from './migrations';
import { sessionSettings } from './session-settings';

const migrationLock = 0x17_70_01;

/** The database gives up on a query first, unless it has frozen. */
const timeLimits: pg.PoolConfig = {
  statement_timeout: (limits.databaseSeconds.query - 1) * SECOND,
  query_timeout: limits.databaseSeconds.query * SECOND,
  idle_in_transaction_session_timeout: 30 * SECOND,
};

/** The URL overrides the defaults, but its `options` come before the session's settings, which win. */
export function connectionTo(url: string, defaults: pg.ClientConfig = {}): pg.ClientConfig {
  // What pg itself does with a connection string, except that it would replace our options.
  const { options = process.env.PGOPTIONS ?? '', ...named } = parse(url);
  return {
    application_name: 'live-topic-voting',
    connectionTimeoutMillis: limits.databaseSeconds.connection * SECOND,
    keepAlive: true,
    ...defaults,
    ...(named as pg.ClientConfig),
    options: [options, ...sessionSettings.map((setting) => `-c ${setting}`)].join(' '),
  };
}

async function connect(url: string): Promise<pg.Client> {
  try {
    const client = new pg.Client(connectionTo(url)).on('error', () => undefined);
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${message || code}`);
  }
}

/** Holds a lock until it disconnects, so that processes starting together migrate once. */
async function migrateAlone(url: string, upTo?: SchemaVersion): Promise<void> {
  const client = await connect(url);
  try {
    const utf8 = await client.query("select where getdatabaseencoding() = 'UTF8'");
    if (utf8.rowCount === 0) throw new Error('Its encoding must be UTF8');
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    await migrate(drizzle({ client }), upTo);
  } catch (error) {
    throw new OperatorError(`Cannot use DATABASE_URL: ${rootCause(error).message}`);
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
  const pool = new pg.Pool({ ...connectionTo(url, longQueries ? {} : timeLimits), max: 10 });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  return { db: drizzleOver(pool), embedded: false, close: () => pool.end() };
}
