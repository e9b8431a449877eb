// The app's one socket. It is open while something holds it, the app is in front and the server answers.
import type { ServerMessage } from '@live-topic-voting/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { recheckConnectivity } from '~/lib/connectivity';
import { currentBearer } from '~/lib/http/bearer';
import { createListeners, stopAll, type Stop } from '~/lib/listeners';
import { connect, type Connection } from './connection';

type LiveStatus = 'connecting' | 'live' | 'paused';
type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

/** Long enough to go from one topic to the next on the same socket. */
const lingerMs = 10_000;
const resubscribeAfterMs = 5_000;

export const useLiveStatus = create<LiveStatus>(() => 'connecting');

/** The watched topics whose subscription the server refused, and so sends no tallies for. */
const useRefusedTopics = create<{ ids: string[] }>(() => ({ ids: [] }));

const messages = createListeners<ServerMessage>();
const watchersByTopic = new Map<string, number>();
let running = false;
let holders = 0;
let linger: ReturnType<typeof setTimeout> | undefined;
let resubscribing: ReturnType<typeof setTimeout> | undefined;
let connection: Connection | undefined;

export function onLiveMessage<Type extends ServerMessage['type']>(
  type: Type,
  listener: (message: MessageOf<Type>) => void,
): Stop {
  return messages.add((message) => message.type === type && listener(message as MessageOf<Type>));
}

/** The socket is back after a drop. What was announced meanwhile is not announced again. */
export function onLiveResumed(listener: () => void): Stop {
  return useLiveStatus.subscribe(
    (status, before) => status === 'live' && before === 'paused' && listener(),
  );
}

/** Whether this topic's tallies are arriving. */
export function useTopicLiveStatus(topicId: string): LiveStatus {
  const status = useLiveStatus();
  return useRefusedTopics(({ ids }) => ids.includes(topicId)) ? 'paused' : status;
}

function subscribeTo(topicIds: Iterable<string>): void {
  for (const topicId of topicIds) connection?.send({ type: 'subscribe', topicId });
}

function forgetRefusal(topicId: string): void {
  const { ids } = useRefusedTopics.getState();
  if (ids.includes(topicId)) useRefusedTopics.setState({ ids: ids.filter((id) => id !== topicId) });
}

function noteRefusal({ code, topicId }: MessageOf<'error'>): void {
  if (!topicId || !watchersByTopic.has(topicId) || code === 'not_found') return;
  useRefusedTopics.setState(({ ids }) => ({ ids: [...new Set([...ids, topicId])] }));
  clearTimeout(resubscribing);
  resubscribing = setTimeout(
    () => subscribeTo(useRefusedTopics.getState().ids),
    resubscribeAfterMs,
  );
}

function open(): Connection {
  const bearer = currentBearer();
  return connect(bearer?.token, {
    onOpen: () => subscribeTo(watchersByTopic.keys()),
    onAlive: () => useLiveStatus.setState('live'),
    onMessage(message) {
      if (message.type === 'tally') forgetRefusal(message.topicId);
      if (message.type === 'error') noteRefusal(message);
      messages.emit(message);
    },
    onDrop() {
      if (useLiveStatus.getState() === 'live') recheckConnectivity();
      useLiveStatus.setState('paused');
    },
    onTokenRefused: () => bearer?.onRefused(),
  });
}

function close(): void {
  clearTimeout(linger);
  clearTimeout(resubscribing);
  connection?.close();
  connection = undefined;
}

function restart(): void {
  close();
  const online = onlineManager.isOnline();
  useLiveStatus.setState(online ? 'connecting' : 'paused');
  if (running && online && holders > 0 && focusManager.isFocused()) connection = open();
}

/** Runs the socket for whoever is signed in now, following the network and the app's state. */
export function runLive(): Stop {
  running = true;
  restart();
  return stopAll([
    onlineManager.subscribe(restart),
    focusManager.subscribe(restart),
    () => (running = false),
    close,
  ]);
}

/** Keeps the socket open. */
export function holdLive(): Stop {
  holders += 1;
  clearTimeout(linger);
  if (!connection) restart();
  return () => {
    holders -= 1;
    if (holders === 0 && connection) linger = setTimeout(restart, lingerMs);
  };
}

/** Asks for a topic's tallies. */
export function watchTopic(topicId: string): Stop {
  const release = holdLive();
  watchersByTopic.set(topicId, (watchersByTopic.get(topicId) ?? 0) + 1);
  subscribeTo([topicId]);
  return () => {
    const others = (watchersByTopic.get(topicId) ?? 1) - 1;
    if (others > 0) watchersByTopic.set(topicId, others);
    else {
      watchersByTopic.delete(topicId);
      forgetRefusal(topicId);
      connection?.send({ type: 'unsubscribe', topicId });
    }
    release();
  };
}
