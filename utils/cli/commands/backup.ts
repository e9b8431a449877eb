import { Command } from 'commander';
import { existsSync, mkdirSync } from 'node:fs';
import { readConfig, type Config } from '~/lib/config';
import { backUp } from '~/lib/db/backup/back-up';
import { openBackupFile, rowsIn, type Manifest } from '~/lib/db/backup/backup-file';
import { withDraft } from '~/lib/db/backup/draft';
import { restore } from '~/lib/db/backup/restore';
import { holdsDatabase, isInUse } from '~/lib/db/embedded/data-folder';
import { copyDataFolder } from '~/lib/db/embedded/live-copy';
import { rootCause, type Db } from '~/lib/db/database';
import { isKnownVersion, type SchemaVersion } from '~/lib/db/migrations';
import { openStoredDatabase } from '~/lib/db/open-stored';
import { createLogger } from '~/lib/logger';
import { OperatorError } from '~/lib/operator-error';
import type { Progress } from '~/lib/progress';
import { printProgress } from '../progress';

async function withDatabase<Result>(
  config: Config,
  migrateTo: SchemaVersion,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const log = createLogger(config.LOG_LEVEL);
  const { db, close } = await openStoredDatabase(config, log, { migrateTo, longQueries: true });
  return work(db).finally(close);
}

/** Shows the progress of `work`, and resolves to the size of what it moved, in words. */
async function run(
  work: (progress: Progress) => Promise<Manifest>,
  ifFailed: string,
): Promise<string> {
  const { progress, clear } = printProgress();
  try {
    const manifest = await work(progress);
    return `${rowsIn(manifest)} rows of ${manifest.tables.length} tables`;
  } catch (error) {
    // One line, and none of the rows that a failed query's own message would quote.
    throw new OperatorError(`${ifFailed}. ${rootCause(error).message}`);
  } finally {
    clear();
  }
}

async function backUpTo(file: string, progress: Progress): Promise<Manifest> {
  const config = readConfig(process.env);
  if (existsSync(file)) throw new OperatorError(`${file} exists already`);
  if (!config.DATABASE_URL && !holdsDatabase(config.DATA_DIR))
    throw new OperatorError(`There is no database in ${config.DATA_DIR}. Check DATA_DIR`);
  // Not migrated, so that a backup taken for an upgrade holds the data as it was before.
  const write = (from: Config): Promise<Manifest> =>
    withDatabase(from, 0, (db) => backUp(db, file, progress));
  if (config.DATABASE_URL || !isInUse(config.DATA_DIR)) return write(config);

  return withDraft(file, async (copy) => {
    mkdirSync(copy, { mode: 0o700 });
    await copyDataFolder(config.DATA_DIR, copy, progress);
    return write({ ...config, DATA_DIR: copy });
  });
}

async function restoreFrom(file: string, progress: Progress): Promise<Manifest> {
  const config = readConfig(process.env);
  const backup = await openBackupFile(file);
  const { schemaVersion } = backup.manifest;
  try {
    if (!isKnownVersion(schemaVersion))
      throw new OperatorError(`${file} was written by a newer release. Upgrade to restore it`);
    // The rows go into the tables of their day. The server's next start migrates them from there.
    await withDatabase(config, schemaVersion, (db) => restore(db, backup, progress));
    return backup.manifest;
  } finally {
    backup.close();
  }
}

export const backupCommand = new Command('backup')
  .description(
    'write all stored data to a new file that either database can restore, while the server runs or not',
  )
  .argument('<file>', 'such as community.jsonl.gz')
  .action(async (file: string) => {
    const size = await run((progress) => backUpTo(file, progress), 'No backup was written');
    console.log(`Wrote ${size} to ${file}`);
  });

export const restoreCommand = new Command('restore')
  .description('fill an empty database from a backup')
  .argument('<file>', 'a file that backup wrote')
  .action(async (file: string) => {
    const size = await run((progress) => restoreFrom(file, progress), 'Nothing was restored');
    console.log(`Restored ${size} from ${file}`);
  });
