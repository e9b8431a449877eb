import { limits, type InputOf, type ReplyOf } from '@live-topic-voting/contract';
import { and, desc, gt, inArray } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { signInCodes } from '~/lib/db/schema';
import { mailboxClaim, mailboxOf } from '~/lib/identity';
import { Refusal } from '~/lib/refusal';
import { readCommunitySettings } from '../community/settings';
import { readAllowances, refund, useOf, type Use } from './allowances';
import { hashCode, receiptFor, type HashedCode } from './code';
import { heldClaims, refusalToJoin, usersByEmail } from './identities';
import type { UserRow } from './member';
import { startSession } from './sessions';
import { signInStep } from './sign-in-step';
import { newSignupToken, signupTicket } from './signup-token';
import { issueTickets } from './tickets';

interface Guess extends HashedCode {
  email: string;
  network: string;
  /** The stand-ins' fixed code. */
  waived: boolean;
}

function guessesOf({ email, network }: Guess): Use[] {
  const all = useOf('guessesAtMailbox', mailboxOf(email));
  const fromNetwork = useOf('guessesFromNetwork', mailboxOf(email), network);
  // One receipt, so that a refused child's can be erased without knowing their networks.
  return [all, fromNetwork].map((use) => ({ ...use, receipt: all.key }));
}

const tryAt = (code: { id: number }, { network }: Guess): Use =>
  useOf('triesAtCode', String(code.id), network);

/** A refusal for each guess but the right ones, which end all the codes of their address. */
async function redeemCodes(
  context: Context,
  tx: Tx,
  guesses: Guess[],
): Promise<(Refusal | undefined)[]> {
  const addresses = guesses.map(({ emailDigest }) => emailDigest);
  const stored = await tx
    .select()
    .from(signInCodes)
    .where(
      and(
        inArray(signInCodes.emailDigest, addresses),
        gt(signInCodes.expiresAt, context.clock.now()),
      ),
    )
    .orderBy(desc(signInCodes.id));
  const redeemed = new Map<string, HashedCode>();
  const goodCodes = ({ emailDigest }: Guess): typeof stored =>
    redeemed.has(emailDigest)
      ? []
      : stored.filter((code) => code.emailDigest === emailDigest).slice(0, limits.goodCodes);
  const usesIfWrong = (guess: Guess): Use[] => [
    ...guessesOf(guess),
    ...goodCodes(guess).map((code) => tryAt(code, guess)),
  ];
  const allowances = await readAllowances(context, tx, guesses.flatMap(usesIfWrong));

  const refusals = guesses.map((guess) => {
    if (guess.waived) return undefined;
    const tooMany = allowances.refusalOf(guessesOf(guess));
    if (tooMany) return tooMany;
    const codes = goodCodes(guess);
    const match = codes.find(({ codeDigest }) => codeDigest === guess.codeDigest);
    if (match && !allowances.refusalOf([tryAt(match, guess)])) {
      redeemed.set(guess.emailDigest, match);
      return undefined;
    }
    // With nothing to guess, a guess costs the mailbox nothing.
    if (codes.length > 0) allowances.record(usesIfWrong(guess));
    return new Refusal('wrong_code');
  });

  await allowances.save();
  if (redeemed.size > 0)
    await tx.delete(signInCodes).where(inArray(signInCodes.emailDigest, [...redeemed.keys()]));
  await refund(
    tx,
    [...redeemed.values()].map((code) => receiptFor('unused', code)),
  );
  return refusals;
}

const identify = signInStep<Guess, UserRow | { signupToken: string }>(
  async (context, tx, guesses) => {
    const refusals = await redeemCodes(context, tx, guesses);
    const proven = guesses.filter((_, index) => !refusals[index]).map(({ email }) => email);
    const members = await usersByEmail(tx, proven);
    const held = await heldClaims(tx, proven.map(mailboxClaim));
    const { emailDomains } = await readCommunitySettings(tx);
    const tickets: string[] = [];

    function invite(email: string): Refusal | { signupToken: string } {
      const refusal = refusalToJoin(context, email, held, emailDomains);
      if (refusal) return refusal;
      const signupToken = newSignupToken(email);
      tickets.push(signupTicket(signupToken));
      return { signupToken };
    }

    const outcomes = guesses.map(
      ({ email }, index) => refusals[index] ?? members.get(email) ?? invite(email),
    );
    await issueTickets(context, tx, tickets, limits.signUpMinutes);
    return outcomes;
  },
);

export async function verifyCode(
  context: Context,
  { email, code }: InputOf<'POST /auth/verify'>,
  network: string,
): Promise<ReplyOf<'POST /auth/verify'>> {
  const waived = context.signInPolicy.waivesCode(code);
  const entrant = await identify(context, { ...hashCode(email, code), email, network, waived });
  return 'signupToken' in entrant ? entrant : startSession(context, entrant);
}
