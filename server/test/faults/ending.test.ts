import { closeCodes } from '@live-topic-voting/contract';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';
import * as sessions from '~/services/accounts/sessions';
import { caller, send, signIn } from '../support/api-client';
import { connectLive } from '../support/live-client';
import { newStorage, seedElection, serve, withQuery } from '../support/storage';
import { startTestServer } from '../support/test-server';

test('kill -9 under load loses no acknowledged vote, and a restart works at once', async () => {
  const storage = await newStorage();
  const { election } = await seedElection(storage, { members: 100, topics: 8 });

  for (const fatalAnswer of [70, 131]) {
    const server = await serve(storage);
    const answers = await election.castMany(server.url, 300, (answered) => {
      if (answered === fatalAnswer) void server.stop('SIGKILL');
    });
    expect(new Set(answers)).toEqual(new Set([201, 'none']));
    await server.exited;
  }
  expect(await election.audit(storage)).toEqual({ lost: 0, miscounted: 0 });
});

test('shutdown turns new callers away, and finishes the request in flight', async () => {
  const storage = await newStorage();
  const server = await serve(storage);
  const member = await signIn(server.url, 'latecomer', server.codeFor);
  const topic = await member.publish();
  const live = await connectLive(member);
  const vote = request(`${server.url}/topics/${topic.id}/votes`, {
    method: 'POST',
    headers: { authorization: `Bearer ${member.token}`, expect: '100-continue' },
  });
  await once(vote, 'continue');

  const exited = server.stop();
  expect(await live.closed).toBe(closeCodes.goingAway);
  await expect(caller(server.url).call('GET /health')).rejects.toThrow();
  vote.end(JSON.stringify({ optionIds: [topic.options[0].id] }));

  const [reply] = await once(vote, 'response');
  expect(reply.resume().statusCode).toBe(201);
  expect(await exited).toBe(0);
  expect(await withQuery(storage, (query) => query('select picks from votes'))).toEqual([
    { picks: [0] },
  ]);
});

test('shutdown also ends a socket whose handshake was under way', async () => {
  const server = await startTestServer();
  const member = await server.member();
  let stopped;
  vi.spyOn(sessions, 'memberOfSession').mockImplementationOnce(async () => {
    stopped = server.stop();
    return member.user;
  });
  const live = await connectLive(member);
  expect(await live.closed).toBe(closeCodes.goingAway);
  await stopped;
});

test('the fullest log holds no token, address, ballot or text, even of failed queries', async () => {
  const storage = await newStorage();
  await withQuery(storage, async (query) => {
    await query('alter table comments add check (false)');
    await query('alter table votes add check (false)');
  });
  const server = await serve({ ...storage, LOG_LEVEL: 'debug' });
  const member = await signIn(server.url, 'secretive', server.codeFor);
  const topic = await member.publish({ title: 'A confidential question?' });
  await (await connectLive(member)).subscribe(topic);
  const failures = [
    await member.tryVote(topic, 1),
    await member.call('POST /topics/:id/comments', { id: topic.id, body: 'A confidential remark' }),
    await member.call('GET /archive', { q: 'confidential', cursor: 'confidential' }),
    await send(`${server.url}/auth/code`, { method: 'POST', body: '{"email": confidential' }),
  ];
  await server.stop();

  expect(failures.map(({ status }) => status)).toEqual([500, 500, 422, 422]);
  const log = server.output().replace(/^Sign-in code for .*$/m, '');
  expect(log.match(/violates check constraint/g)).not.toBeNull();
  for (const secret of [
    member.token,
    member.user.id,
    topic.options[1].id,
    'secretive',
    'confidential',
  ])
    expect(log).not.toContain(secret);
});
