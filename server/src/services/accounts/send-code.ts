import { limits } from '@live-topic-voting/contract';
import { and, inArray, type SQL } from 'drizzle-orm';
import { MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { signInCodes } from '~/lib/db/schema';
import { mailboxOf } from '~/lib/identity';
import { Refusal } from '~/lib/refusal';
import { readCommunitySettings } from '../community/settings';
import { readAllowances, refund, useOf, type Use } from './allowances';
import { hashCode, randomCode, receiptFor, type HashedCode } from './code';
import { signInStep } from './sign-in-step';

function usesOfSending(code: HashedCode, mailbox: string, network: string): Use[] {
  const sends = [
    useOf('codesToMailbox', mailbox),
    useOf('dailyCodesToMailbox', mailbox),
    useOf('codesFromNetwork', mailbox, network),
    useOf('dailyCodesFromNetwork', mailbox, network),
  ];
  return [
    ...sends.map((use) => ({ ...use, receipt: receiptFor('sent', code) })),
    { ...useOf('unusedCodes', network), receipt: receiptFor('unused', code) },
  ];
}

/** Resolves to the community's name for the mail, which a batch then reads only once. */
const storeCode = signInStep<{ code: HashedCode; uses: Use[] }, string | null>(
  async (context, tx, requests) => {
    const allowances = await readAllowances(
      context,
      tx,
      requests.flatMap(({ uses }) => uses),
    );
    const refusals = requests.map(({ uses }) => allowances.spend(uses));
    const expiresAt = shifted(context.clock.now(), limits.codeMinutes * MINUTE);
    const codes = requests.flatMap(({ code }, index) =>
      refusals[index] ? [] : { ...code, expiresAt },
    );
    await allowances.save();
    if (codes.length > 0) await tx.insert(signInCodes).values(codes);
    const { name } = await readCommunitySettings(tx);
    return refusals.map((refusal) => refusal ?? name);
  },
);

/** A code that never left displaces no earlier one, and costs the mailbox nothing. */
const withdrawCode = signInStep<HashedCode, never>(async (_, tx, codes) => {
  const among = (column: keyof HashedCode): SQL =>
    inArray(
      signInCodes[column],
      codes.map((code) => code[column]),
    );
  await tx.delete(signInCodes).where(and(among('emailDigest'), among('codeDigest')));
  await refund(
    tx,
    codes.map((code) => receiptFor('sent', code)),
  );
  return codes.map(() => new Refusal('mail_failed'));
});

/** Never looks the address up, so neither its reply nor its timing reveals an account. */
export async function sendCode(context: Context, email: string, network: string): Promise<void> {
  const digits = randomCode();
  const code = hashCode(email, digits);
  const name = await storeCode(context, {
    code,
    uses: usesOfSending(code, mailboxOf(email), network),
  });
  if ((await context.mailer.sendCode(email, digits, name)) === 'refused')
    return withdrawCode(context, code);
}
