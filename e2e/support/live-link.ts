import type { Page, WebSocketRoute } from '@playwright/test';

/** Stands between a page and `/live`, to break the link in the ways that networks do. */
export function liveLink() {
  const sockets: WebSocketRoute[] = [];
  const sent: { type: string; topicId?: string }[] = [];
  const received: { type: string }[] = [];
  let state: 'up' | 'down' | 'stalled' = 'up';

  function relay(socket: WebSocketRoute): void {
    if (state === 'down') return void socket.close();
    sockets.push(socket);
    const server = socket.connectToServer();
    socket.onMessage((message) => {
      sent.push(JSON.parse(String(message)));
      if (state === 'up') server.send(message);
    });
    server.onMessage((message) => {
      received.push(JSON.parse(String(message)));
      if (state === 'up') socket.send(message);
    });
  }

  return {
    sockets,
    sent,
    received,
    attach: (page: Page) => page.routeWebSocket('**/live', relay),
    /** Closes the socket, and refuses new ones. */
    async drop() {
      state = 'down';
      await sockets.at(-1)?.close();
    },
    /** Leaves the socket open, and passes nothing either way. */
    stall: () => void (state = 'stalled'),
    restore: () => void (state = 'up'),
  };
}
