import { and, between, eq, gte, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { topics, votes } from '~/lib/db/schema';
import type { TopicRow } from '../topics/topic-row';

/** Who voted on a topic between two reads of its row. */
export async function votersBetween(
  { db }: Context,
  earlier: TopicRow,
  later: TopicRow,
): Promise<(string | null)[]> {
  const rows = await db
    .select({ userId: votes.userId })
    .from(votes)
    .where(
      and(
        eq(votes.topicId, earlier.id),
        gte(votes.createdAt, earlier.lastVoteAt ?? new Date(0)),
        between(votes.ballotsBefore, earlier.participantCount, later.participantCount - 1),
      ),
    );
  return rows.map(({ userId }) => userId);
}

export function revisionsOf(
  { db }: Context,
  topicIds: string[],
): Promise<{ id: string; revision: number }[]> {
  return db
    .select({ id: topics.id, revision: topics.revision })
    .from(topics)
    .where(sql`${topics.id} = any(${sql.param(topicIds)})`);
}
