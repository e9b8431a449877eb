import { serverMessageSchema } from '@live-topic-voting/contract';
import { once } from 'node:events';
import { expect } from 'vitest';
import WebSocket from 'ws';

/** Opens `/live` as a guest or a member, and keeps every message. */
export async function connectLive({ url, token }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`, token ? ['bearer', token] : []);
  const messages = [];
  socket.on('message', (data) => messages.push(serverMessageSchema.parse(JSON.parse(data))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (message) => socket.send(JSON.stringify(message));
  const tallies = (topic) =>
    messages.filter(({ type, topicId }) => type === 'tally' && topicId === topic.id);
  return {
    socket,
    messages,
    /** Resolves to the close code. */
    closed,
    send,
    tallies,
    /** Resolves to the tally that answers it. */
    async subscribe(topic) {
      const before = tallies(topic).length;
      send({ type: 'subscribe', topicId: topic.id });
      await expect.poll(() => tallies(topic).length).toBeGreaterThan(before);
      return tallies(topic)[before];
    },
    /** Waits until the latest tally matches. */
    sees: (topic, tally) => expect.poll(() => tallies(topic).at(-1)).toMatchObject(tally),
  };
}
