import type { User } from '@live-topic-voting/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { roleColumns, roleOf } from './role';

export const userColumns = {
  id: users.id,
  ...roleColumns,
  handle: users.handle,
  suspendedAt: users.suspendedAt,
  suspendedUntil: users.suspendedUntil,
  deletionRequestedAt: users.deletionRequestedAt,
};

export type UserRow = Pick<typeof users.$inferSelect, keyof typeof userColumns>;

/** Whoever is reading: a member, or null for a guest. */
export type Viewer = User | null;

export function isSuspended(
  { suspendedAt, suspendedUntil }: Pick<UserRow, 'suspendedAt' | 'suspendedUntil'>,
  now: Date,
): boolean {
  return suspendedAt !== null && (suspendedUntil === null || suspendedUntil > now);
}

function statusOf(row: UserRow, now: Date): User['status'] {
  if (row.deletionRequestedAt) return 'deletionRequested';
  return isSuspended(row, now) ? 'suspended' : 'active';
}

export function presentUser(context: Context, row: UserRow): User {
  const role = roleOf(context, row);
  return { id: row.id, handle: row.handle, role, status: statusOf(row, context.clock.now()) };
}

/** Locks the member's row, so that their writes run one at a time and limits count exactly. */
export function withMemberLock<Result>(
  { db }: Context,
  member: User,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [present] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, member.id), isNull(users.deletionRequestedAt)))
      .for('no key update');
    if (!present) throw new Refusal('sign_in_required');
    return work(tx);
  });
}
