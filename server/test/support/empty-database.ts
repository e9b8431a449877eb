import { PGlite } from '@electric-sql/pglite';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '~/lib/db/database';
import { startEngine, type Engine } from '~/lib/db/embedded/engine';
import { openEngine } from '~/lib/db/embedded/open';
import { migrate } from '~/lib/db/migrations';
import { sessionSettings } from '~/lib/db/session-settings';
import { cachedFolder } from './cached';

/** A cluster as initdb leaves it. Loading one takes a quarter of the work of making one. */
async function newCluster(): Promise<Blob> {
  const folder = await cachedFolder('archive', async (draft) => {
    const pglite = await PGlite.create();
    await writeFile(join(draft, 'cluster.tar'), (await pglite.dumpDataDir('none')).stream());
    await pglite.close();
  });
  return new Blob([await readFile(join(folder, 'cluster.tar'))]);
}

/** It names no table, so it stays right as migrations add them. */
const wipe = [
  'drop schema if exists public, drizzle cascade',
  'create schema public',
  'reset all',
  ...sessionSettings.map((setting) => `set ${setting}`),
].join('; ');

const idleEngines: Engine[] = [];

/** An empty, migrated database in memory. Closing it keeps its PGlite for the next caller. */
export async function openEmptyDatabase(): Promise<Database> {
  const engine = idleEngines.pop() ?? (await startEngine(await newCluster()));
  const close = async () => void idleEngines.push(engine);
  const database = await openEngine({ ...engine, close }, { migrateTo: 0 });
  await database.db.execute(wipe);
  await migrate(database.db);
  return database;
}
