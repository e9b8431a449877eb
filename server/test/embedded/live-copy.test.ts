import { readdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { maintainEmbedded } from '~/jobs/maintain-embedded';
import { copyDataFolder } from '~/lib/db/embedded/live-copy';
import { openStorage } from '../../../utils/soak/storage';
import { backupIn } from '../support/backups';
import { runCommand } from '../support/spawn-server';
import { newStorage, scratchFolder, withQuery } from '../support/storage';

/** An open database with two tables whose sums a transaction always keeps equal. */
async function openLedgers() {
  const storage = await newStorage();
  const database = await openStorage(storage);
  onTestFinished(database.close);
  await database.db
    .execute(`create table debits as select generate_series(1, 5000) as id, 0 as amount;
    create table credits as table debits; checkpoint`);
  const transfer = () =>
    database.db.execute(
      'update debits set amount = amount + 1; update credits set amount = amount + 1',
    );
  return { ...storage, database, transfer };
}

/** Runs `act` before each of the ledgers' files is copied, and resolves to the sums in the copy. */
async function copyWhile({ DATA_DIR, database }, act) {
  const { rows } = await database.db.execute(
    "select pg_relation_filepath(name) as path from unnest(array['debits', 'credits']::regclass[]) as name",
  );
  const copyFile = fs.copyFile;
  const spy = vi.spyOn(fs, 'copyFile').mockImplementation(async (from, ...rest) => {
    if (rows.some(({ path }) => String(from).endsWith(path))) await act();
    return copyFile(from, ...rest);
  });
  const copy = { DATA_DIR: scratchFolder() };
  await copyDataFolder(DATA_DIR, copy.DATA_DIR, () => undefined).finally(() => spy.mockRestore());
  const sums =
    'select (select sum(amount) from debits) as debits, sum(amount) as credits from credits';
  return withQuery(copy, async (query) => Object.values((await query(sums))[0]).map(Number));
}

test('a copy holds all that was committed between its files, and the job’s checkpoint waits', async () => {
  const ledgers = await openLedgers();
  const sums = await copyWhile(ledgers, async () => {
    await ledgers.transfer();
    await maintainEmbedded(ledgers.database);
  });
  expect(sums).toEqual([10_000, 10_000]);
  expect(ledgers.database.isBeingCopied()).toBe(false);
});

test('a checkpoint that discards the log makes the copy start again, but not for ever', async () => {
  const ledgers = await openLedgers();
  const discardLog = async () => {
    await ledgers.transfer();
    await ledgers.database.db.execute('select pg_switch_wal(); checkpoint');
  };
  let files = 0;
  expect(await copyWhile(ledgers, () => ++files <= 2 && discardLog())).toEqual([10_000, 10_000]);
  await expect(copyWhile(ledgers, discardLog)).rejects.toThrow('faster than it can be copied');
});

test('the copy is private, and Ctrl-C removes it', async () => {
  const { DATA_DIR } = await openLedgers();
  const folder = scratchFolder();
  const backup = runCommand(['backup', backupIn(folder)], { DATA_DIR });
  onTestFinished(async () => void (await backup.stop('SIGKILL')));

  await expect.poll(backup.output, { interval: 5 }).toContain('Copying the database');
  expect(statSync(join(folder, readdirSync(folder)[0])).mode & 0o777).toBe(0o700);
  await backup.stop('SIGINT');
  expect(readdirSync(folder)).toEqual([]);
});
