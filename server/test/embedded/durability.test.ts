import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setEnvironmentData } from 'node:worker_threads';
import { afterAll, expect, test, vi } from 'vitest';
import * as paths from '~/bundled-paths';
import { maintainEmbedded } from '~/jobs/maintain-embedded';
import { readConfig } from '~/lib/config';
import { openEmbedded } from '~/lib/db/embedded/open';
import { createLogger } from '~/lib/logger';
import { startServer } from '~/server';
import { standInParts } from '~/stand-ins/demo-server';
import { caller, send, signIn } from '../support/api-client';
import { connectLive } from '../support/live-client';

const sharedNumber = () => new Int32Array(new SharedArrayBuffer(4));
/** The state of the write-ahead log, shared with PGlite's thread. */
const disk = {
  unsynced: sharedNumber(),
  syncs: sharedNumber(),
  isStalled: sharedNumber(),
  isFull: sharedNumber(),
};
setEnvironmentData('watchedDisk', { ...disk, realScript: paths.pgliteThreadScript });
vi.spyOn(paths, 'pgliteThreadScript', 'get').mockReturnValue(
  new URL('../support/watched-disk.js', import.meta.url),
);

const folder = fs.mkdtempSync(join(tmpdir(), 'voting-test-'));
const database = await openEmbedded(folder, createLogger('silent'));
const config = readConfig({ PORT: '0', LOG_LEVEL: 'silent' });
const { url, stop } = await startServer(standInParts(config, database));
const query = async (text) => (await database.db.execute(text)).rows;

afterAll(async () => {
  await stop();
  fs.rmSync(folder, { recursive: true });
});

/** Returns how to make room again. */
function fillDisk() {
  const freeSpace = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 0, bsize: 4096 });
  Atomics.store(disk.isFull, 0, 1);
  return () => {
    Atomics.store(disk.isFull, 0, 0);
    freeSpace.mockRestore();
  };
}

test('each vote is written to the log and synced before it is acknowledged', async () => {
  const topic = await (await signIn(url)).publish();
  const voters = await Promise.all([signIn(url), signIn(url), signIn(url)]);

  for (const voter of voters) {
    const syncsBefore = Atomics.load(disk.syncs, 0);
    await voter.vote(topic, 0);
    expect(Atomics.load(disk.syncs, 0)).toBeGreaterThan(syncsBefore);
  }
});

test('a slow disk holds up the vote that waits for it, and not the server', async () => {
  const voter = await signIn(url);
  const topic = await voter.publish();
  const live = await connectLive(voter);
  await live.subscribe(topic);

  Atomics.store(disk.isStalled, 0, 1);
  const acknowledged = vi.fn();
  const voting = voter.vote(topic, 0).then(acknowledged);
  await expect.poll(() => Atomics.load(disk.unsynced, 0)).toBe(1);
  expect((await send(`${url}/openapi.json`)).status).toBe(200);
  expect(acknowledged).not.toHaveBeenCalled();

  Atomics.store(disk.isStalled, 0, 0);
  Atomics.notify(disk.isStalled, 0);
  await voting;
  await live.sees(topic, { participantCount: 1 });
  live.socket.close();
});

test('a disk that fills gives 503s, and voting resumes by itself once there is room', async () => {
  const [early, unlucky] = await Promise.all([signIn(url), signIn(url)]);
  const topic = await early.publish();
  await early.vote(topic, 0);
  const live = await connectLive(early);
  await live.subscribe(topic);

  const makeRoom = fillDisk();
  expect((await unlucky.tryVote(topic, 1)).status).toBe(503);
  const meanwhile = [caller(url).call('GET /health'), unlucky.tryVote(topic, 1)];
  expect((await Promise.all(meanwhile)).map(({ status }) => status)).toEqual([503, 503]);

  makeRoom();
  await expect.poll(async () => (await unlucky.tryVote(topic, 1)).status).toBe(201);
  await live.sees(topic, { options: [{ voteCount: 1 }, { voteCount: 1 }, { voteCount: 0 }] });
  live.socket.close();
});

test('a new connection inherits no transaction or prepared statement from the last', async () => {
  const named = { name: 'count_leftovers', text: 'select count(*)::int from leftovers' };
  const pool = database.db.$client;
  await query('create table leftovers (n int)');
  const abandoned = await pool.connect();
  await abandoned.query('begin; insert into leftovers values (1)');
  expect((await abandoned.query(named)).rows).toEqual([{ count: 1 }]);
  abandoned.release(true);

  expect((await pool.query(named)).rows).toEqual([{ count: 0 }]);
  await expect(pool.query('select 1 / $1', [0])).rejects.toMatchObject({ code: '22012' });
  expect((await pool.query(named)).rows).toEqual([{ count: 0 }]);
  expect(await query('show enable_seqscan')).toEqual([{ enable_seqscan: 'off' }]);
});

test('upkeep makes the room of dead rows reusable, informs the planner and checkpoints', async () => {
  await query('create table churn as select n, 0 as turns from generate_series(1, 5000) as n');
  const sizes = [];
  for (let round = 0; round < 6; round += 1) {
    await query('update churn set turns = turns + 1');
    const [{ lsn }] = await query('select pg_current_wal_insert_lsn() as lsn');
    await maintainEmbedded(database);
    const [state] = await query(`
      select pg_relation_size(oid)::int as size, reltuples, redo_lsn >= '${lsn}' as checkpointed
      from pg_class, pg_control_checkpoint() where relname = 'churn'`);
    expect(state).toMatchObject({ reltuples: 5000, checkpointed: true });
    sizes.push(state.size);
  }
  expect(Math.max(...sizes)).toBeLessThan(sizes[0] * 1.2);
});
