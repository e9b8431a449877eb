// Votes on the embedded database at a steady rate, and checks that memory and disk stay in bounds.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '~/lib/clock';
import { ApiClient } from '../client/api-client';
import { watchTopic } from '../client/watch-topic';
import { seedCommunity } from './community';
import { Election } from './election';
import { serveStorage } from './storage';

const minutes = 10;
const votesPerSecond = 200;
const members = 1000;
const ballots = minutes * 60 * votesPerSecond;
const allowed = { memoryGrowth: 1.25, bytesPerBallot: 1024 };

const megabytesFrom = (program: string, ...args: string[]): number =>
  Math.round(parseInt(execFileSync(program, args, { encoding: 'utf8' })) / 1024);

const storage = { DATA_DIR: mkdtempSync(join(tmpdir(), 'voting-soak-')) };
process.on('exit', () => rmSync(storage.DATA_DIR, { recursive: true, force: true }));

const community = await seedCommunity(storage, { members, topics: ballots / members });
const election = new Election(community);
const server = await serveStorage(storage);
const guest = new ApiClient(server.url);

interface Reading {
  memory: number;
  tables: number;
}

function measure(minute: number): Reading {
  const memory = megabytesFrom('ps', '-o', 'rss=', '-p', String(server.pid));
  const folder = megabytesFrom('du', '-sk', storage.DATA_DIR);
  const log = megabytesFrom('du', '-sk', join(storage.DATA_DIR, 'database/pg_wal'));
  console.log(
    `Minute ${minute}: ${election.acknowledged.length} ballots, memory ${memory} MB, ` +
      `folder ${folder} MB, of which ${log} MB is the write-ahead log`,
  );
  return { memory, tables: folder - log };
}

async function voteForAMinute(): Promise<void> {
  const began = performance.now();
  const calls: Promise<unknown>[] = [];
  for (let sent = 0; sent < 60 * votesPerSecond; sent += 1) {
    const early = began + (sent * SECOND) / votesPerSecond - performance.now();
    if (early > 0) await sleep(early);
    calls.push(election.castNext(server.url));
    // Someone is always reading, so rankings are written and purged too.
    if (sent % votesPerSecond === 0) await guest.call('GET /topics', { view: 'trend' });
  }
  await Promise.all(calls);
}

const readings = [measure(0)];
try {
  const watchers = await Promise.all(community.topics.map(({ id }) => watchTopic(guest, id)));
  for (let minute = 1; minute <= minutes; minute += 1) {
    await voteForAMinute();
    readings.push(measure(minute));
  }
  for (const { tallyWhere } of watchers) {
    const last = await tallyWhere((tally) => tally.participantCount === members, MINUTE);
    assert.equal(last.participantCount, members, 'A watcher did not end on the true tally');
  }
} finally {
  await server.stop();
}

const [first, last] = [readings[0], readings[minutes]] as [Reading, Reading];
const warm = Math.max(...readings.slice(1, 4).map(({ memory }) => memory));
const bytesPerBallot = Math.round(((last.tables - first.tables) * 2 ** 20) / ballots);
assert.deepEqual(await election.audit(storage), { lost: 0, miscounted: 0 });
assert.ok(last.memory <= warm * allowed.memoryGrowth, 'Memory kept growing');
assert.ok(bytesPerBallot <= allowed.bytesPerBallot, `A ballot took ${bytesPerBallot} bytes`);
console.log(`All ${ballots} ballots are stored and counted, at ${bytesPerBallot} bytes each`);
