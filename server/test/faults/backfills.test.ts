import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { backfills } from '~/lib/db/backfills';
import { inBatches, updateById } from '~/lib/db/batches';
import { applyMigrations, backfillNamedBy, knownMigrations } from '~/lib/db/migrations';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.query(`create table words (id uuid primary key, word text)`);
  await server.query(`
    insert into words select gen_random_uuid(), 'ß' || n from generate_series(1, 2500) as n`);
});
afterAll(() => server.stop());

const migration = (folderMillis, ...statements) => ({ folderMillis, hash: '', sql: statements });
const addCapitals = migration(
  1,
  'alter table words add capitals text',
  '\n-- backfill: capitals\n',
  'alter table words alter capitals set not null',
);

async function capitals(tx, afterBatch = () => {}) {
  for await (const rows of inBatches(tx, sql`select id, word from words`)) {
    const changes = rows.map(({ id, word }) => ({ id, capitals: word.toUpperCase() }));
    await updateById(tx, 'words', changes);
    afterBatch();
  }
}

test('a backfill that fails takes its migration with it', async () => {
  const before = await server.everythingStored();
  const failing = (tx) =>
    capitals(tx, () => {
      throw new Error('Cut short');
    });
  await expect(
    applyMigrations(server.context.db, [addCapitals], { capitals: failing }),
  ).rejects.toThrow('Cut short');
  expect(await server.everythingStored()).toBe(before);
});

test('a backfill reaches every row, before later migrations change its table', async () => {
  const later = migration(2, 'alter table words rename word to spelling');
  await applyMigrations(server.context.db, [addCapitals, later], { capitals });
  expect(
    await server.query(
      `select count(*)::int from words where capitals = replace(spelling, 'ß', 'SS')`,
    ),
  ).toEqual([{ count: 2500 }]);
});

test('migrations are in order of version, and run each backfill once', () => {
  const versions = knownMigrations().map(({ folderMillis }) => folderMillis);
  expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
  const named = knownMigrations().flatMap(({ sql }) =>
    sql.flatMap((s) => backfillNamedBy(s) ?? []),
  );
  expect(named.sort()).toEqual(Object.keys(backfills).sort());
});
