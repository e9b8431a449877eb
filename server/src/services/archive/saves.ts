import { limits, type InputOf, type User } from '@live-topic-voting/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { saves } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { withMemberLock } from '../accounts/member';
import { knownTopic, visibleTopic } from '../topics/topic-row';

export async function saveTopic(
  context: Context,
  member: User,
  { topicId, savedAt }: InputOf<'POST /saves'>,
): Promise<void> {
  const topic = await visibleTopic(context, topicId, member);
  if (topic.isPulse) throw new Refusal('not_found');
  const now = context.clock.now().getTime();
  const claimed = savedAt ? Math.max(Date.parse(savedAt), topic.createdAt.getTime()) : now;
  await withMemberLock(context, member, async (tx) => {
    const { rowCount } = await tx
      .insert(saves)
      .values({ userId: member.id, topicId, createdAt: new Date(Math.min(claimed, now)) })
      .onConflictDoNothing();
    // Counted afterwards, so that a repeat at the limit is still safe.
    if (rowCount && (await tx.$count(saves, eq(saves.userId, member.id))) > limits.saves)
      throw new Refusal('too_many_saves');
  });
}

/** Works on a hidden topic too. */
export async function unsaveTopic(context: Context, member: User, topicId: string): Promise<void> {
  await knownTopic(context, topicId, member);
  await context.db
    .delete(saves)
    .where(and(eq(saves.userId, member.id), eq(saves.topicId, topicId)));
}
