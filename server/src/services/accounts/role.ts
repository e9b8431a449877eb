import type { User } from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { users } from '~/lib/db/schema';

/** What decides a role. The address is never sent. */
export interface RoleHolder {
  email: string;
  appointedAt: Date | string | null;
}

export const roleColumns = { email: users.email, appointedAt: users.appointedAt };

/** By the exact address. Nothing that others do may stop an owner from signing up. */
export const isOwner = ({ config }: Context, email: string): boolean =>
  config.MODERATOR_EMAILS.includes(email);

/** The one rule for who is a moderator: for their own session, and for the badge that others see. */
export function roleOf(context: Context, { email, appointedAt }: RoleHolder): User['role'] {
  return appointedAt || isOwner(context, email) ? 'moderator' : 'member';
}

export async function ownsCommunity(context: Context, { id }: User): Promise<boolean> {
  const rows = await context.db.select(roleColumns).from(users).where(eq(users.id, id));
  return rows.some(({ email }) => isOwner(context, email));
}
