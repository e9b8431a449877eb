import { foldCase } from '@live-topic-voting/contract';
import { inArray } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import type { Db, Tx } from '~/lib/db/database';
import { identityClaims, users } from '~/lib/db/schema';
import { claimsOf, mailboxClaim } from '~/lib/identity';
import { userColumns, type UserRow } from './member';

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

/** By the exact address. Nothing that others do may stop an owner from signing up. */
export const isOwner = ({ config }: Context, email: string): boolean =>
  config.MODERATOR_EMAILS.includes(email);

export const isMailboxTaken = (context: Context, held: Set<string>, email: string): boolean =>
  held.has(mailboxClaim(email)) && !isOwner(context, email);

/** Leaves out any whose very address or handle is taken. Look-alikes are the caller's to refuse. */
export async function createUsers(db: Db | Tx, wanted: NewUser[]): Promise<Map<string, UserRow>> {
  if (wanted.length === 0) return new Map();
  const created = await db
    .insert(users)
    .values(wanted.map((user) => ({ ...user, handleKey: foldCase(user.handle.normalize('NFKC')) })))
    .onConflictDoNothing()
    .returning(userColumns);
  const claims = created.flatMap((user) =>
    claimsOf(user).map((claim) => ({ claim, userId: user.id })),
  );
  if (claims.length > 0) await db.insert(identityClaims).values(claims);
  return byEmail(created);
}
