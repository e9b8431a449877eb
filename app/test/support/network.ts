import {
  serverTimeHeader,
  refusals,
  type RefusalCode,
  type RouteName,
} from '@live-topic-voting/contract';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { send } from '../../../server/test/support/api-client';

interface Reply {
  status: number;
  headers: Record<string, string>;
  text: string;
}

/** Gets the call and a way to pass it to the server. Giving no reply cuts the connection. */
type Interceptor = (forward: () => Promise<Reply>, url: string) => Promise<Reply | undefined>;

/** A promise, and the call that resolves it. */
export function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

const patternOf = (route: RouteName) => new RegExp(`^${route.replace(/:\w+/g, '[^/?]+')}(\\?|$)`);

/** Stands between the app and the real server, to delay and lose things as networks do. */
export async function startNetwork(serverUrl: string) {
  const calls: string[] = [];
  const sockets = new Set<{ destroy: () => void }>();
  let rules: { pattern: RegExp; interceptor: Interceptor; times: number }[] = [];
  let socketsAreDown = false;

  const relay = createServer(async (request, response) => {
    const { method, url, headers } = request;
    calls.push(`${method} ${url}`);
    const rule = rules.find(({ pattern, times }) => times > 0 && pattern.test(`${method} ${url}`));
    if (rule) rule.times -= 1;
    try {
      const body = (await text(request)) || undefined;
      const forward = () => send(serverUrl + url, { method, headers, body });
      const reply = await (rule ? rule.interceptor(forward, url) : forward());
      if (!reply) return response.destroy();
      const { 'content-length': _, ...replyHeaders } = reply.headers;
      response.writeHead(reply.status, replyHeaders).end(reply.text);
    } catch (error) {
      response.destroy(error);
    }
  });

  relay.on('upgrade', ({ url, headers }, socket) => {
    if (socketsAreDown) return socket.destroy();
    const upstream = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function intercept(route: RouteName, interceptor: Interceptor, times = 1): void {
    rules.push({ pattern: patternOf(route), interceptor, times });
  }

  function dropSockets(): void {
    socketsAreDown = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    /** Every call so far, as "GET /topics?view=new". */
    calls,
    callsTo: (route: RouteName) => calls.filter((call) => patternOf(route).test(call)),
    /** Like the others below, it applies to the route's next call, or to as many as `times`. */
    intercept,
    /** The call never reaches the server. */
    loseRequest: (route: RouteName, times?: number) =>
      intercept(route, async () => undefined, times),
    /** The server acts on the call, and the app never hears. */
    loseReply: (route: RouteName) => intercept(route, (forward) => forward().then(() => undefined)),
    /** Answers as the server does when it refuses. */
    refuse(route: RouteName, code: RefusalCode, times?: number): void {
      const { status, message } = refusals[code];
      const refusal = async () => ({
        status,
        headers: { 'content-type': 'application/json', [serverTimeHeader]: String(Date.now()) },
        text: JSON.stringify({ error: { code, message } }),
      });
      intercept(route, refusal, times);
    },
    /** The call reaches the server only after the returned function is called. */
    holdRequest(route: RouteName, times?: number): () => void {
      const { open, opened } = gate();
      intercept(route, (forward) => opened.then(forward), times);
      return open;
    },
    /** The server has acted once `answered` resolves, and the app hears after `release`. */
    holdReply(route: RouteName) {
      const [answered, released] = [gate(), gate()];
      intercept(route, async (forward) => {
        const reply = await forward();
        answered.open();
        await released.opened;
        return reply;
      });
      return { answered: answered.opened, release: released.open };
    },
    /** Closes `/live`, and refuses it until `mend`. */
    dropSockets,
    /** Passes everything on again. */
    mend(): void {
      rules = [];
      socketsAreDown = false;
    },
    async stop(): Promise<void> {
      const closed = once(relay.close(), 'close');
      dropSockets();
      relay.closeAllConnections();
      await closed;
    },
  };
}
