import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { readConfig } from '~/lib/config';
import type { Database } from '~/lib/db/database';
import { openStoredDatabase } from '~/lib/db/open-stored';
import { createLogger } from '~/lib/logger';
import { onceListening, startProcess, type ServerProcess } from '../process/start-process';

/** The setting that names a throw-away database. */
export type Storage = { DATA_DIR: string } | { DATABASE_URL: string };

export function openStorage(storage: Storage): Promise<Database> {
  return openStoredDatabase(readConfig(storage), createLogger('error'));
}

/** The built server, as an operator runs it. */
export function serveStorage(storage: Storage): Promise<ServerProcess> {
  const options = { cwd: tmpdir(), env: { PORT: '0', ...storage } };
  return onceListening(startProcess(process.execPath, [resolve('dist/bin/cli.js')], options));
}
