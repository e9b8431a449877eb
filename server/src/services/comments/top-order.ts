import { lt, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { scoreChanges } from '~/lib/db/schema';

/** A cursor that is more likes behind than this still pages, but may repeat or skip a thread. */
const changesKept = 100_000;

export async function purgeScoreChanges({ db }: Context): Promise<void> {
  const oldest = sql`(select max(id) from ${scoreChanges}) - ${changesKept}`;
  await db.delete(scoreChanges).where(lt(scoreChanges.id, oldest));
}
