import type { Page, User } from '@live-topic-voting/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import { HOUR, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { users } from '~/lib/db/schema';
import { cutPage, keyset, mapPage, pageProbe } from '~/lib/paging';
import { found, Refusal } from '~/lib/refusal';
import { presentUser, userColumns } from '../accounts/member';

const latestFirst = keyset('desc', [users.suspendedAt, users.id]);

export async function setSuspended(
  context: Context,
  userId: string,
  suspended: boolean,
  { reason, hours }: { reason?: string | null; hours?: number | null } = {},
): Promise<void> {
  const [row] = await context.db.select(userColumns).from(users).where(eq(users.id, userId));
  const user = found(row);
  // Or the last moderator could be locked out. The operator removes one from MODERATOR_EMAILS.
  if (suspended && presentUser(context, user).role === 'moderator')
    throw new Refusal('moderator_protected');
  const suspendedAt = suspended ? (user.suspendedAt ?? context.clock.now()) : null;
  const suspendedUntil = hours ? shifted(context.clock.now(), hours * HOUR) : null;
  await context.db
    .update(users)
    .set({ suspendedAt, suspendedUntil, suspensionReason: reason || null })
    .where(eq(users.id, userId));
  context.bus.publish('sessions', userId);
}

export async function listSuspended(context: Context, cursor?: string): Promise<Page<User>> {
  const rows = await context.db
    .select(userColumns)
    .from(users)
    .where(and(isNotNull(users.suspendedAt), latestFirst.after(cursor)))
    .orderBy(...latestFirst.orderBy)
    .limit(pageProbe);
  return mapPage(
    cutPage(rows, (row) => [row.suspendedAt, row.id]),
    (row) => presentUser(context, row),
  );
}
