import { join } from 'node:path';
import { readConfig } from '~/lib/config';
import { startServer } from '~/server';
import { standInParts } from '~/stand-ins/demo-server';
import { openStorage } from '../../../utils/soak/storage';
import { liveALittle } from './lively-community';
import { contentsOf } from './storage';

export const backupIn = (folder) => join(folder, 'community.jsonl.gz');

/** Fills a stored database, and resolves to all that it then holds. */
export async function fillStorage(storage) {
  const database = await openStorage(storage);
  const server = await startServer(standInParts(readConfig({ PORT: '0' }), database));
  try {
    await liveALittle(server.url);
    const query = async (text) => (await database.db.$client.query(text)).rows;
    // More rows than one batch, with a number that JavaScript would round.
    await query(`insert into sign_in_codes (id, email_digest, code_digest, expires_at)
      overriding system value
      select 9007199254740993 + n, n, n, 'infinity' from generate_series(1, 2500) as n`);
    return await contentsOf(query);
  } finally {
    await server.stop();
  }
}
