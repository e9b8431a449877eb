import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { migrationsFolder } from '~/bundled-paths';
import { OperatorError } from '../operator-error';

/** A migration's version is the `when` of its entry in the journal. 0 is an empty database. */
export type SchemaVersion = number;

const knownMigrations = (): MigrationMeta[] => readMigrationFiles({ migrationsFolder });

export function isKnownVersion(version: SchemaVersion): boolean {
  return knownMigrations().some(({ folderMillis }) => folderMillis === version);
}

export async function schemaVersionOf(db: Pick<NodePgDatabase, 'execute'>): Promise<SchemaVersion> {
  const journal = 'drizzle.__drizzle_migrations';
  const found = await db.execute(`select 1 where to_regclass('${journal}') is not null`);
  if (found.rows.length === 0) return 0;
  const { rows } = await db.execute(`select max(created_at) as version from ${journal}`);
  return Number(rows[0]?.version ?? 0);
}

/** Applies the migrations that the database lacks, up to a version, in one transaction. */
export async function migrate(db: NodePgDatabase, upTo: SchemaVersion = Infinity): Promise<void> {
  const current = await schemaVersionOf(db);
  if (current >= upTo) return;
  if (current > 0 && !isKnownVersion(current))
    throw new OperatorError('The database was written by a newer release. Upgrade to open it');
  const due = knownMigrations().filter(
    ({ folderMillis }) => folderMillis > current && folderMillis <= upTo,
  );
  if (due.length > 0)
    await new PgDialect().migrate(due, db._.session as PgSession, { migrationsFolder });
}
