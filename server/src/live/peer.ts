import { closeCodes, limits, type ServerMessage, type User } from '@live-topic-voting/contract';
import type { Writable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import { SECOND } from '~/lib/clock';
import { frameOf } from './frame';

export interface PeerSession {
  member: User;
  tokenDigest: string;
}

/** One open socket, and the limits that keep it from slowing the others. */
export class Peer {
  readonly topicIds = new Set<string>();
  /** Whether it has answered since the last heartbeat. */
  alive = true;
  private messagesThisSecond = 0;
  private secondBegan = 0;

  constructor(
    readonly socket: WebSocket,
    /** Under the socket. Without compression ws queues nothing, so whole frames may go straight in. */
    private readonly stream: Writable,
    readonly session: PeerSession | null,
  ) {}

  /** A reader that has fallen far behind is dropped. It gets a fresh tally when it reconnects. */
  sendFrame(frame: Buffer): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.socket.bufferedAmount > limits.socket.unsentBytes) this.socket.terminate();
    else this.stream.write(frame);
  }

  send(message: ServerMessage): void {
    this.sendFrame(frameOf(message));
  }

  /** Counts an incoming frame, and closes the socket if there have been too many. */
  admitFrame(): boolean {
    const now = performance.now();
    if (now - this.secondBegan >= SECOND) [this.secondBegan, this.messagesThisSecond] = [now, 0];
    this.messagesThisSecond += 1;
    this.alive = true;
    if (this.messagesThisSecond <= limits.socket.messagesPerSecond) return true;
    this.socket.close(closeCodes.overLimit, 'Too many messages');
    return false;
  }
}

const sendsPerTurn = 200;

/** Yields to the event loop every 200 items, so that votes are not held up. */
export async function forEachYielding<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let visited = 0;
  for (const item of items) {
    visit(item);
    visited += 1;
    if (visited % sendsPerTurn === 0) await nextTurn();
  }
}
