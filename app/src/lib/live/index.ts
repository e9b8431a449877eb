// The app's one socket. It is open while something holds it, the app is in front and the server answers.
import type { ServerMessage } from '@live-topic-voting/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { recheckConnectivity } from '~/lib/connectivity';
import { createListeners } from '~/lib/listeners';
import { applyTally } from '~/lib/topics/tallies';
import { expireSession, useSession } from '~/store/session';
import { connect, type Connection } from './connection';

type LiveStatus = 'connecting' | 'live' | 'paused';

/** Long enough to go from one topic to the next on the same socket. */
const lingerMs = 10_000;

export const useLiveStatus = create<LiveStatus>(() => 'connecting');

const messages = createListeners<ServerMessage>();
export const onLiveMessage = messages.add;

const watchersByTopic = new Map<string, number>();
let holders = 0;
let linger: ReturnType<typeof setTimeout> | undefined;
let connection: Connection | undefined;

function open(): Connection {
  return connect(useSession.getState().token, {
    onOpen() {
      for (const topicId of watchersByTopic.keys())
        connection?.send({ type: 'subscribe', topicId });
    },
    onAlive: () => useLiveStatus.setState('live'),
    onMessage(message) {
      if (message.type === 'tally') applyTally(message);
      messages.emit(message);
    },
    onDrop() {
      if (useLiveStatus.getState() === 'live') recheckConnectivity();
      useLiveStatus.setState('paused');
    },
    onTokenRefused: expireSession,
  });
}

function close(): void {
  clearTimeout(linger);
  connection?.close();
  connection = undefined;
}

function restart(): void {
  close();
  const online = onlineManager.isOnline();
  useLiveStatus.setState(online ? 'connecting' : 'paused');
  if (online && holders > 0 && focusManager.isFocused()) connection = open();
}

/** Lets the socket follow the network, the app's state and the account, until the returned call. */
export function runLive(): () => void {
  const stops = [
    onlineManager.subscribe(restart),
    focusManager.subscribe(restart),
    useSession.subscribe(({ token }, before) => {
      if (token !== before.token) restart();
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    close();
  };
}

/** Keeps the socket open until the returned call. */
export function holdLive(): () => void {
  holders += 1;
  clearTimeout(linger);
  if (!connection) restart();
  return () => {
    holders -= 1;
    if (holders === 0 && connection) linger = setTimeout(restart, lingerMs);
  };
}

/** Writes a topic's tallies into the cache until the returned call. */
export function watchTopic(topicId: string): () => void {
  const release = holdLive();
  watchersByTopic.set(topicId, (watchersByTopic.get(topicId) ?? 0) + 1);
  connection?.send({ type: 'subscribe', topicId });
  return () => {
    const others = (watchersByTopic.get(topicId) ?? 1) - 1;
    if (others > 0) watchersByTopic.set(topicId, others);
    else {
      watchersByTopic.delete(topicId);
      connection?.send({ type: 'unsubscribe', topicId });
    }
    release();
  };
}
