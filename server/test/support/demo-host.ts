// One process that serves every test of a Jest or Playwright run, so that the server's code and
// PGlite load once. Each connection gets a new server, with its own port, clock and caches, on an
// empty database: it sends the settings, is sent the address, and ends to stop the server.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { readConfig } from '~/lib/config';
import { startServer } from '~/server';
import { standInParts } from '~/stand-ins/demo-server';
import { openEmptyDatabase } from './empty-database';

// express-zod-api adds a listener to the process for each server.
process.setMaxListeners(0);

const host = createServer({ allowHalfOpen: true }, async (socket) => {
  const ended = new Promise((resolve) => socket.on('end', resolve).on('error', resolve));
  const [settings] = await once(socket, 'data');
  const config = readConfig({ PORT: '0', LOG_LEVEL: 'error', ...JSON.parse(settings) });
  const server = await startServer(standInParts(config, await openEmptyDatabase()));
  socket.write(server.url);
  await ended;
  await server.stop();
  socket.end();
});

await once(host.listen(0, '127.0.0.1'), 'listening');
process.send(host.address().port);
process.on('disconnect', () => process.exit());
