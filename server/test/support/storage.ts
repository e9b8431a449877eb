import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { openEmbedded } from '~/lib/db/embedded/open';
import { createLogger } from '~/lib/logger';
import { createDatabase } from '../../../utils/postgres/throwaway-postgres';
import { seedCommunity } from '../../../utils/soak/community';
import { Election } from '../../../utils/soak/election';
import { openStorage, serveStorage } from '../../../utils/soak/storage';
import { cachedFolder } from './cached';
import { runCommand } from './spawn-server';

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'voting-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A data folder that does not exist yet, for tests of a first start. */
export const newDataFolder = () => ({ DATA_DIR: join(scratchFolder(), 'data') });

/** The setting for an empty stored database, of the kind that the running project tests. */
export async function newStorage() {
  const postgresUrl = inject('postgresUrl');
  if (postgresUrl) return { DATABASE_URL: await createDatabase(postgresUrl) };
  const initialised = await cachedFolder('data', async (draft) => {
    await (await openEmbedded(draft, createLogger('error'), { migrateTo: 0 })).close();
  });
  const storage = newDataFolder();
  cpSync(initialised, storage.DATA_DIR, { recursive: true });
  return storage;
}

/** The built server on stored data, until the test ends. */
export async function serve(storage) {
  const server = await serveStorage(storage);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function seedElection(storage, size) {
  const community = await seedCommunity(storage, size);
  return { ...community, election: new Election(community) };
}

/** Runs the built command to its end. */
export async function runToEnd(args: string[], env = {}) {
  const command = runCommand(args, env);
  onTestFinished(async () => void (await command.stop('SIGKILL')));
  return { code: await command.exited, output: command.output() };
}

/** Opens a stored database for the length of `work`, which gets a function from SQL to rows. */
export async function withQuery(storage, work) {
  const { db, close } = await openStorage(storage);
  const query = async (text, values = []) => (await db.$client.query(text, values)).rows;
  return work(query, db).finally(close);
}

/** Every row of every table, in a form that the two databases share. */
export async function contentsOf(query) {
  const contents = {};
  for (const { tablename } of await query("select * from pg_tables where schemaname = 'public'")) {
    const rows = await query(`select whole::text from "${tablename}" as whole`);
    contents[tablename] = rows.map(({ whole }) => whole).sort();
  }
  return contents;
}
