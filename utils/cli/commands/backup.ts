import { Command } from 'commander';
import { existsSync } from 'node:fs';
import { readConfig, type Config } from '~/lib/config';
import { backUp } from '~/lib/db/backup/back-up';
import { openBackupFile, type Manifest } from '~/lib/db/backup/backup-file';
import { restore } from '~/lib/db/backup/restore';
import { holdsDatabase } from '~/lib/db/embedded/data-folder';
import { rootCause, type Db } from '~/lib/db/database';
import { isKnownVersion, type SchemaVersion } from '~/lib/db/migrations';
import { openStoredDatabase } from '~/lib/db/open-stored';
import { createLogger } from '~/lib/logger';
import { OperatorError } from '~/lib/operator-error';

async function withDatabase<Result>(
  config: Config,
  migrateTo: SchemaVersion,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const log = createLogger(config.LOG_LEVEL);
  const { db, close } = await openStoredDatabase(config, log, { migrateTo, longQueries: true });
  return work(db).finally(close);
}

/** One line, and none of the rows that a failed query's own message would quote. */
const failure =
  (consequence: string) =>
  (error: unknown): never => {
    throw new OperatorError(`${consequence}. ${rootCause(error).message}`);
  };

function sizeOf({ tables }: Manifest): string {
  return `${tables.reduce((sum, { rows }) => sum + rows, 0)} rows of ${tables.length} tables`;
}

async function backUpTo(file: string): Promise<Manifest> {
  const config = readConfig(process.env);
  if (existsSync(file)) throw new OperatorError(`${file} exists already`);
  if (!config.DATABASE_URL && !holdsDatabase(config.DATA_DIR))
    throw new OperatorError(`There is no database in ${config.DATA_DIR}. Check DATA_DIR`);
  // Not migrated, so that a backup taken for an upgrade holds the data as it was before.
  return withDatabase(config, 0, (db) => backUp(db, file));
}

async function restoreFrom(file: string): Promise<Manifest> {
  const config = readConfig(process.env);
  const backup = await openBackupFile(file);
  const { schemaVersion } = backup.manifest;
  try {
    if (!isKnownVersion(schemaVersion))
      throw new OperatorError(`${file} was written by a newer release. Upgrade to restore it`);
    // The rows go into the tables of their day. The server's next start migrates them from there.
    await withDatabase(config, schemaVersion, (db) => restore(db, backup));
    return backup.manifest;
  } finally {
    backup.close();
  }
}

export const backupCommand = new Command('backup')
  .description('write all stored data to a new file that either database can restore')
  .argument('<file>', 'such as community.jsonl.gz')
  .action(async (file: string) => {
    const manifest = await backUpTo(file).catch(failure('No backup was written'));
    console.log(`Wrote ${sizeOf(manifest)} to ${file}`);
  });

export const restoreCommand = new Command('restore')
  .description('fill an empty database from a backup')
  .argument('<file>', 'a file that backup wrote')
  .action(async (file: string) => {
    const manifest = await restoreFrom(file).catch(failure('Nothing was restored'));
    console.log(`Restored ${sizeOf(manifest)} from ${file}`);
  });
