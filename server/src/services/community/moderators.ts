import { fieldMessages, limits, type Moderator } from '@live-topic-voting/contract';
import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { users } from '~/lib/db/schema';
import { found, Refusal } from '~/lib/refusal';
import { handleKeyOf } from '../accounts/identities';
import { isSuspended, userColumns, type UserRow } from '../accounts/member';
import { isOwner, roleOf } from '../accounts/role';
import { announceToModerators } from '../moderation/step';
import { withCommunityLock } from './settings';

const staying = isNull(users.deletionRequestedAt);
const appointed = isNotNull(users.appointedAt);

function presentModerator(context: Context, { id, handle, email }: UserRow): Moderator {
  return { userId: id, handle, isOwner: isOwner(context, email) };
}

/** Owners first, and then by handle. */
export async function listModerators(context: Context): Promise<Moderator[]> {
  const rows = await context.db
    .select(userColumns)
    .from(users)
    .where(and(staying, or(appointed, inArray(users.email, context.config.MODERATOR_EMAILS))))
    .orderBy(users.handleKey);
  return rows
    .map((row) => presentModerator(context, row))
    .sort((one, other) => Number(other.isOwner) - Number(one.isOwner));
}

function announceRole(context: Context, userId: string): void {
  context.bus.publish('sessions', userId);
  announceToModerators(context);
}

export async function appointModerator(context: Context, handle: string): Promise<Moderator> {
  const member = await withCommunityLock(context, async (tx) => {
    // The lock that a suspension takes, so that nobody ends up both appointed and suspended.
    const [row] = await tx
      .select(userColumns)
      .from(users)
      .where(and(eq(users.handleKey, handleKeyOf(handle).replace(/^@/, '')), staying))
      .for('no key update');
    if (!row) throw new Refusal('not_found', { fields: { handle: fieldMessages.unknownHandle } });
    if (roleOf(context, row) === 'moderator') return row;
    const now = context.clock.now();
    if (isSuspended(row, now)) throw new Refusal('member_suspended');
    if ((await tx.$count(users, and(appointed, staying))) >= limits.appointedModerators)
      throw new Refusal('too_many_moderators');
    await tx.update(users).set({ appointedAt: now }).where(eq(users.id, row.id));
    return row;
  });
  announceRole(context, member.id);
  return presentModerator(context, member);
}

export async function removeModerator(context: Context, userId: string): Promise<void> {
  const theirs = eq(users.id, userId);
  const [row] = await context.db.select(userColumns).from(users).where(theirs);
  if (isOwner(context, found(row).email)) throw new Refusal('owner_protected');
  await context.db.update(users).set({ appointedAt: null }).where(theirs);
  announceRole(context, userId);
}
