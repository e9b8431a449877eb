import {
  bearerProtocol,
  closeCodes,
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@live-topic-voting/contract';
import ReconnectingWebSocket from 'partysocket/ws';
import { noteServerTime } from '~/lib/clock';
import { serverUrl } from '~/lib/server-url';

const pingEveryMs = 10_000;
const pongWithinMs = 5_000;

interface Handlers {
  onOpen: () => void;
  /** The server has answered a ping. An open socket alone proves nothing: a proxy may hold it. */
  onAlive: () => void;
  onMessage: (message: ServerMessage) => void;
  onDrop: () => void;
  onTokenRefused: () => void;
}

export interface Connection {
  /** Dropped while the link is down: `onOpen` is the time to say it again. */
  send: (message: ClientMessage) => void;
  close: () => void;
}

/** Undefined for what this version of the app does not understand. */
function readMessage(data: unknown): ServerMessage | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** A socket that reconnects by itself, also when the link dies without closing. */
export function connect(token: string | undefined, handlers: Handlers): Connection {
  // Each device draws its own delays, so that a restarted server is not rushed by all at once.
  const jitter = 1 + Math.random();
  const socket = new ReconnectingWebSocket(
    `${serverUrl().replace(/^http/, 'ws')}/live`,
    token ? [bearerProtocol, token] : null,
    {
      minReconnectionDelay: 1_000 * jitter,
      maxReconnectionDelay: 15_000 * jitter,
      reconnectionDelayGrowFactor: 1.6,
      connectionTimeout: 10_000,
      maxEnqueuedMessages: 0,
    },
  );
  const send = (message: ClientMessage): void => void socket.send(JSON.stringify(message));

  let heartbeat: ReturnType<typeof setTimeout> | undefined;
  let pingedAt = 0;
  const schedule = (step: () => void, delay: number): void => {
    clearTimeout(heartbeat);
    heartbeat = setTimeout(step, delay);
  };
  const ping = (): void => {
    pingedAt = Date.now();
    send({ type: 'ping' });
    schedule(() => socket.reconnect(), pongWithinMs);
  };

  socket.onopen = () => {
    handlers.onOpen();
    ping();
  };
  socket.onmessage = ({ data }) => {
    const message = readMessage(data);
    if (message?.type === 'pong') {
      noteServerTime(message.now, pingedAt);
      schedule(ping, pingEveryMs);
      handlers.onAlive();
    } else if (message) handlers.onMessage(message);
  };
  socket.onclose = ({ code }) => {
    clearTimeout(heartbeat);
    if (code === closeCodes.signedOut) handlers.onTokenRefused();
    else handlers.onDrop();
  };

  return {
    send,
    close() {
      clearTimeout(heartbeat);
      socket.onclose = null;
      socket.close();
    },
  };
}
