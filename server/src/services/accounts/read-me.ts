import type { Me, Suspension, User } from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { users } from '~/lib/db/schema';
import { readCommunity } from '../community/settings';

export function presentSuspension(row: typeof users.$inferSelect): Suspension {
  return { reason: row.suspensionReason, endsAt: row.suspendedUntil?.toISOString() ?? null };
}

export async function readMe(context: Context, member: User): Promise<Me> {
  if (member.status !== 'suspended') return member;
  const row = only(await context.db.select().from(users).where(eq(users.id, member.id)));
  const { contactEmail } = await readCommunity(context);
  return { ...member, suspension: { ...presentSuspension(row), contactEmail } };
}
