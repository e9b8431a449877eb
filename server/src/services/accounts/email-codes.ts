import type { ReplyOf } from '@live-topic-voting/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { signInCodes, users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { digest } from '~/lib/secrets';
import { userColumns } from './member';
import { startSession } from './sessions';
import { issueSignupToken } from './sign-up';
import { throttleCodes } from './throttle';

const validMinutes = 10;
const tries = 5;

const digestOfCode = (email: string, code: string): string => digest(`${email} ${code}`);

/** Never looks the address up, so neither its reply nor its timing reveals an account. */
export async function sendCode(context: Context, email: string): Promise<void> {
  await throttleCodes(context, email);
  const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
  const fresh = {
    codeDigest: digestOfCode(email, code),
    triesLeft: tries,
    expiresAt: shifted(context.clock.now(), validMinutes * MINUTE),
  };
  await context.db
    .insert(signInCodes)
    .values({ emailDigest: digest(email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailDigest, set: fresh });

  await context.mailer.sendCode(email, code, validMinutes).catch((error: NodeJS.ErrnoException) => {
    // Only the code: a mail server's message may quote the address.
    context.log.error({ code: error.code }, 'The SMTP server did not take a sign-in code');
    throw new Refusal('mail_failed');
  });
}

/** One statement spends a try and, on a match, all the rest, so that racing guesses gain nothing. */
async function redeemCode({ db, clock }: Context, email: string, code: string): Promise<boolean> {
  const matches = sql<boolean>`${signInCodes.codeDigest} = ${digestOfCode(email, code)}`;
  const [attempt] = await db
    .update(signInCodes)
    .set({ triesLeft: sql`case when ${matches} then 0 else ${signInCodes.triesLeft} - 1 end` })
    .where(
      and(
        eq(signInCodes.emailDigest, digest(email)),
        gt(signInCodes.triesLeft, 0),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    )
    .returning({ matches });
  return attempt?.matches ?? false;
}

export async function verifyCode(
  context: Context,
  email: string,
  code: string,
): Promise<ReplyOf<'POST /auth/verify'>> {
  if (!context.signInPolicy.waivesCode(code) && !(await redeemCode(context, email, code))) {
    throw new Refusal('wrong_code');
  }
  const [user] = await context.db.select(userColumns).from(users).where(eq(users.email, email));
  return user
    ? startSession(context, user)
    : { signupToken: await issueSignupToken(context, email) };
}
