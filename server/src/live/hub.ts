import {
  clientMessageSchema,
  closeCodes,
  limits,
  type ClientMessage,
} from '@live-topic-voting/contract';
import type { Server } from 'node:http';
import { SECOND } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { coalesceRuns } from '~/lib/coalesce-runs';
import { asRefusal, Refusal } from '~/lib/refusal';
import { acceptSockets } from './handshake';
import { MembersOnline } from './members-online';
import { forEachYielding, type Peer } from './peer';
import { Subscriptions } from './subscriptions';

function parseMessage(data: Buffer): ClientMessage {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    throw new Refusal('invalid');
  }
}

function heartbeat(peer: Peer): void {
  if (!peer.alive) return peer.socket.terminate();
  peer.alive = false;
  peer.socket.ping();
}

function sendAway({ socket }: Peer): void {
  socket.close(closeCodes.goingAway);
  // An unreachable phone would never answer the close frame.
  setTimeout(() => socket.terminate(), SECOND).unref();
}

/** Serves `/live`. Returns how to stop. */
export function startLive(context: Context, server: Server): () => void {
  const { bus, clock, log } = context;
  const peers = new Set<Peer>();
  let stopped = false;
  const subscriptions = new Subscriptions(context);
  const members = new MembersOnline(context);
  const onError = (err: unknown): void => log.warn({ err }, 'Could not update sockets');

  async function answer(peer: Peer, data: Buffer): Promise<void> {
    let topicId: string | undefined;
    try {
      const message = parseMessage(data);
      if (message.type === 'ping') return peer.send({ type: 'pong', now: clock.now().getTime() });
      topicId = message.topicId;
      if (message.type === 'subscribe') await subscriptions.subscribe(peer, topicId);
      else subscriptions.unsubscribe(peer, topicId);
    } catch (error) {
      const { code, message } = asRefusal(error, context.log);
      peer.send({ type: 'error', code, message, topicId });
      // The client reconnects with backoff and subscribes again, so it ends on the true tally.
      if (code === 'unavailable') peer.socket.close(closeCodes.tryAgainLater);
    }
  }

  function addPeer(peer: Peer): void {
    // Its handshake was waiting for the database. Left open, it would hold up the shutdown for good.
    if (stopped) return sendAway(peer);
    peers.add(peer);
    members.add(peer);
    peer.socket
      .on('message', (data: Buffer) => {
        if (peer.admitFrame()) void answer(peer, data);
      })
      .on('ping', () => peer.admitFrame())
      .on('pong', () => peer.admitFrame())
      .on('close', () => {
        for (const topicId of peer.topicIds) subscriptions.unsubscribe(peer, topicId);
        members.remove(peer);
        peers.delete(peer);
      });
  }

  const coalesced = (task: () => Promise<void>): (() => void) =>
    coalesceRuns(task, { waitMs: () => SECOND / 4, onError });
  const catchUp = coalesced(() => subscriptions.catchUp());
  const checkSessions = coalesced(() => members.checkSessions());

  server.on('upgrade', acceptSockets(context, addPeer));
  bus
    .on('topic', (id) => subscriptions.topicChanged(id))
    .on('sessions', (id) => void members.checkSessions(id).catch(onError))
    .on('activity', (id) => void members.deliverActivity(id).catch(onError))
    .on('activityRead', (memberId) => members.send(memberId, { type: 'activity' }))
    .on(
      'pulse',
      coalesced(() => members.announcePulse()),
    )
    .on(
      'moderation',
      coalesced(() => members.announceModeration()),
    )
    .on(
      'community',
      coalesced(() => forEachYielding(peers, (peer) => peer.send({ type: 'community' }))),
    )
    .on('resync', () => {
      subscriptions.checkDeadlines();
      catchUp();
      checkSessions();
    });
  const timers = [
    setInterval(() => subscriptions.checkDeadlines(), SECOND / 4),
    setInterval(catchUp, 2 * SECOND),
    setInterval(checkSessions, 45 * SECOND),
    setInterval(
      coalesced(() => forEachYielding(peers, heartbeat)),
      limits.stalledSeconds * SECOND,
    ),
  ];

  return () => {
    timers.forEach(clearInterval);
    server.removeAllListeners('upgrade');
    stopped = true;
    peers.forEach(sendAway);
  };
}
