// The network between the app and the real server: a proxy that a test can make slow or lossy.
import {
  refusals,
  routes,
  serverTimeHeader,
  type RefusalCode,
  type RouteName,
} from '@live-topic-voting/contract';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocket, WebSocketServer } from 'ws';
import { send } from '../../../server/test/support/api-client';

const patterns = Object.keys(routes).map((name) => ({
  name,
  pattern: new RegExp(`^${name.replace(/:\w+/g, '[^/]+')}$`),
}));

const routeOf = ({ method, url }) =>
  patterns.find(({ pattern }) => pattern.test(`${method} ${url.split('?')[0]}`))?.name;

function deferred() {
  let resolve;
  const promise = new Promise((given) => (resolve = given));
  return { promise, resolve };
}

const changed = (reply, change) => ({ ...reply, text: JSON.stringify(change(reply.body)) });

function refusing(code: RefusalCode, more = {}) {
  const { status, message } = refusals[code];
  const text = JSON.stringify({ error: { code, message, ...more } });
  return async () => {
    const headers = { 'content-type': 'application/json', [serverTimeHeader]: Date.now() };
    return { status, headers, text };
  };
}

export async function startLink(serverUrl: string) {
  /** What the app has sent, in order: `{route, url, body}`. */
  const calls = [];
  const nextHandlers = new Map();
  const standingHandlers = new Map();
  const sockets = new Set();
  let socketFilter = (_message, _app) => true;
  let socketsRefused = false;

  const proxy = createServer(async (request, response) => {
    const chunks = [];
    for await (const chunk of request) chunks.push(chunk);
    const text = Buffer.concat(chunks).toString() || undefined;
    const route = routeOf(request);
    const isFile = request.headers['content-type'] === 'application/octet-stream';
    calls.push({ route, url: request.url, body: isFile ? text : text && JSON.parse(text) });

    const { host, 'accept-encoding': encoding, ...headers } = request.headers;
    const forward = () =>
      send(serverUrl + request.url, {
        method: request.method,
        headers,
        body: isFile ? Buffer.concat(chunks) : text,
      });
    const handle =
      nextHandlers.get(route)?.shift() ?? standingHandlers.get(route) ?? ((pass) => pass());
    const reply = await handle(forward).catch(() => undefined);
    if (!reply) return response.destroy();
    const { 'content-length': length, 'transfer-encoding': chunked, ...kept } = reply.headers;
    response.writeHead(reply.status, kept).end(reply.text);
  });

  const upgrades = new WebSocketServer({ noServer: true });
  proxy.on('upgrade', (request, stream, head) => {
    if (socketsRefused) return stream.destroy();
    const protocols = request.headers['sec-websocket-protocol']?.split(/,\s*/);
    const server = new WebSocket(serverUrl.replace('http', 'ws') + request.url, protocols);
    stream.on('error', () => server.terminate());
    server.on('error', () => stream.destroy());
    server.on('open', () =>
      upgrades.handleUpgrade(request, stream, head, (app) => {
        sockets.add(app);
        app.on('error', () => undefined);
        app.on('message', (data) => {
          if (socketFilter(JSON.parse(String(data)), app)) server.send(String(data));
        });
        app.on('close', () => (sockets.delete(app), server.terminate()));
        server.on('message', (data) => app.send(String(data)));
        server.on('close', (code) => (code >= 4000 ? app.close(code) : app.terminate()));
      }),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  /** `handle` gets the call that forwards the request, and resolves to a reply, or to none. */
  const interceptNext = (route: RouteName, handle) =>
    void nextHandlers.set(route, [...(nextHandlers.get(route) ?? []), handle]);

  /** The same for every such call, until the returned call. */
  function interceptAll(route: RouteName, handle) {
    standingHandlers.set(route, handle);
    return () => void standingHandlers.delete(route);
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    calls,
    callsTo: (route: RouteName) => calls.filter((call) => call.route === route),
    interceptNext,
    interceptAll,

    /** The server gets the next such call, and the app no reply. */
    loseNextReply: (route: RouteName) =>
      interceptNext(route, (forward) => forward().then(() => undefined)),

    /** The next such call never reaches the server. */
    dropNext: (route: RouteName) => interceptNext(route, async () => undefined),

    /** The next such call is refused without reaching the server. */
    refuseNext: (route: RouteName, code: RefusalCode, more = {}) =>
      interceptNext(route, refusing(code, more)),

    /** The same for every such call, until the returned call. */
    refuseAll: (route: RouteName, code: RefusalCode) => interceptAll(route, refusing(code)),

    /** The next such call reaches the server only after the returned call. */
    holdNextRequest(route: RouteName) {
      const released = deferred();
      interceptNext(route, (forward) => released.promise.then(forward));
      return released.resolve;
    },

    /** The server answers the next such call at once, and the app hears only on `release`. */
    holdNextReply(route: RouteName, change = undefined) {
      const [answered, released] = [deferred(), deferred()];
      interceptNext(route, async (forward) => {
        const reply = await forward();
        answered.resolve();
        await released.promise;
        return change ? changed(reply, change) : reply;
      });
      return { answered: answered.promise, release: released.resolve };
    },

    /** Changes the body of every such reply from now on, as a newer server might send it. */
    rewriteReplies(route: RouteName, change) {
      interceptAll(route, async (forward) => changed(await forward(), change));
    },

    /** `passes(message, appSocket)` says whether a message of the app's reaches the server. */
    filterSocket: (passes) => void (socketFilter = passes),

    /** Ends the socket, and lets no other open until the returned call. */
    cutSocket() {
      socketsRefused = true;
      for (const socket of sockets) socket.terminate();
      return () => void (socketsRefused = false);
    },

    async stop() {
      for (const socket of sockets) socket.terminate();
      proxy.closeAllConnections();
      proxy.close();
    },
  };
}
