import {
  ageVerdict,
  fieldMessages,
  foldCase,
  limits,
  refusals,
  type InputOf,
  type SignedIn,
} from '@live-topic-voting/contract';
import { eq, inArray } from 'drizzle-orm';
import { MINUTE } from '~/lib/clock';
import type { Context } from '~/lib/context';
import type { Db, Tx } from '~/lib/db/database';
import { lockNames } from '~/lib/db/locks';
import { identityClaims, users } from '~/lib/db/schema';
import { claimsOf, handleClaims, isReservedHandle, mailboxClaim } from '~/lib/identity';
import { Refusal } from '~/lib/refusal';
import { randomToken } from '~/lib/secrets';
import { spend, useOf } from './allowances';
import { userColumns, type UserRow } from './member';
import { startSession } from './sessions';
import { signInStep } from './sign-in-queue';
import { issueTicket, redeemTicket } from './tickets';

const purpose = 'sign-up';

/** The token carries the address and only its digest is stored, so a refused child leaves no trace. */
export async function issueSignupToken(context: Context, tx: Tx, email: string): Promise<string> {
  const secret = `${randomToken()}.${Buffer.from(email).toString('base64url')}`;
  await issueTicket(context, tx, { purpose, secret }, limits.signUpMinutes * MINUTE);
  return secret;
}

const emailIn = (signupToken: string): string =>
  Buffer.from(signupToken.split('.')[1] ?? '', 'base64url').toString();

/** By the exact address. Nothing that others do may stop an owner from signing up. */
const isOwner = ({ config }: Context, email: string): boolean =>
  config.MODERATOR_EMAILS.includes(email);

const isClaimed = async (tx: Tx, claims: string[]): Promise<boolean> =>
  (await tx.$count(identityClaims, inArray(identityClaims.claim, claims))) > 0;

export async function isMailboxTaken(context: Context, tx: Tx, email: string): Promise<boolean> {
  return !isOwner(context, email) && isClaimed(tx, [mailboxClaim(email)]);
}

/** Undefined when the very address or handle is taken. Look-alikes are the caller's to refuse. */
export async function createUser(
  db: Db | Tx,
  user: { email: string; handle: string; birthYear: number; createdAt: Date },
): Promise<UserRow | undefined> {
  const [created] = await db
    .insert(users)
    .values({ ...user, handleKey: foldCase(user.handle.normalize('NFKC')) })
    .onConflictDoNothing()
    .returning(userColumns);
  if (created)
    await db
      .insert(identityClaims)
      .values(claimsOf(user).map((claim) => ({ claim, userId: created.id })));
  return created;
}

const handleTaken = (): Refusal =>
  new Refusal('handle_taken', { fields: { handle: refusals.handle_taken.message } });

/** Holds the account's claims until the transaction ends, so that two racing sign-ups cannot share one. */
async function refuseIfTaken(
  context: Context,
  tx: Tx,
  { email, handle }: { email: string; handle: string },
): Promise<void> {
  const claims = claimsOf({ email, handle });
  await lockNames(tx, claims);
  if (isReservedHandle(handle)) throw handleTaken();
  if (!(await isClaimed(tx, claims))) return;
  if (await tx.$count(users, eq(users.email, email))) throw new Refusal('signup_expired');
  if (await isMailboxTaken(context, tx, email)) throw new Refusal('mailbox_taken');
  if (await isClaimed(tx, handleClaims(handle))) throw handleTaken();
}

export async function signUp(
  context: Context,
  { signupToken, handle, ...age }: InputOf<'POST /auth/signup'>,
  network: string,
): Promise<SignedIn> {
  const now = context.clock.now();
  const verdict = ageVerdict(age, now.getUTCFullYear());
  if (verdict === 'not-born')
    throw new Refusal('invalid', { fields: { birthYear: fieldMessages.birthYear } });
  if (verdict === 'ask-birthday')
    throw new Refusal('invalid', { fields: { hadBirthday: fieldMessages.hadBirthday } });

  // The token survives a taken handle, which rolls back, but not a refusal for age.
  const created = await signInStep(context, async (tx) => {
    const redeemed = await redeemTicket(tx, { purpose, secret: signupToken }, now);
    if (verdict === 'too-young') return new Refusal('too_young');
    if (!redeemed) throw new Refusal('signup_expired');

    const account = { email: emailIn(signupToken), handle };
    await refuseIfTaken(context, tx, account);
    const user = await createUser(tx, { ...account, birthYear: age.birthYear, createdAt: now });
    if (!user) throw handleTaken();
    // Last, because the network's other sign-ups wait from here until the commit.
    if (!isOwner(context, account.email)) await spend(context, tx, [useOf('accounts', network)]);
    return user;
  });
  return startSession(context, created);
}
