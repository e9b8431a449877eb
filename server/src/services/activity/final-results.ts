// The part of Activity that has no rows. A topic closes with no write, however many have voted.
import { limits, type User } from '@live-topic-voting/contract';
import { and, gt, lte, sql, type SQL } from 'drizzle-orm';
import { DAY, MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { resultReads, saves, topics, votes } from '~/lib/db/schema';
import { keyset } from '~/lib/paging';
import { votesOf } from '../archive/read-archive';
import { visibleToGuests } from '../topics/visibility';
import { filteredColumns, type FilteredRow } from './entry';

const latestClosed = keyset('desc', [topics.closesAt, topics.id]);

/** From this many followed topics, the latest to close are likely to include a page of them. */
const manyFollowed = 1000;

/** The ids of the topics that a member joined, saved while open, or asked, that may close after a time. */
function followedIds(member: User, closingAfter: Date): SQL {
  const since = shifted(closingAfter, -limits.durationMinutes.max * MINUTE);
  return sql`
    select topic_id from ${votes} where ${votesOf(member, 'topics')} and created_at > ${since}
    union all
    select topic_id from ${saves} where user_id = ${member.id} and created_at > ${since}
      and created_at < (select closes_at from ${topics} where id = topic_id)
    union all
    select id from ${topics} where author_id = ${member.id} and created_at > ${since}`;
}

export interface FinalResults {
  /** Topics that closed up to this time have been read. */
  readUpTo: Date;
  /** The topics that the member follows, the last to close first. */
  find: (
    unreadOnly: boolean,
    cursor: string | undefined,
    limit: number,
  ) => Promise<(FilteredRow & { closesAt: Date })[]>;
}

export async function finalResults({ db, clock }: Context, member: User): Promise<FinalResults> {
  const now = clock.now();
  const oldest = shifted(now, -limits.activity.resultDays * DAY);
  const { readUpTo, followed } = only(
    await db
      .select({
        readUpTo: sql`greatest(${oldest}, (
          select read_up_to from ${resultReads} where user_id = ${member.id}))`.mapWith(
          resultReads.readUpTo,
        ),
        followed: sql<number>`count(*)::int`,
      })
      .from(sql`(${followedIds(member, oldest)} limit ${manyFollowed}) as followed`),
  );

  return {
    readUpTo,
    find(unreadOnly, cursor, limit) {
      const after = unreadOnly ? readUpTo : oldest;
      const ids = followedIds(member, after);
      // The same condition, planned two ways: look up each of a few topics, or walk the latest to
      // close and test each against a hash of many. IS TRUE stops the planner from making it a join.
      const isFollowed =
        followed < manyFollowed
          ? sql`${topics.id} = any(array(${ids}))`
          : sql`(${topics.id} in (${ids})) is true`;
      const closed = and(gt(topics.closesAt, after), lte(topics.closesAt, now));
      return db
        .select({ ...filteredColumns, closesAt: topics.closesAt })
        .from(topics)
        .where(and(isFollowed, visibleToGuests, closed, latestClosed.after(cursor)))
        .orderBy(...latestClosed.orderBy)
        .limit(limit);
    },
  };
}
