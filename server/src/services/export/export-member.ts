import type { User } from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import { Readable } from 'node:stream';
import pLimit from 'p-limit';
import { SECOND } from '~/lib/clock';
import { perServer, type Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { restAfter } from '~/lib/rest-after';
import { settingsOf } from '../accounts/settings';
import type { ExportPart } from './export-part';
import { exportParts } from './export-parts';

const exportsOf = perServer(() => ({
  exportingMembers: new Set<string>(),
  /** However many members export at once, a vote waits behind one batch at most. */
  oneBatchAtATime: pLimit(1),
}));

async function nextBatch(batches: ReturnType<ExportPart>): Promise<object[] | undefined> {
  const began = performance.now();
  const { done, value } = await batches.next();
  if (done) return undefined;
  await restAfter(began, 1);
  return value;
}

async function* exportJson(context: Context, member: User): AsyncGenerator<string> {
  const { db, clock } = context;
  const { email, birthYear, createdAt } = only(
    await db.select().from(users).where(eq(users.id, member.id)),
  );
  yield JSON.stringify({
    exportedAt: clock.now(),
    user: { ...member, email, birthYear, createdAt },
    settings: await settingsOf(db, member.id),
  }).slice(0, -1);

  for (const [name, part] of Object.entries(exportParts)) {
    yield `,"${name}":[`;
    const batches = part(context, member);
    for (let separator = ''; ; separator = ',') {
      const batch = await exportsOf(context).oneBatchAtATime(nextBatch, batches);
      if (!batch) break;
      yield separator + JSON.stringify(batch).slice(1, -1);
    }
    yield ']';
  }
  yield '}';
}

/** One JSON object, read from the database only as fast as the caller takes it. */
export function exportMember(context: Context, member: User): Readable {
  const { exportingMembers } = exportsOf(context);
  if (exportingMembers.has(member.id))
    throw new Refusal('export_running', { retryAfterMs: 5 * SECOND });
  exportingMembers.add(member.id);
  return Readable.from(exportJson(context, member), { objectMode: false }).once('close', () =>
    exportingMembers.delete(member.id),
  );
}
