import { inject } from 'vitest';
import { readConfig } from '~/lib/config';
import { openInMemory } from '~/lib/db/embedded';
import { openPostgres } from '~/lib/db/postgres';
import { createLogger } from '~/lib/logger';
import { startServer } from '~/server';
import { standInParts } from '~/stand-ins/demo-server';
import { createDatabase } from '../../../utils/postgres/throwaway-postgres';
import { advanceClock, caller, signIn } from './api-client';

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
    : openInMemory());
  const server = await startServer({ ...standInParts(config, database), ...parts });
  const { url } = server;
  return {
    ...server,
    guest: caller(url),
    member: (handle?: string) => signIn(url, handle),
    members: (count: number) => Promise.all(Array.from({ length: count }, () => signIn(url))),
    moderator: () => signIn(url, 'moderator'),
    advance: (minutes: number) => advanceClock(url, minutes),
    /** Resolves to the rows of a statement, for checking what is stored. */
    query: async (text: string, values = []) =>
      (await database.db.$client.query(text, values)).rows,
  };
}
