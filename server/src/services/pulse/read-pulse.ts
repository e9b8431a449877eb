import type { ListedTopic, Page, ReplyOf, User } from '@live-topic-voting/contract';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { topics, votes } from '~/lib/db/schema';
import { pageProbe } from '~/lib/paging';
import { listLinkedTopics, votesOf } from '../archive/read-archive';
import { viewerFilter } from '../filters/viewer-filter';
import { isAvailable, presentForViewer } from '../topics/present-topic';
import { loadTopicRows, openAndUnvoted, type TopicRow } from '../topics/topic-row';

export type WaitingQuestion = Pick<TopicRow, 'id' | 'opensAt' | 'closesAt'>;

/** True for the question and those older than it, which therefore sort last. */
function isUpTo(questionId: string, now: Date): SQL {
  return sql`(${topics.opensAt}, ${topics.createdAt}, ${topics.id}) <=
    (select opens_at, created_at, id from ${topics} as skipped where id = ${questionId} and is_pulse and opens_at <= ${now})`;
}

/**
 * The unmuted questions that the member has yet to answer, due or not, oldest first, or from behind
 * `after` and round to it. It starts from the open questions, so the member's history does not slow it.
 */
export async function waitingQuestions(
  context: Context,
  member: User,
  now: Date,
  after?: string,
): Promise<WaitingQuestion[]> {
  const { id, opensAt, closesAt, authorId, showsAuthor, categoryId, title, description } = topics;
  const [questions, filter] = await Promise.all([
    context.db
      .select({ id, opensAt, closesAt, authorId, showsAuthor, categoryId, title, description })
      .from(topics)
      .where(and(topics.isPulse.getSQL(), openAndUnvoted(member.id, now)))
      .orderBy(...(after ? [isUpTo(after, now)] : []), opensAt, topics.createdAt, id),
    viewerFilter(context, member),
  ]);
  return questions.filter((question) => !filter.hidesTopic(question));
}

export async function nextPulse(
  context: Context,
  member: User,
  after?: string,
): Promise<ReplyOf<'GET /pulse/next'>> {
  const now = context.clock.now();
  const waiting = await waitingQuestions(context, member, now, after);
  const due = waiting.filter(({ opensAt }) => opensAt <= now);
  const rows = await loadTopicRows(
    context,
    due.slice(0, pageProbe).map(({ id }) => id),
  );
  const [topic = null, ...following] = (await presentForViewer(context, rows, member)).filter(
    isAvailable,
  );
  return {
    topic,
    following,
    remaining: due.length,
    nextAt: waiting.find(({ opensAt }) => opensAt > now)?.opensAt.toISOString() ?? null,
  };
}

export function answeredPulse(
  context: Context,
  member: User,
  cursor?: string,
): Promise<Page<ListedTopic>> {
  return listLinkedTopics(context, member, {
    links: votes,
    where: votesOf(member, 'pulse'),
    cursor,
  });
}
