import { closeCodes, limits } from '@live-topic-voting/contract';
import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket, { WebSocketServer } from 'ws';
import { frameOf } from '~/live/frame';
import { Peer } from '~/live/peer';
import { loadTopicRow } from '~/services/topics/topic-row';
import { ballotQueue, maxQueuedBallots } from '~/services/voting/ballot-queue';
import { connectLive } from '../support/live-client';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const topics = await server.publishAll(Array(limits.socket.subscriptions + 1).fill({}));
const [watched] = topics;
const bystander = await connectLive(server.guest);
bystander.send({ type: 'subscribe', topicId: watched.id });

// Whatever limit a test ran into, the others go on voting and watching.
afterEach(async () => {
  vi.restoreAllMocks();
  const { participantCount } = await (await server.member()).vote(watched, 0);
  await bystander.sees(watched, { participantCount });
});

const paddedTo = (bytes, message) => JSON.stringify(message).padEnd(bytes);

test('a body past the limit is 413, however it is sent', async () => {
  const post = async (body, headers = {}) =>
    (await fetch(`${server.url}/auth/code`, { method: 'POST', body, headers, duplex: 'half' }))
      .status;
  const largest = paddedTo(limits.bodyBytes, { email: 'ada@example.com' });
  const tooLarge = `${largest} `;

  expect(await post(largest)).toBe(204);
  expect(await post(tooLarge)).toBe(413);
  expect(await post(new Blob([tooLarge]).stream())).toBe(413);
  expect(await post(gzipSync(tooLarge), { 'content-encoding': 'gzip' })).toBe(413);
});

test('a socket message past the limit closes that socket', async () => {
  const live = await connectLive(server.guest);
  live.socket.send(paddedTo(limits.socket.messageBytes, { type: 'ping' }));
  await expect.poll(() => live.messages).toMatchObject([{ type: 'pong' }]);
  live.socket.send(paddedTo(limits.socket.messageBytes + 1, { type: 'ping' }));
  expect(await live.closed).toBe(1009);
});

test('a subscription past the limit is refused until another is given up', async () => {
  const live = await connectLive(server.guest);
  const extra = topics.at(-1);
  for (const { id } of topics) live.send({ type: 'subscribe', topicId: id });
  await expect.poll(() => live.messages).toHaveLength(topics.length);
  expect(live.messages.filter(({ type }) => type !== 'tally')).toMatchObject([
    { code: 'too_many_subscriptions', topicId: extra.id },
  ]);

  live.send({ type: 'unsubscribe', topicId: watched.id });
  expect(await live.subscribe(extra)).toMatchObject({ topicId: extra.id });
});

test.each([
  ['messages', (live) => live.send({ type: 'ping' })],
  // One at a time, because ws itself cuts off a burst whose pongs have yet to be sent.
  ['ping frames', ({ socket }) => Promise.all([once(socket, 'pong'), socket.ping()])],
])('too many %s in one second close that socket', async (_, sendOne) => {
  const live = await connectLive(server.guest);
  // Held still, so that a slow machine cannot spread the burst over two seconds.
  vi.spyOn(performance, 'now').mockReturnValue(performance.now());
  for (let sent = 0; sent <= limits.socket.messagesPerSecond; sent += 1) await sendOne(live);
  expect(await live.closed).toBe(closeCodes.overLimit);
});

test('a reader that stops reading is dropped before its backlog passes the limit', async () => {
  // A socket of its own, because tallies would take minutes to fill the kernel's buffers.
  const sockets = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(sockets, 'listening');
  const reader = new WebSocket(`ws://127.0.0.1:${sockets.address().port}`);
  onTestFinished(() => [reader.terminate(), sockets.close()]);
  const [[socket, request]] = await Promise.all([
    once(sockets, 'connection'),
    once(reader, 'open'),
  ]);
  reader.pause();

  const peer = new Peer(socket, request.socket, null);
  const frame = frameOf({ type: 'error', code: 'invalid', message: ' '.repeat(32 * 1024) });
  let backlog = 0;
  for (let sent = 0; sent < 2000 && socket.readyState === WebSocket.OPEN; sent += 1) {
    backlog = Math.max(backlog, socket.bufferedAmount);
    peer.sendFrame(frame);
    await nextTurn();
  }
  expect(socket.readyState).not.toBe(WebSocket.OPEN);
  expect(backlog).toBeLessThan(limits.socket.unsentBytes + 2 * frame.length);
});

test('a vote that finds the queue full is refused at once, and the queued ones are counted', async () => {
  const { user } = await server.member();
  const ballot = {
    topic: await loadTopicRow(server.context, topics[1].id),
    userId: user.id,
    picks: [0],
  };
  const { cast } = ballotQueue(server.context);
  const queued = Array.from({ length: maxQueuedBallots }, () => cast({ ...ballot }));

  await expect(Promise.race([queued[0], cast(ballot)])).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect((await Promise.all(queued)).filter(Boolean)).toHaveLength(1);
});
