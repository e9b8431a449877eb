import {
  ageVerdict,
  fieldMessages,
  foldCase,
  refusals,
  type InputOf,
  type SignedIn,
} from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import { HOUR } from '~/lib/clock';
import type { Context } from '~/lib/context';
import type { Db, Tx } from '~/lib/db/database';
import { users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { randomToken } from '~/lib/secrets';
import { userColumns, type UserRow } from './member';
import { startSession } from './sessions';
import { issueTicket, redeemTicket } from './tickets';

const purpose = 'sign-up';

/** The token carries the address and only its digest is stored, so a refused child leaves no trace. */
export async function issueSignupToken(context: Context, email: string): Promise<string> {
  const secret = `${randomToken()}.${Buffer.from(email).toString('base64url')}`;
  await issueTicket(context, { purpose, secret }, HOUR);
  return secret;
}

/** Undefined when the address or the handle is taken. */
export async function createUser(
  db: Db | Tx,
  user: { email: string; handle: string; birthYear: number; createdAt: Date },
): Promise<UserRow | undefined> {
  const [created] = await db
    .insert(users)
    .values({ ...user, handleKey: foldCase(user.handle.normalize('NFKC')) })
    .onConflictDoNothing()
    .returning(userColumns);
  return created;
}

export async function signUp(
  context: Context,
  { signupToken, handle, ...age }: InputOf<'POST /auth/signup'>,
): Promise<SignedIn> {
  const now = context.clock.now();
  const verdict = ageVerdict(age, now.getUTCFullYear());
  if (verdict === 'too-young') throw new Refusal('too_young');
  if (verdict === 'ask-birthday')
    throw new Refusal('invalid', { fields: { hadBirthday: fieldMessages.hadBirthday } });

  // A refusal rolls back, so the token survives a taken handle.
  const user = await context.db.transaction(async (tx) => {
    if (!(await redeemTicket(tx, { purpose, secret: signupToken }, now)))
      throw new Refusal('signup_expired');
    const email = Buffer.from(signupToken.split('.')[1] ?? '', 'base64url').toString();
    const created = await createUser(tx, {
      email,
      handle,
      birthYear: age.birthYear,
      createdAt: now,
    });
    if (created) return created;
    if (await tx.$count(users, eq(users.email, email))) throw new Refusal('signup_expired');
    throw new Refusal('handle_taken', { fields: { handle: refusals.handle_taken.message } });
  });
  return startSession(context, user);
}
