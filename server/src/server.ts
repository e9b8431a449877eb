import type { Routing } from 'express-zod-api';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createHttpServer } from './express/http-server';
import { startJobs } from './jobs/scheduler';
import { Bus } from './lib/bus';
import { SECOND, type Clock } from './lib/clock';
import type { Config } from './lib/config';
import type { Context, SignInPolicy } from './lib/context';
import type { Database } from './lib/db/database';
import { startRelay } from './lib/db/relay';
import type { Mailer } from './lib/mail/mailer';
import { OperatorError } from './lib/operator-error';
import { startLive } from './live/hub';

export interface ServerParts {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  log: Logger;
  signInPolicy: SignInPolicy;
  extraRouting?: (context: Context) => Routing;
  /** Runs before the first request. */
  prepare?: (context: Context) => Promise<void>;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests in flight, then closes the database. */
  stop: () => Promise<void>;
}

const shutdownGraceMs = 10 * SECOND;

async function listen(server: Server, { HOST, PORT }: Config): Promise<void> {
  // A deep backlog, because every phone reconnects at once after a restart.
  await once(server.listen({ host: HOST, port: PORT, backlog: 4096 }), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      const inUse = error.code === 'EADDRINUSE';
      throw new OperatorError(
        inUse
          ? `Port ${PORT} is in use. Set PORT to another`
          : `Cannot listen on HOST ${HOST}, PORT ${PORT}: ${error.code}`,
      );
    },
  );
}

async function drain(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  // A kept-alive connection that was busy at the close would otherwise stay open.
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  server.prependListener('request', (_, response) => response.setHeader('connection', 'close'));
  const deadline = setTimeout(() => server.closeAllConnections(), shutdownGraceMs);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer({
  database,
  extraRouting,
  prepare,
  ...parts
}: ServerParts): Promise<RunningServer> {
  const { config } = parts;
  let localUrl = '';
  const context: Context = {
    ...parts,
    db: database.db,
    bus: new Bus(),
    publicUrl: () => config.PUBLIC_URL ?? localUrl,
  };
  const server = createHttpServer(context, extraRouting?.(context));

  try {
    await prepare?.(context);
    await listen(server, config);
  } catch (error) {
    await database.close();
    throw error;
  }
  const { port, family, address: host } = server.address() as AddressInfo;
  // By name, because a passkey cannot belong to an IP address.
  localUrl = `http://localhost:${port}`;

  const stopLive = startLive(context, server);
  const stopJobs = startJobs(context, database);
  const stopRelay =
    config.DATABASE_URL && !database.embedded
      ? await startRelay(context, config.DATABASE_URL)
      : undefined;

  return {
    url: `http://${family === 'IPv6' ? `[${host}]` : host}:${port}`,
    context,
    stop: async () => {
      stopLive();
      await Promise.all([drain(server), stopJobs()]);
      await Promise.all([stopRelay?.(), context.mailer.close?.()]);
      await database.close();
    },
  };
}
