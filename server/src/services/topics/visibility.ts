// Who may see a topic, as a predicate and as SQL. A property test holds the two together.
import { sql, type SQL } from 'drizzle-orm';
import { topics } from '~/lib/db/schema';
import type { Viewer } from '../accounts/member';

type Stored = typeof topics.$inferSelect;
export type Removable = Pick<Stored, 'hiddenBy' | 'deletedAt'>;

/** An `unavailable` topic is admitted to exist, without its text. An `unknown` one is not. */
export type Visibility = 'visible' | 'unavailable' | 'unknown';

/** Hidden by reports or a moderator, or deleted by its author. */
export function isRemoved({ hiddenBy, deletedAt }: Removable): boolean {
  return hiddenBy !== null || deletedAt !== null;
}

/** A Pulse question is for members, once it is due. Authors and moderators get no exception. */
export function visibilityOf(
  topic: Removable & Pick<Stored, 'isPulse' | 'opensAt'>,
  viewer: Viewer,
  now: Date,
): Visibility {
  if (topic.isPulse && (!viewer || topic.opensAt > now)) return 'unknown';
  return isRemoved(topic) ? 'unavailable' : 'visible';
}

/** For queries that include Pulse questions which are not yet due. */
export const notRemoved = sql`(${topics.hiddenBy} is null and ${topics.deletedAt} is null)`;

/** Also what Home lists. Its partial indexes have the same condition. */
export const visibleToGuests = sql`(not ${topics.isPulse} and ${notRemoved})`;

export function visibleToMembers(now: Date | SQL): SQL {
  return sql`(${notRemoved} and (not ${topics.isPulse} or ${topics.opensAt} <= ${now}))`;
}
