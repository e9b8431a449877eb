import { limits } from '@live-topic-voting/contract';
import { sql, type SQL } from 'drizzle-orm';
import { MINUTE, shifted } from '~/lib/clock';
import { topics } from '~/lib/db/schema';
import { isOpen } from '../topics/closing';

/** No topic created before this is still open at `time`. */
export const oldestOpenAt = (time: Date): Date =>
  shifted(time, -limits.durationMinutes.max * MINUTE);

/** The bound on creation changes no result, but ends a scan of the newest topics there. */
export function openAt(now: Date, asOf = now): SQL {
  return sql`(${isOpen(now, asOf)} and ${topics.createdAt} > ${oldestOpenAt(asOf)})`;
}
