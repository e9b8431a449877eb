import { expect, test } from 'vitest';
import { fixtureOf } from '../support/release-fixtures';
import { newStorage, runToEnd, withQuery } from '../support/storage';

/** Prepares a database, and expects the server to refuse the address that `addressOf` makes of it. */
async function expectRefusal(statement, addressOf, reason) {
  const storage = await newStorage();
  await withQuery(storage, (query) => query(statement));
  const DATABASE_URL = addressOf(storage.DATABASE_URL);
  expect(await runToEnd([], { DATABASE_URL })).toEqual({
    code: 1,
    output: `Cannot use DATABASE_URL: ${reason}\n`,
  });
}

test('a database that a newer release has migrated is refused', () =>
  expectRefusal(
    "insert into drizzle.__drizzle_migrations (hash, created_at) values ('next', 9e12)",
    (url) => url,
    'The database was written by a newer release. Upgrade to open it',
  ));

test('a database that cannot hold every language is refused', () =>
  expectRefusal(
    "create database western encoding 'LATIN1' template template0",
    (url) => new URL('/western', url).href,
    'Its encoding must be UTF8',
  ));

test('a user without rights is one line', () =>
  expectRefusal(
    'create user visitor',
    (url) => url.replace('//postgres@', '//visitor@'),
    'permission denied for schema drizzle',
  ));

test('options in the address apply, and cannot undo the session’s own settings', async () => {
  const url = new URL((await newStorage()).DATABASE_URL);
  url.searchParams.set('options', '-c work_mem=7MB -c TimeZone=Asia/Tokyo');
  const names = ['work_mem', 'TimeZone', 'jit', 'statement_timeout'];
  const settings = await withQuery({ DATABASE_URL: url.href }, (query) =>
    query('select current_setting(name) as value from unnest($1::text[]) as name', [names]),
  );
  expect(settings.map(({ value }) => value)).toEqual(['7MB', 'UTC', 'off', '8s']);
});

test('servers that start together on a restored 1.0.0 all find its backfills done, once', async () => {
  const storage = await newStorage();
  await runToEnd(['restore', fixtureOf('1.0.0', 'backup.jsonl.gz')], storage);
  const count = `select (select count(*)::int from users) as users, count(*)::int as claims
    from identity_claims`;
  const counts = await Promise.all(
    [1, 2, 3].map(() => withQuery(storage, (query) => query(count))),
  );
  const [[{ users }]] = counts;
  expect(users).toBeGreaterThan(0);
  expect(counts.flat()).toEqual(Array(3).fill({ users, claims: 3 * users }));
});
