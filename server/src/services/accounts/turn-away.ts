import { inArray } from 'drizzle-orm';
import { signInCodes } from '~/lib/db/schema';
import { mailboxOf } from '~/lib/identity';
import { Refusal } from '~/lib/refusal';
import { digest } from '~/lib/secrets';
import { receiptsUnder, refund, useOf } from './allowances';
import { unusedReceiptOf } from './code';
import { signInStep } from './sign-in-step';
import { emailInSignupToken, signupTicket } from './signup-token';
import { endTickets, goodTickets } from './tickets';

/** Refuses a child's sign-up token: ends it, and erases every hash that was made from their address. */
export const turnAway = signInStep<string, never>(async (context, tx, tokens) => {
  const good = await goodTickets(context, tx, tokens.map(signupTicket));
  // A made-up token must not clear the allowances of someone else's mailbox.
  const emails = tokens.filter((token) => good.has(signupTicket(token))).map(emailInSignupToken);
  // Every send and every wrong guess is counted in one of these, from whichever network.
  const dailyUses = emails
    .map(mailboxOf)
    .flatMap((mailbox) => [
      useOf('dailyCodesToMailbox', mailbox),
      useOf('guessesAtMailbox', mailbox),
    ]);
  const receipts = await receiptsUnder(tx, dailyUses);
  await refund(tx, [...receipts, ...receipts.map(unusedReceiptOf)]);
  await tx.delete(signInCodes).where(inArray(signInCodes.emailDigest, emails.map(digest)));
  await endTickets(tx, [...good]);
  return tokens.map(() => new Refusal('too_young'));
});
