import type { InputOf, User } from '@live-topic-voting/contract';
import { and, eq, inArray, lte, not } from 'drizzle-orm';
import { DAY, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { comments, reports, sessions, topics, users } from '~/lib/db/schema';
import { changeComments } from '../comments/change-comments';
import { erased } from '../comments/delete-comment';
import { announceToModerators } from '../moderation/step';
import { eraseTopics } from '../topics/delete-topic';
import { withMemberLock } from './member';

/** Two days inside the promised 30, so that a server that was down still keeps the promise. */
const graceMs = 28 * DAY;

/**
 * Deleting comments and then topics would lock topics in two runs, which can deadlock with a batch
 * of ballots. This takes every lock first, in the order that all other writes use.
 */
async function lockPosts(tx: Tx, { id }: User): Promise<void> {
  const myComments = eq(comments.authorId, id);
  await tx.select({}).from(comments).where(myComments).orderBy(comments.id).for('no key update');
  const touched = tx
    .select({ id: comments.topicId })
    .from(comments)
    .where(myComments)
    .union(tx.select({ id: topics.id }).from(topics).where(eq(topics.authorId, id)));
  await tx
    .select({})
    .from(topics)
    .where(inArray(topics.id, touched))
    .orderBy(topics.id)
    .for('no key update');
}

/** Pulse questions belong to the community, and stay. */
export async function requestDeletion(
  context: Context,
  member: User,
  choice: InputOf<'DELETE /me'>,
): Promise<void> {
  const now = context.clock.now();
  const withTopics = choice.topics === 'delete';
  const topicIds = await withMemberLock(context, member, async (tx) => {
    await tx.update(users).set({ deletionRequestedAt: now }).where(eq(users.id, member.id));
    await tx.delete(sessions).where(eq(sessions.userId, member.id));
    if (withTopics) await lockPosts(tx, member);
    await changeComments(tx, eq(comments.authorId, member.id), erased);
    const myTopics = and(eq(topics.authorId, member.id), not(topics.isPulse));
    return withTopics ? eraseTopics(tx, myTopics, now) : [];
  });
  context.bus.publish('sessions', member.id);
  for (const id of topicIds) context.bus.publish('topic', id);
  announceToModerators(context);
}

/** The foreign keys do the rest: personal rows go, and contributions stay without their member. */
export async function removeDeletedAccounts({ db, clock }: Context): Promise<void> {
  const due = await db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, shifted(clock.now(), -graceMs)));
  // One at a time, to hold few locks and keep each statement short.
  for (const { id } of due) {
    await db.transaction(async (tx) => {
      await tx.update(reports).set({ note: null }).where(eq(reports.reporterId, id));
      await tx.delete(users).where(eq(users.id, id));
    });
  }
}
