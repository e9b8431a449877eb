import { limits } from '@live-topic-voting/contract';
import { sql, type SQL } from 'drizzle-orm';
import { MINUTE, shifted } from '~/lib/clock';
import { topics } from '~/lib/db/schema';
import type { Viewer } from '../accounts/member';
import { isOpen } from '../topics/closing';
import { openAndUnvoted } from '../topics/topic-row';

/** No topic created before this is still open at `time`. */
export const oldestOpenAt = (time: Date): Date =>
  shifted(time, -limits.durationMinutes.max * MINUTE);

/** The bound on creation changes no result, but ends a scan of the newest topics there. */
export function openAt(now: Date, asOf = now): SQL {
  return sql`(${isOpen(now, asOf)} and ${topics.createdAt} > ${oldestOpenAt(asOf)})`;
}

/** CASE hides the deadline from the planner, which would otherwise read and sort every open topic. */
export function awaitsVoteOf(viewer: Viewer, now: Date): SQL {
  const awaits = viewer ? openAndUnvoted(viewer.id, now) : isOpen(now);
  return sql`(${topics.createdAt} > ${oldestOpenAt(now)} and case when ${awaits} then true end)`;
}
