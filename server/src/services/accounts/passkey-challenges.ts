import { limits } from '@live-topic-voting/contract';
import { readAllowances, refund, type Use } from './allowances';
import { signInStep } from './sign-in-step';
import { endTickets, goodTickets, issueTickets } from './tickets';

/** A challenge counts against `use` until it is answered. */
export const issueChallenge = signInStep<{ ticket: string; use: Use }, undefined>(
  async (context, tx, requests) => {
    const uses = requests.map(({ ticket, use }) => ({ ...use, receipt: ticket }));
    const allowances = await readAllowances(context, tx, uses);
    const refusals = uses.map((use) => allowances.spend([use]));
    const issued = requests.filter((_, index) => !refusals[index]).map(({ ticket }) => ticket);
    await allowances.save();
    await issueTickets(context, tx, issued, limits.challengeMinutes);
    return refusals;
  },
);

/** True at most once for each challenge. */
export const redeemChallenge = signInStep<string, boolean>(async (context, tx, tickets) => {
  const good = await goodTickets(context, tx, tickets);
  await endTickets(tx, [...good]);
  await refund(tx, [...good]);
  return tickets.map((ticket) => good.delete(ticket));
});
