import { closeCodes } from '@live-topic-voting/contract';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { drizzleOver } from '~/lib/db/database';
import { startThrowawayPostgres } from '../../../utils/postgres/throwaway-postgres';
import { caller } from '../support/api-client';
import { connectLive } from '../support/live-client';
import { newStorage, seedElection, serve, withQuery } from '../support/storage';

const intact = { lost: 0, miscounted: 0 };
const healthOf = async ({ url }) => (await caller(url).call('GET /health')).status;

async function watch({ url }, topics) {
  const live = await connectLive(caller(url));
  for (const topic of topics) await live.subscribe(topic);
  return live;
}

async function expectTrueTallies(live, storage) {
  const counted = 'select topic_id as id, count(*)::int from votes group by 1';
  for (const { id, count } of await withQuery(storage, (query) => query(counted)))
    await live.sees({ id }, { participantCount: count });
}

test('when a server is killed mid-vote, watchers on another end on the true tally', async () => {
  const storage = await newStorage();
  const { topics, election } = await seedElection(storage, { members: 100, topics: 4 });
  const [doomed, survivor] = await Promise.all([serve(storage), serve(storage)]);
  const live = await watch(survivor, topics);

  const answers = await election.castMany(doomed.url, 400, (answered) => {
    if (answered === 100) void doomed.stop('SIGKILL');
  });
  expect(new Set(answers)).toEqual(new Set([201, 'none']));
  await expectTrueTallies(live, storage);
  expect(await election.audit(storage)).toEqual(intact);
});

test('a crash of PostgreSQL gives 503s, loses nothing, and needs no restart of the server', async () => {
  const postgres = await startThrowawayPostgres();
  onTestFinished(postgres.remove);
  const storage = { DATABASE_URL: postgres.url };
  const { topics, election } = await seedElection(storage, { members: 150, topics: 8 });
  const [voting, watching] = await Promise.all([serve(storage), serve(storage)]);
  const live = await watch(watching, topics);

  let crashed;
  const answers = await election.castMany(voting.url, 800, (answered) => {
    if (answered === 50) crashed = postgres.crash();
  });
  await crashed;
  answers.push(...(await election.castMany(voting.url, 50)));
  expect(new Set(answers)).toEqual(new Set([201, 503]));
  expect(await healthOf(voting)).toBe(503);

  await postgres.start();
  expect(new Set(await election.castMany(voting.url, 200))).toEqual(new Set([201]));
  await expectTrueTallies(live, storage);
  expect(await election.audit(storage)).toEqual(intact);
  await Promise.all([voting.stop(), watching.stop()]);
});

test('a listener that is cut off comes back, and makes up for what it missed', async () => {
  const storage = await newStorage();
  const { members, topics, election } = await seedElection(storage, { members: 20, topics: 2 });
  const [here, there] = await Promise.all([serve(storage), serve(storage)]);
  const live = await watch(there, topics);
  const leaver = await connectLive(caller(there.url, members.at(-1)));
  const listeners = `from pg_stat_activity
    where datname = current_database() and application_name like '% listener' and query like 'listen%'`;

  await withQuery(storage, async (query) => {
    expect(await query(`select pg_terminate_backend(pid) ${listeners}`)).toHaveLength(2);
    await caller(here.url, members.at(-1)).ok('POST /auth/signout');
    await election.castMany(here.url, 20);

    expect(await leaver.closed).toBe(closeCodes.signedOut);
    await expectTrueTallies(live, storage);
    await expect.poll(() => query(`select ${listeners}`)).toHaveLength(2);
  });
});

test('a connection whose rollback timed out is not handed to the next writer', async () => {
  const storage = await newStorage();
  const other = new pg.Client(storage.DATABASE_URL);
  await other.connect();
  await other.query('create table writes (n int); select pg_advisory_lock(1)');
  const pool = new pg.Pool({ connectionString: storage.DATABASE_URL, max: 1, query_timeout: 1500 });
  onTestFinished(() => Promise.all([other.end(), pool.end()]));
  const db = drizzleOver(pool);

  await expect(
    db.transaction((tx) => tx.execute('select pg_advisory_xact_lock(1)')),
  ).rejects.toThrow();
  await other.query('select pg_advisory_unlock(1)');
  await db.execute('insert into writes values (1)');
  expect((await other.query('select n from writes')).rows).toEqual([{ n: 1 }]);
});

/** A loopback relay to PostgreSQL that can lose its connections without closing them. */
async function unreliableLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const { port } = url;
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(Number(port), '127.0.0.1');
    for (const socket of [near, far]) sockets.add(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => [sockets.forEach((socket) => socket.destroy()), relay.close()]);
  url.port = relay.address().port;
  return { DATABASE_URL: url.href, goSilent: () => sockets.forEach((socket) => socket.unpipe()) };
}

test('connections that go silent give 503s rather than a hang, and are replaced', async () => {
  const storage = await newStorage();
  const { members, topics, election } = await seedElection(storage, { members: 20, topics: 1 });
  const { DATABASE_URL, goSilent } = await unreliableLink(storage.DATABASE_URL);
  const [cutOff, other] = await Promise.all([serve({ DATABASE_URL }), serve(storage)]);
  const leaver = await connectLive(caller(cutOff.url, members.at(-1)));
  await election.castMany(cutOff.url, 5);

  goSilent();
  await caller(other.url, members.at(-1)).ok('POST /auth/signout');
  expect(await election.castNext(cutOff.url)).toBe(503);

  await expect.poll(() => healthOf(cutOff), { timeout: 60_000 }).toBe(200);
  expect(await leaver.closed).toBe(closeCodes.signedOut);
  expect((await caller(cutOff.url, members.at(-2)).tryVote(topics[0], 0)).status).toBe(201);
  expect(await election.audit(storage)).toEqual(intact);
});
