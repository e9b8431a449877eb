import { PGlite } from '@electric-sql/pglite';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Database } from '~/lib/db/database';
import { startEngine, type Engine } from '~/lib/db/embedded/engine';
import { openEngine } from '~/lib/db/embedded/open';
import { migrate } from '~/lib/db/migrations';
import { sessionSettings } from '~/lib/db/session-settings';

// Under node_modules, so that a fresh install, which may bring another PGlite, removes it.
const archive = join(import.meta.dirname, '../../../node_modules/.cache/new-pglite-cluster.tar');

/** A cluster as initdb leaves it. Loading one takes a quarter of the work of making one. */
async function newCluster(): Promise<Blob> {
  if (!existsSync(archive)) {
    const pglite = await PGlite.create();
    const draft = `${archive}.${crypto.randomUUID()}`;
    mkdirSync(dirname(archive), { recursive: true });
    writeFileSync(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
    renameSync(draft, archive);
    await pglite.close();
  }
  return new Blob([readFileSync(archive)]);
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
