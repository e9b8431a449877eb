// Writes server/test/fixtures/<version>/: a data folder, its backup, and what the API said of them.
// Run it once for each release, from the root: npx tsx server/test/support/make-release-fixture.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { readConfig } from '~/lib/config';
import { backUp } from '~/lib/db/backup/back-up';
import { startServer } from '~/server';
import { standInParts } from '~/stand-ins/demo-server';
import { version } from '../../../package.json';
import { openStorage } from '../../../utils/soak/storage';
import { liveALittle } from './lively-community';

const fixture = `server/test/fixtures/${version}`;
const DATA_DIR = mkdtempSync(join(tmpdir(), 'voting-fixture-'));
mkdirSync(fixture, { recursive: true });

const database = await openStorage({ DATA_DIR });
const server = await startServer(standInParts(readConfig({ PORT: '0' }), database));
const { reader, topic } = await liveALittle(server.url);
const calls = [
  ['GET /me', {}],
  ['GET /settings', {}],
  ['GET /mutes', {}],
  ['GET /topics/:id', { id: topic.id }],
  ['GET /topics/:id/insights', { id: topic.id }],
  ['GET /topics/:id/comments', { id: topic.id }],
  ['GET /archive', { segment: 'joined', q: 'coffee' }],
  ['GET /archive', { segment: 'saved' }],
  ['GET /me/export', {}],
];
const replies = [];
for (const [route, input] of calls) {
  const { exportedAt: _, ...reply } = await reader.ok(route, input);
  replies.push({ route, input, reply });
}
const record = { madeAt: new Date(), token: reader.token, topicId: topic.id, replies };
writeFileSync(`${fixture}/replies.json`, `${JSON.stringify(record)}\n`);
await backUp(database.db, `${fixture}/backup.jsonl.gz`);

// Most of the folder's bulk is spent log. Move on to a new segment, and leave the others out.
await database.db.execute('select pg_switch_wal()');
const { rows } = await database.db.execute('select pg_walfile_name(pg_current_wal_insert_lsn())');
await server.stop();
const log = join(DATA_DIR, 'database/pg_wal');
for (const name of readdirSync(log))
  if (/^[\dA-F]{24}$/.test(name) && name !== rows[0].pg_walfile_name) rmSync(join(log, name));

const tar = execFileSync('tar', ['-cf', '-', '-C', DATA_DIR, 'database'], { maxBuffer: Infinity });
const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
writeFileSync(`${fixture}/data.tar.br`, brotliCompressSync(tar, { params }));
rmSync(DATA_DIR, { recursive: true });
