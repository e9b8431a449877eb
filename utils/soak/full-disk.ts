// Fills a small tmpfs under each database while members vote. Linux only, as root, for the mount.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '~/lib/clock';
import { ApiClient } from '../client/api-client';
import { watchTopic } from '../client/watch-topic';
import { startThrowawayPostgres } from '../postgres/throwaway-postgres';
import { seedCommunity } from './community';
import { Election, type Answer } from './election';
import { serveStorage, type Storage } from './storage';

const diskMegabytes = 200;
/** Long enough for the jobs, which run each minute, to meet the fault too. */
const fullForMs = 1.25 * MINUTE;

async function onSmallDisk(work: (disk: string) => Promise<void>): Promise<void> {
  const disk = mkdtempSync(join(tmpdir(), 'voting-disk-'));
  execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${diskMegabytes}m`, 'tmpfs', disk]);
  try {
    await work(disk);
  } finally {
    execFileSync('umount', [disk]);
    rmdirSync(disk);
  }
}

/** Returns how to make room again. */
function fill(disk: string): () => void {
  const filler = join(disk, 'filler');
  assert.throws(() => writeFileSync(filler, Buffer.alloc(diskMegabytes * 2 ** 20)), /ENOSPC/);
  return () => rmSync(filler);
}

async function voteWhileFull(election: Election, url: string): Promise<void> {
  const answers = new Map<Answer, number>();
  let slowestMs = 0;
  for (const end = performance.now() + fullForMs; performance.now() < end;) {
    const began = performance.now();
    for (const answer of await election.castMany(url, 32))
      answers.set(answer, (answers.get(answer) ?? 0) + 1);
    slowestMs = Math.max(slowestMs, performance.now() - began);
    await sleep(SECOND / 4);
  }
  console.log('  While full:', answers, `and none took over ${Math.ceil(slowestMs)} ms`);
  assert.ok(answers.has(503), 'The full disk was never met');
  assert.ok([...answers.keys()].every((answer) => answer === 201 || answer === 503));
}

async function awaitRecovery(election: Election, url: string): Promise<void> {
  const began = performance.now();
  while ((await election.castNext(url)) !== 201) {
    assert.ok(performance.now() - began < MINUTE, 'Voting did not come back');
    await sleep(SECOND / 4);
  }
  console.log(`  Voting came back ${Math.ceil(performance.now() - began)} ms after there was room`);
}

async function run(disk: string, storage: Storage, revive?: () => Promise<void>): Promise<void> {
  const community = await seedCommunity(storage, { members: 400, topics: 30 });
  const election = new Election(community);
  const server = await serveStorage(storage);
  const guest = new ApiClient(server.url);
  try {
    const watchers = await Promise.all(
      community.topics.map(async ({ id }) => ({ id, ...(await watchTopic(guest, id)) })),
    );
    await election.castMany(server.url, 500);
    const makeRoom = fill(disk);
    await voteWhileFull(election, server.url);
    makeRoom();
    await revive?.();
    await awaitRecovery(election, server.url);
    assert.deepEqual(new Set(await election.castMany(server.url, 500)), new Set([201]));
    for (const { id, tallyWhere } of watchers) {
      const { participantCount } = await guest.call('GET /topics/:id', { id });
      const last = await tallyWhere((tally) => tally.participantCount === participantCount);
      assert.equal(last.participantCount, participantCount, 'A watcher missed the true tally');
    }
  } finally {
    await server.stop();
  }
  assert.deepEqual(await election.audit(storage), { lost: 0, miscounted: 0 });
  console.log(`  All ${election.acknowledged.length} acknowledged ballots are stored and counted`);
}

console.log('The embedded database');
await onSmallDisk((disk) => run(disk, { DATA_DIR: join(disk, 'data') }));

console.log('PostgreSQL');
await onSmallDisk(async (disk) => {
  const postgres = await startThrowawayPostgres(disk);
  // It shuts down if it cannot recover, and a service manager would start it. If it is up, this fails.
  const revive = (): Promise<void> => postgres.start().catch(() => undefined);
  await run(disk, { DATABASE_URL: postgres.url }, revive).finally(postgres.remove);
});
