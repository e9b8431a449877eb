import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrationsFolder } from '~/bundled-paths';
import { OperatorError } from '../operator-error';
import { backfills, type Backfill } from './backfills';
import type { Tx } from './database';

/** A migration's version is the `when` of its entry in the journal. 0 is an empty database. */
export type SchemaVersion = number;

const journal = 'drizzle.__drizzle_migrations';

export const knownMigrations = (): MigrationMeta[] => readMigrationFiles({ migrationsFolder });

export function isKnownVersion(version: SchemaVersion): boolean {
  return knownMigrations().some(({ folderMillis }) => folderMillis === version);
}

export async function schemaVersionOf(db: Pick<NodePgDatabase, 'execute'>): Promise<SchemaVersion> {
  const found = await db.execute(`select 1 where to_regclass('${journal}') is not null`);
  if (found.rows.length === 0) return 0;
  const { rows } = await db.execute(`select max(created_at) as version from ${journal}`);
  return Number(rows[0]?.version ?? 0);
}

export const backfillNamedBy = (statement: string): string | undefined =>
  /^-- backfill: (\S+)$/m.exec(statement)?.[1];

async function runStatement(
  tx: Tx,
  statement: string,
  steps: Record<string, Backfill>,
): Promise<void> {
  await tx.execute(statement);
  const name = backfillNamedBy(statement);
  if (name === undefined) return;
  const backfill = steps[name];
  if (!backfill) throw new Error(`There is no backfill named ${name}`);
  await backfill(tx);
}

/** All or nothing. Drizzle's own migrator, whose journal this keeps, can run only SQL. */
export function applyMigrations(
  db: NodePgDatabase,
  migrations: MigrationMeta[],
  steps: Record<string, Backfill>,
): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute('create schema if not exists drizzle');
    await tx.execute(`create table if not exists ${journal}
      (id serial primary key, hash text not null, created_at bigint)`);
    for (const { sql: statements, hash, folderMillis } of migrations) {
      for (const statement of statements) await runStatement(tx, statement, steps);
      await tx.execute(sql`
        insert into ${sql.raw(journal)} (hash, created_at) values (${hash}, ${folderMillis})`);
    }
  });
}

/** Applies the migrations that the database lacks, up to a version. */
export async function migrate(db: NodePgDatabase, upTo: SchemaVersion = Infinity): Promise<void> {
  const current = await schemaVersionOf(db);
  if (current >= upTo) return;
  if (current > 0 && !isKnownVersion(current))
    throw new OperatorError('The database was written by a newer release. Upgrade to open it');
  const due = knownMigrations().filter(
    ({ folderMillis }) => folderMillis > current && folderMillis <= upTo,
  );
  if (due.length > 0) await applyMigrations(db, due, backfills);
}
