import type { User } from '@live-topic-voting/contract';
import { eq, lte } from 'drizzle-orm';
import { DAY, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { comments, sessions, users } from '~/lib/db/schema';
import { changeComments } from '../comments/change-comments';
import { erased } from '../comments/delete-comment';
import { withMemberLock } from './member';

/** Two days inside the promised 30, so that a server that was down still keeps the promise. */
const graceMs = 28 * DAY;

export async function requestDeletion(context: Context, member: User): Promise<void> {
  await withMemberLock(context, member, async (tx) => {
    await tx
      .update(users)
      .set({ deletionRequestedAt: context.clock.now() })
      .where(eq(users.id, member.id));
    await tx.delete(sessions).where(eq(sessions.userId, member.id));
    await changeComments(tx, eq(comments.authorId, member.id), erased);
  });
  context.bus.publish('sessions', member.id);
}

/** The foreign keys do the rest: personal rows go, and contributions stay without their member. */
export async function removeDeletedAccounts({ db, clock }: Context): Promise<void> {
  const due = await db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, shifted(clock.now(), -graceMs)));
  // One at a time, to hold few locks and keep each statement short.
  for (const { id } of due) await db.delete(users).where(eq(users.id, id));
}
