import { existsSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { backUp } from '~/lib/db/backup/back-up';
import { openBackupFile } from '~/lib/db/backup/backup-file';
import { restore } from '~/lib/db/backup/restore';
import { runCommand } from '../support/spawn-server';
import { backupIn, fillStorage } from '../support/backups';
import { openEmptyDatabase } from '../support/empty-database';
import { contentsOf, newDataFolder, runToEnd, scratchFolder, withQuery } from '../support/storage';

const folder = mkdtempSync(join(tmpdir(), 'voting-test-'));
const source = { DATA_DIR: join(folder, 'data') };
const file = backupIn(folder);
let contents;

beforeAll(async () => {
  contents = await fillStorage(source);
  expect(await runCommand(['backup', file], source).exited).toBe(0);
});
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(bytes) {
  const path = backupIn(scratchFolder());
  writeFileSync(path, bytes);
  return path;
}
const withLines = (edit) =>
  gzipSync(edit(gunzipSync(readFileSync(file)).toString().trimEnd().split('\n')).join('\n'));

test('a restored folder holds every row, and takes no second restore', async () => {
  const target = newDataFolder();
  expect(await runToEnd(['restore', file], target)).toMatchObject({ code: 0 });
  expect(await runToEnd(['restore', file], target)).toEqual({
    code: 1,
    output: expect.stringMatching(/^Nothing was restored. The database is not empty.*\n$/),
  });
  expect(await withQuery(target, contentsOf)).toEqual(contents);
});

test('a backup is private, and never replaces a file', async () => {
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const precious = fileOf('precious');
  expect(await runToEnd(['backup', precious], source)).toMatchObject({ code: 1 });
  expect(readFileSync(precious, 'utf8')).toBe('precious');
});

test('a mistyped DATA_DIR gives no backup of nothing', async () => {
  const mistyped = newDataFolder();
  const { code, output } = await runToEnd(['backup', backupIn(scratchFolder())], mistyped);
  expect([code, existsSync(mistyped.DATA_DIR)]).toEqual([1, false]);
  expect(output).toContain('Check DATA_DIR');
});

test('a backup from a newer release is refused before anything is made', async () => {
  const newer = withLines(([manifest, ...rows]) => [
    JSON.stringify({ ...JSON.parse(manifest), schemaVersion: 9e12 }),
    ...rows,
  ]);
  const target = newDataFolder();
  expect((await runToEnd(['restore', fileOf(newer)], target)).output).toContain('newer release');
  expect(existsSync(target.DATA_DIR)).toBe(false);
});

test('a damaged backup leaves nothing behind, so a whole one can follow', async () => {
  const { db, close } = await openEmptyDatabase();
  const query = async (text) => (await db.$client.query(text)).rows;
  const restoreFrom = async (path) => restore(db, await openBackupFile(path));
  const countKeys = () => query("select count(*) from pg_constraint where contype = 'f'");
  const [empty, keys] = [await contentsOf(query), await countKeys()];
  const whole = readFileSync(file);
  const damaged = {
    'cut in half': whole.subarray(0, whole.length / 2),
    'cut in its checksum': whole.subarray(0, -4),
    'with a wrong checksum': Buffer.concat([whole.subarray(0, -8), Buffer.alloc(8)]),
    'a row short': withLines((lines) => lines.slice(0, -1)),
    'a row over': withLines((lines) => [...lines, lines.at(-1)]),
    empty: '',
    'something else': 'Dear diary',
  };

  for (const [how, bytes] of Object.entries(damaged)) {
    await expect(restoreFrom(fileOf(bytes)), how).rejects.toThrow('is not a whole backup');
    expect(await contentsOf(query), how).toEqual(empty);
  }
  await restoreFrom(file);
  expect([await contentsOf(query), await countKeys()]).toEqual([contents, keys]);
  await close();
});

test('a table that a later migration adds is backed up with no change to the code', async () => {
  const { db, close } = await openEmptyDatabase();
  const path = backupIn(scratchFolder());
  await db.execute(`create table badges (
    id int generated always as identity primary key,
    follows int references badges,
    doubled int generated always as (id * 2) stored)`);
  await db.execute('insert into badges (follows) values (2), (1)');
  await backUp(db, path);
  await db.execute('truncate badges restart identity');

  await restore(db, await openBackupFile(path));
  await db.execute('insert into badges default values');
  expect((await db.execute('select * from badges order by id')).rows).toEqual([
    { id: 1, follows: 2, doubled: 2 },
    { id: 2, follows: 1, doubled: 4 },
    { id: 3, follows: null, doubled: 6 },
  ]);
  await close();
});
