import { limits, type SignedIn, type User } from '@live-topic-voting/contract';
import { and, desc, eq, gt, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import { batched } from '~/lib/batched';
import { DAY, shifted } from '~/lib/clock';
import type { Context, SignInPolicy } from '~/lib/context';
import { sessions, users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { digest, randomToken } from '~/lib/secrets';
import { presentUser, userColumns, type UserRow } from './member';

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

async function endOldestSessions(
  { db, bus }: Context,
  userId: string,
  token: string,
): Promise<void> {
  const surplus = db
    .select({ tokenDigest: sessions.tokenDigest })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenDigest, digest(token))))
    .orderBy(desc(sessions.createdAt))
    .offset(limits.sessions - 1);
  const { rowCount } = await db.delete(sessions).where(inArray(sessions.tokenDigest, surplus));
  if (rowCount) bus.publish('sessions', userId);
}

export async function startSession(context: Context, user: UserRow): Promise<SignedIn> {
  if (user.deletionRequestedAt) throw new Refusal('deletion_pending');
  const { newToken, sessionDays } = context.signInPolicy;
  const token = newToken(user.email);
  const createdAt = context.clock.now();
  const expiresAt = sessionDays === 'forever' ? null : shifted(createdAt, sessionDays * DAY);
  await context.db
    .insert(sessions)
    .values({ tokenDigest: digest(token), userId: user.id, createdAt, expiresAt })
    .onConflictDoNothing();
  await endOldestSessions(context, user.id, token);
  return { token, user: presentUser(context, user) };
}

export async function endSession({ db, bus }: Context, member: User, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenDigest, digest(token)));
  bus.publish('sessions', member.id);
}
