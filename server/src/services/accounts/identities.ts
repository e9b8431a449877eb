import { foldCase } from '@live-topic-voting/contract';
import { inArray } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import type { Db, Tx } from '~/lib/db/database';
import { identityClaims, users } from '~/lib/db/schema';
import { claimsOf, mailboxClaim } from '~/lib/identity';
import { Refusal } from '~/lib/refusal';
import { userColumns, type UserRow } from './member';
import { isOwner } from './role';

export type NewUser = Pick<
  typeof users.$inferInsert,
  'email' | 'handle' | 'birthYear' | 'createdAt'
>;

const byEmail = (rows: UserRow[]): Map<string, UserRow> =>
  new Map(rows.map((row) => [row.email, row]));

export async function usersByEmail(tx: Tx, emails: string[]): Promise<Map<string, UserRow>> {
  return byEmail(await tx.select(userColumns).from(users).where(inArray(users.email, emails)));
}

/** Those of these claims that an account holds. */
export async function heldClaims(tx: Tx, claims: string[]): Promise<Set<string>> {
  const rows = await tx
    .select({ claim: identityClaims.claim })
    .from(identityClaims)
    .where(inArray(identityClaims.claim, claims));
  return new Set(rows.map(({ claim }) => claim));
}

const isAt = (email: string, domain: string): boolean =>
  email.endsWith(`@${domain}`) || email.endsWith(`.${domain}`);

/** Why an address with no account may not sign up, given the claims held and the domains allowed. */
export function refusalToJoin(
  context: Context,
  email: string,
  held: Set<string>,
  domains: string[],
): Refusal | undefined {
  if (isOwner(context, email)) return undefined;
  if (held.has(mailboxClaim(email))) return new Refusal('mailbox_taken');
  if (domains.length > 0 && !domains.some((domain) => isAt(email, domain)))
    return new Refusal('domain_not_allowed');
  return undefined;
}

export const handleKeyOf = (handle: string): string => foldCase(handle.normalize('NFKC'));

/** Leaves out any whose very address or handle is taken. Look-alikes are the caller's to refuse. */
export async function createUsers(db: Db | Tx, wanted: NewUser[]): Promise<Map<string, UserRow>> {
  if (wanted.length === 0) return new Map();
  const created = await db
    .insert(users)
    .values(wanted.map((user) => ({ ...user, handleKey: handleKeyOf(user.handle) })))
    .onConflictDoNothing()
    .returning(userColumns);
  const claims = created.flatMap((user) =>
    claimsOf(user).map((claim) => ({ claim, userId: user.id })),
  );
  if (claims.length > 0) await db.insert(identityClaims).values(claims);
  return byEmail(created);
}
