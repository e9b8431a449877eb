import { limits, type InputOf, type ReplyOf } from '@live-topic-voting/contract';
import { and, desc, eq, gt } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { only, type Tx } from '~/lib/db/database';
import { signInCodes, users } from '~/lib/db/schema';
import { mailboxOf } from '~/lib/identity';
import { Refusal } from '~/lib/refusal';
import { digest } from '~/lib/secrets';
import { record, refund, reserve, spend, useOf, waitFor, type Use } from './allowances';
import { userColumns } from './member';
import { startSession } from './sessions';
import { signInStep } from './sign-in-queue';
import { isMailboxTaken, issueSignupToken } from './sign-up';

type Guess = InputOf<'POST /auth/verify'>;

const digestOfCode = ({ email, code }: Guess): string => digest(`${email} ${code}`);

const receipts = {
  sent: (codeDigest: string) => `sent ${codeDigest}`,
  unused: (codeDigest: string) => `unused ${codeDigest}`,
};

function usesOfSending(codeDigest: string, mailbox: string, network: string): Use[] {
  const sends = [
    useOf('codesToMailbox', mailbox),
    useOf('dailyCodesToMailbox', mailbox),
    useOf('codesFromNetwork', mailbox, network),
    useOf('dailyCodesFromNetwork', mailbox, network),
  ];
  return [
    ...sends.map((use) => ({ ...use, receipt: receipts.sent(codeDigest) })),
    { ...useOf('unusedCodes', network), receipt: receipts.unused(codeDigest) },
  ];
}

/** Never looks the address up, so neither its reply nor its timing reveals an account. */
export async function sendCode(context: Context, email: string, network: string): Promise<void> {
  const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
  const codeDigest = digestOfCode({ email, code });
  const stored = await signInStep(context, async (tx) => {
    await spend(context, tx, usesOfSending(codeDigest, mailboxOf(email), network));
    const expiresAt = shifted(context.clock.now(), limits.codeMinutes * MINUTE);
    return tx
      .insert(signInCodes)
      .values({ emailDigest: digest(email), codeDigest, expiresAt })
      .returning({ id: signInCodes.id });
  });

  if ((await context.mailer.sendCode(email, code)) === 'accepted') return;
  // A code that never left displaces no earlier one, and costs the mailbox nothing.
  await signInStep(context, async (tx) => {
    await tx.delete(signInCodes).where(eq(signInCodes.id, only(stored).id));
    await refund(tx, receipts.sent(codeDigest));
  });
  throw new Refusal('mail_failed');
}

/** Ends all the address's codes on a match, and otherwise counts a wrong guess. */
async function redeemCode(
  context: Context,
  tx: Tx,
  guess: Guess,
  network: string,
): Promise<boolean> {
  const mailbox = mailboxOf(guess.email);
  const guesses = [
    useOf('guessesAtMailbox', mailbox),
    useOf('guessesFromNetwork', mailbox, network),
  ];
  await reserve(context, tx, guesses);

  const ofAddress = eq(signInCodes.emailDigest, digest(guess.email));
  const codes = await tx
    .select()
    .from(signInCodes)
    .where(and(ofAddress, gt(signInCodes.expiresAt, context.clock.now())))
    .orderBy(desc(signInCodes.id))
    .limit(limits.goodCodes);
  // With nothing to guess, a guess costs the mailbox nothing and stores nothing.
  if (codes.length === 0) return false;

  const tryAt = ({ id }: { id: number }): Use => useOf('triesAtCode', String(id), network);
  const match = codes.find(({ codeDigest }) => codeDigest === digestOfCode(guess));
  if (!match || (await waitFor(context, tx, [tryAt(match)])) > 0) {
    await record(context, tx, [...guesses, ...codes.map(tryAt)]);
    return false;
  }
  await tx.delete(signInCodes).where(ofAddress);
  await refund(tx, receipts.unused(match.codeDigest));
  return true;
}

export async function verifyCode(
  context: Context,
  guess: Guess,
  network: string,
): Promise<ReplyOf<'POST /auth/verify'>> {
  const { email, code } = guess;
  const entrant = await signInStep(context, async (tx) => {
    if (!context.signInPolicy.waivesCode(code) && !(await redeemCode(context, tx, guess, network)))
      return new Refusal('wrong_code');
    const [user] = await tx.select(userColumns).from(users).where(eq(users.email, email));
    if (user) return user;
    if (await isMailboxTaken(context, tx, email)) return new Refusal('mailbox_taken');
    return { signupToken: await issueSignupToken(context, tx, email) };
  });
  return 'signupToken' in entrant ? entrant : startSession(context, entrant);
}
