import { limits, type SignedIn, type User } from '@live-topic-voting/contract';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { batched } from '~/lib/batched';
import { DAY, shifted } from '~/lib/clock';
import type { Context, SignInPolicy } from '~/lib/context';
import { sessions, users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { digest, randomToken } from '~/lib/secrets';
import { presentUser, userColumns, type UserRow } from './member';
import { signInStep } from './sign-in-step';

export const realSignInPolicy: SignInPolicy = {
  throttled: true,
  sessionDays: limits.sessionDays,
  newToken: randomToken,
  waivesCode: () => false,
};

/** Read on every call and never cached, so a sign-out or suspension holds at once, everywhere. */
export const memberOfSession = batched<string, User>((context) => {
  const query = context.db
    .select({ tokenDigest: sessions.tokenDigest, ...userColumns })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenDigest} = any(${sql.placeholder('tokenDigests')})`,
        or(isNull(sessions.expiresAt), gt(sessions.expiresAt, sql.placeholder('now'))),
        isNull(users.deletionRequestedAt),
      ),
    )
    .prepare('members_of_sessions');
  return async (tokenDigests) => {
    const rows = await query.execute({ tokenDigests, now: context.clock.now() });
    return new Map(rows.map((row) => [row.tokenDigest, presentUser(context, row)]));
  };
});

/** Resolves to whether the member's oldest sign-in was ended to make room. */
const storeSession = signInStep<typeof sessions.$inferInsert, boolean>(async (_, tx, started) => {
  await tx.insert(sessions).values(started).onConflictDoNothing();
  const digests = started.map(({ tokenDigest }) => tokenDigest);
  const members = started.map(({ userId }) => userId);
  const { rows } = await tx.execute<{ user_id: string }>(sql`
    delete from ${sessions} where token_digest = any(array(
      select token_digest from (
        select token_digest, row_number() over (
          partition by user_id order by token_digest in ${digests} desc, created_at desc) as place
        from ${sessions} where user_id in ${members}
      ) as ranked where place > ${limits.sessions}))
    returning user_id`);
  return members.map((id) => rows.some(({ user_id }) => user_id === id));
});

export async function startSession(context: Context, user: UserRow): Promise<SignedIn> {
  if (user.deletionRequestedAt) throw new Refusal('deletion_pending');
  const { newToken, sessionDays } = context.signInPolicy;
  const token = newToken(user.email);
  const createdAt = context.clock.now();
  const expiresAt = sessionDays === 'forever' ? null : shifted(createdAt, sessionDays * DAY);
  const session = { tokenDigest: digest(token), userId: user.id, createdAt, expiresAt };
  if (await storeSession(context, session)) context.bus.publish('sessions', user.id);
  return { token, user: presentUser(context, user) };
}

export async function endSession({ db, bus }: Context, member: User, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenDigest, digest(token)));
  bus.publish('sessions', member.id);
}
