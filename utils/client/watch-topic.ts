import { bearerProtocol, serverMessageSchema, type Tally } from '@live-topic-voting/contract';
import { EventEmitter, once } from 'node:events';
import WebSocket from 'ws';
import type { ApiClient } from './api-client';

export interface TopicWatcher {
  /** The first tally from now on that passes `test`, or else the last one when patience runs out. */
  tallyWhere: (test: (tally: Tally) => boolean, patienceMs?: number) => Promise<Tally>;
  close: () => void;
}

/** Subscribes to a topic on `/live`, and resolves once its first tally is in. */
export async function watchTopic(
  { url, token }: ApiClient,
  topicId: string,
): Promise<TopicWatcher> {
  const socket = new WebSocket(new URL('/live', url), token ? [bearerProtocol, token] : []);
  const events = new EventEmitter<{ tally: [Tally] }>();
  socket.on('message', (data: Buffer) => {
    const message = serverMessageSchema.parse(JSON.parse(data.toString()));
    if (message.type === 'tally') events.emit('tally', message);
  });
  const nextTally = async (signal: AbortSignal): Promise<Tally> =>
    ((await once(events, 'tally', { signal })) as [Tally])[0];

  await once(socket, 'open');
  // A lost socket shows as a tally that never comes.
  socket.on('error', () => undefined);
  socket.send(JSON.stringify({ type: 'subscribe', topicId }));
  let latest = await nextTally(AbortSignal.timeout(30_000));
  events.on('tally', (tally) => (latest = tally));

  return {
    tallyWhere: async (test, patienceMs = 30_000) => {
      const signal = AbortSignal.timeout(patienceMs);
      while (!test(latest) && !signal.aborted) await nextTally(signal).catch(() => undefined);
      return latest;
    },
    close: () => socket.close(),
  };
}
