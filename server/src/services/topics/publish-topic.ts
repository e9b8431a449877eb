import {
  limits,
  type NewTopic,
  type PublishedTopic,
  type ReplyOf,
  type User,
} from '@live-topic-voting/contract';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { DAY } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { topics } from '~/lib/db/schema';
import { withMemberLock } from '../accounts/member';
import { enforceRate, limitedUntil, type RateLimit } from '../accounts/rate-limit';
import { requireOffered } from '../categories/list-categories';
import { announceHeld, recordHeld, screenPost } from '../moderation/held-words';
import { topicPost } from '../moderation/posts';
import { addToSearch } from '../search/add-to-search';
import { newTopicRow } from './new-topic-row';
import { presentOne } from './present-topic';
import { topicColumns } from './topic-row';

const dailyTopics: RateLimit = {
  table: topics,
  most: limits.topicsPerDay,
  windowMs: DAY,
  refusal: 'too_many_topics',
};

function countedTopics(author: User): SQL | undefined {
  return and(eq(topics.authorId, author.id), not(topics.isPulse));
}

export async function readTopicLimit(
  { db, clock }: Context,
  author: User,
): Promise<ReplyOf<'GET /me/topic-limit'>> {
  const until = await limitedUntil(db, dailyTopics, countedTopics(author), clock.now());
  return { limitedUntil: until?.toISOString() ?? null };
}

interface Publication {
  idempotencyKey?: string;
  /** Makes it a Pulse question, which is exempt from the daily limit and from held words. */
  pulseAt?: Date;
}

export async function publishTopic(
  context: Context,
  author: User,
  draft: NewTopic,
  { idempotencyKey, pulseAt }: Publication = {},
): Promise<PublishedTopic> {
  const { row, noticeIds = [] } = await withMemberLock(context, author, async (tx) => {
    if (idempotencyKey) {
      const [earlier] = await tx
        .select(topicColumns)
        .from(topics)
        .where(and(eq(topics.authorId, author.id), eq(topics.idempotencyKey, idempotencyKey)));
      if (earlier) return { row: earlier };
    }
    await requireOffered(tx, draft.categoryId);
    const now = context.clock.now();
    if (!pulseAt) await enforceRate(tx, dailyTopics, countedTopics(author), now);
    const parts = [draft.title, draft.description, ...draft.options];
    const hiding = pulseAt ? {} : await screenPost(tx, author, parts, now);
    const values = {
      ...newTopicRow(draft, author, now, pulseAt),
      ...hiding,
      idempotencyKey,
    };
    const published = only(await tx.insert(topics).values(values).returning(topicColumns));
    if (!pulseAt) await addToSearch(tx, published);
    return { row: published, noticeIds: await recordHeld(tx, topicPost(published)) };
  });
  announceHeld(context, noticeIds);
  if (row.hiddenBy !== 'held') return presentOne(context, row, author);
  return { ...(await presentOne(context, { ...row, hiddenBy: null }, author)), status: 'hidden' };
}
