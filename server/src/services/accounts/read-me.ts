import type { Me, User } from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { users } from '~/lib/db/schema';
import { readCommunity } from '../community/settings';

export async function readMe(context: Context, member: User): Promise<Me> {
  if (member.status !== 'suspended') return member;
  const { reason, endsAt } = only(
    await context.db
      .select({ reason: users.suspensionReason, endsAt: users.suspendedUntil })
      .from(users)
      .where(eq(users.id, member.id)),
  );
  const { contactEmail } = await readCommunity(context);
  return { ...member, suspension: { reason, endsAt: endsAt?.toISOString() ?? null, contactEmail } };
}
