import {
  limits,
  textLength,
  type NewTopic,
  type ReplyOf,
  type Topic,
  type User,
} from '@live-topic-voting/contract';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { topics } from '~/lib/db/schema';
import { withMemberLock } from '../accounts/member';
import { enforceRate, limitedUntil, type RateLimit } from '../accounts/rate-limit';
import { addToSearch } from '../search/add-to-search';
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
  /** Makes it a Pulse question, which is exempt from the daily limit. */
  pulseAt?: Date;
}

function toRow(draft: NewTopic, now: Date, pulseAt?: Date): typeof topics.$inferInsert {
  const { title, categoryId, type, format, options: labels } = draft;
  const description =
    draft.description && textLength(draft.description) > 0 ? draft.description : null;
  const opensAt = pulseAt ?? now;
  return {
    categoryId,
    title,
    description,
    options: labels.map((label) => ({ id: randomUUID(), label })),
    optionCounts: labels.map(() => 0),
    type,
    format,
    maxChoices: draft.maxChoices ?? (type === 'single' ? 1 : labels.length),
    isPulse: pulseAt !== undefined,
    showsAuthor: pulseAt === undefined,
    opensAt,
    closesAt: shifted(opensAt, draft.durationMinutes * MINUTE),
    createdAt: now,
    revision: 0,
  };
}

export async function publishTopic(
  context: Context,
  author: User,
  draft: NewTopic,
  { idempotencyKey, pulseAt }: Publication = {},
): Promise<Topic> {
  const row = await withMemberLock(context, author, async (tx) => {
    if (idempotencyKey) {
      const [earlier] = await tx
        .select(topicColumns)
        .from(topics)
        .where(and(eq(topics.authorId, author.id), eq(topics.idempotencyKey, idempotencyKey)));
      if (earlier) return earlier;
    }
    const now = context.clock.now();
    if (!pulseAt) await enforceRate(tx, dailyTopics, countedTopics(author), now);
    const values = { ...toRow(draft, now, pulseAt), authorId: author.id, idempotencyKey };
    const published = only(await tx.insert(topics).values(values).returning(topicColumns));
    if (!pulseAt) await addToSearch(tx, published);
    return published;
  });
  return presentOne(context, row, author);
}
