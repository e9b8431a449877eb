import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { tendEmbedded } from '~/jobs/tend-embedded';
import { readConfig } from '~/lib/config';
import { openEmbedded } from '~/lib/db/embedded';
import { createLogger } from '~/lib/logger';
import { startServer } from '~/server';
import { standInParts } from '~/stand-ins/demo-server';
import { caller, signIn } from '../support/api-client';
import { connectLive } from '../support/live-client';

const folder = fs.mkdtempSync(join(tmpdir(), 'voting-test-'));
const database = await openEmbedded(folder, createLogger('silent'));
const config = readConfig({ PORT: '0', LOG_LEVEL: 'silent' });
const { url, stop } = await startServer(standInParts(config, database));
const query = async (text) => (await database.db.execute(text)).rows;

afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await stop();
  fs.rmSync(folder, { recursive: true });
});

const logFolder = join(folder, 'database/pg_wal');
const isLog = (descriptor) =>
  fs
    .readdirSync(logFolder)
    .some((name) => fs.statSync(join(logFolder, name)).ino === fs.fstatSync(descriptor).ino);

/** Calls `listener` before each real use of a file function on the write-ahead log. */
function onLog(method, listener) {
  const real = fs[method];
  vi.spyOn(fs, method).mockImplementation((descriptor, ...rest) => {
    if (isLog(descriptor)) listener();
    return real(descriptor, ...rest);
  });
}

test('each vote is written to the log and synced before it is acknowledged', async () => {
  const topic = await (await signIn(url)).publish();
  const voters = await Promise.all([signIn(url), signIn(url), signIn(url)]);
  const events = [];
  onLog('writeSync', () => events.push('write'));
  onLog('fsyncSync', () => events.push('sync'));

  for (const voter of voters) {
    await voter.vote(topic, 0);
    events.push('acknowledged');
  }
  expect(events.join(' ').match(/write sync acknowledged/g)).toHaveLength(voters.length);
});

test('a disk that fills gives 503s, and voting resumes by itself once there is room', async () => {
  const [early, unlucky] = await Promise.all([signIn(url), signIn(url)]);
  const topic = await early.publish();
  await early.vote(topic, 0);
  const live = await connectLive(early);
  await live.subscribe(topic);

  vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 0, bsize: 4096 });
  onLog('writeSync', () => {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  });
  expect((await unlucky.tryVote(topic, 1)).status).toBe(503);
  const meanwhile = [caller(url).call('GET /health'), unlucky.tryVote(topic, 1)];
  expect((await Promise.all(meanwhile)).map(({ status }) => status)).toEqual([503, 503]);

  vi.restoreAllMocks();
  await expect.poll(async () => (await unlucky.tryVote(topic, 1)).status).toBe(201);
  await live.sees(topic, { options: [{ voteCount: 1 }, { voteCount: 1 }, { voteCount: 0 }] });
  live.socket.close();
});

test('upkeep makes the room of dead rows reusable, informs the planner and checkpoints', async () => {
  await query('create table churn as select n, 0 as turns from generate_series(1, 5000) as n');
  const sizes = [];
  for (let round = 0; round < 6; round += 1) {
    await query('update churn set turns = turns + 1');
    const [{ lsn }] = await query('select pg_current_wal_insert_lsn() as lsn');
    await tendEmbedded(database);
    const [state] = await query(`
      select pg_relation_size(oid)::int as size, reltuples, redo_lsn >= '${lsn}' as checkpointed
      from pg_class, pg_control_checkpoint() where relname = 'churn'`);
    expect(state).toMatchObject({ reltuples: 5000, checkpointed: true });
    sizes.push(state.size);
  }
  expect(Math.max(...sizes)).toBeLessThan(sizes[0] * 1.2);
});
