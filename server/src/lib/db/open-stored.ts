import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Database, OpenOptions } from './database';
import { openEmbedded } from './embedded/open';
import { openPostgres } from './postgres';

/** Opens and migrates the database that the settings name. */
export function openStoredDatabase(
  { DATABASE_URL, DATA_DIR }: Config,
  log: Logger,
  options: OpenOptions = {},
): Promise<Database> {
  return DATABASE_URL
    ? openPostgres(DATABASE_URL, log, options)
    : openEmbedded(DATA_DIR, log, options);
}
