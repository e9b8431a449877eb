import { DrizzleQueryError, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { SchemaVersion } from './migrations';

export type Db = NodePgDatabase & { $client: pg.Pool };
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];

export interface Database {
  db: Db;
  /** Embedded databases have no autovacuum or checkpointer, so a job does their work. */
  embedded: boolean;
  /** Whether a backup is copying an embedded database's files, which a checkpoint would spoil. */
  isBeingCopied?: () => boolean;
  close: () => Promise<void>;
}

export interface OpenOptions {
  /** Stops short of the latest migration. */
  migrateTo?: SchemaVersion;
  /** Lifts the time limits that protect a server's callers. */
  longQueries?: boolean;
}

const casing = 'snake_case';

/** A fragment with no parameters, for a statement that goes straight to the driver. */
export function sqlText(fragment: SQL): string {
  return new PgDialect({ casing }).sqlToQuery(fragment).sql;
}

/** Marks a failure as the database's, as Drizzle does for the queries that it runs. */
export function asQueryError(cause: Error): never {
  throw new DrizzleQueryError('', [], cause);
}

/** The database's own error. Drizzle's wrapper quotes the query's values, which are members' data. */
export function rootCause(error: unknown): Error {
  const root = error instanceof DrizzleQueryError ? error.cause : error;
  return root instanceof Error ? root : new Error(String(root));
}

export function drizzleOver(pool: pg.Pool): Db {
  // A connection in use reports its loss to its query too. Unheard, this event ends the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = drizzle({ client: pool, casing });
  // Drizzle's own version never returns the connection when BEGIN fails, which drains the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect().catch(asQueryError);
    let mayBeInTransaction = false;
    try {
      return await drizzle({ client, casing }).transaction(work, options);
    } catch (error) {
      mayBeInTransaction =
        error instanceof DrizzleQueryError && /^(begin|rollback)/.test(error.query);
      throw error;
    } finally {
      // Were it reused, the next caller's write would be acknowledged and never committed.
      client.release(mayBeInTransaction);
    }
  };
  return db;
}

/** Whether the database was away, full or busy, as opposed to refusing a faulty query. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { severity, code = '' } = (error.cause ?? {}) as Partial<pg.DatabaseError>;
  // SQLSTATE classes: connection, rollback, resources, operator intervention, I/O.
  return severity !== 'ERROR' || /^(08|40|53|57|58)/.test(code);
}

/** The row of a query that cannot come back empty. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query returned no row');
  return row;
}
