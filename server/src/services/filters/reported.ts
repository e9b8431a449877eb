import { limits, type User } from '@live-topic-voting/contract';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { reports } from '~/lib/db/schema';

/** Whatever moderators decided, so that the member's devices all keep it collapsed. */
export function listReported({ db }: Context, member: User): Promise<{ id: string }[]> {
  return db
    .select({ id: reports.targetId })
    .from(reports)
    .where(eq(reports.reporterId, member.id))
    .orderBy(desc(reports.createdAt), reports.id)
    .limit(limits.reportsCollapsed);
}
