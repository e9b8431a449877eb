import { limits } from '@live-topic-voting/contract';
import { inject } from 'vitest';
import { readConfig } from '~/lib/config';
import { openPostgres } from '~/lib/db/postgres';
import { createLogger } from '~/lib/logger';
import { startServer } from '~/server';
import { standInParts } from '~/stand-ins/demo-server';
import { createDatabase } from '../../../utils/postgres/throwaway-postgres';
import { advanceClock, caller, signIn } from './api-client';
import { openEmptyDatabase } from './empty-database';

// express-zod-api adds a listener to the process for each server.
process.setMaxListeners(0);

/**
 * The real server in this process, with the stand-ins, on an empty database of the kind that the
 * running project tests. `parts` replaces any of what it is built from.
 */
export async function startTestServer({ env = {}, parts = {} } = {}) {
  const postgresUrl = inject('postgresUrl');
  const DATABASE_URL = postgresUrl && (await createDatabase(postgresUrl));
  const config = readConfig({ PORT: '0', LOG_LEVEL: 'error', DATABASE_URL, ...env });
  const database = await (DATABASE_URL
    ? openPostgres(DATABASE_URL, createLogger('error'))
    : openEmptyDatabase());
  const server = await startServer({ ...standInParts(config, database), ...parts });
  const { url } = server;
  const query = async (text: string, values = []) =>
    (await database.db.$client.query(text, values)).rows;
  return {
    ...server,
    guest: caller(url),
    member: (handle?: string) => signIn(url, handle),
    members: (count: number) => Promise.all(Array.from({ length: count }, () => signIn(url))),
    moderator: () => signIn(url, 'moderator'),
    advance: (minutes: number) => advanceClock(url, minutes),
    /** Resolves to the rows of a statement, for checking what is stored. */
    query,
    /** Every row of every table, as one text to search. */
    async everythingStored() {
      const tables = await query("select tablename from pg_tables where schemaname = 'public'");
      const dumps = tables.map(({ tablename }) => query(`select * from "${tablename}"`));
      return JSON.stringify(await Promise.all(dumps));
    },
    /** The server's time, some minutes from now. */
    timeIn: (minutes: number) =>
      new Date(server.context.clock.now().getTime() + minutes * 60_000).toISOString(),
    /** Publishes each draft in turn, with as many authors as the daily limit calls for. */
    async publishAll(drafts) {
      const topics = [];
      let author;
      for (const draft of drafts) {
        if (topics.length % limits.topicsPerDay === 0) author = await signIn(url);
        topics.push(await author.publish(draft));
      }
      return topics;
    },
  };
}
