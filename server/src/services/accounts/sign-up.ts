import {
  ageVerdict,
  fieldMessages,
  refusals,
  type InputOf,
  type SignedIn,
} from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import { claimsOf, handleClaims, isReservedHandle } from '~/lib/identity';
import { Refusal } from '~/lib/refusal';
import { readCommunitySettings } from '../community/settings';
import { readAllowances, useOf, type Use } from './allowances';
import { createUsers, heldClaims, refusalToJoin, usersByEmail, type NewUser } from './identities';
import type { UserRow } from './member';
import { isOwner } from './role';
import { startSession } from './sessions';
import { signInStep } from './sign-in-step';
import { emailInSignupToken, signupTicket } from './signup-token';
import { endTickets, goodTickets } from './tickets';
import { turnAway } from './turn-away';

interface Application {
  ticket: string;
  user: NewUser;
  uses: Use[];
}

const handleTaken = (): Refusal =>
  new Refusal('handle_taken', { fields: { handle: refusals.handle_taken.message } });

/** A refused application keeps its ticket, so that another handle can be tried. */
const admit = signInStep<Application, UserRow>(async (context, tx, applications) => {
  const good = await goodTickets(
    context,
    tx,
    applications.map(({ ticket }) => ticket),
  );
  const verified = applications.filter(({ ticket }) => good.has(ticket));
  const members = await usersByEmail(
    tx,
    verified.map(({ user }) => user.email),
  );
  const emails = new Set(members.keys());
  const held = await heldClaims(
    tx,
    verified.flatMap(({ user }) => claimsOf(user)),
  );
  const allowances = await readAllowances(
    context,
    tx,
    verified.flatMap(({ uses }) => uses),
  );
  const { emailDomains } = await readCommunitySettings(tx);
  const admitted: Application[] = [];

  function decide(application: Application): Refusal | string {
    const { ticket, user, uses } = application;
    if (!good.has(ticket) || emails.has(user.email)) return new Refusal('signup_expired');
    const barred = refusalToJoin(context, user.email, held, emailDomains);
    if (barred) return barred;
    if (isReservedHandle(user.handle) || handleClaims(user.handle).some((claim) => held.has(claim)))
      return handleTaken();
    const refusal = allowances.spend(uses);
    if (refusal) return refusal;
    emails.add(user.email);
    for (const claim of claimsOf(user)) held.add(claim);
    admitted.push(application);
    return user.email;
  }

  const outcomes = applications.map(decide);
  const created = await createUsers(
    tx,
    admitted.map(({ user }) => user),
  );
  await endTickets(
    tx,
    admitted.map(({ ticket }) => ticket),
  );
  await allowances.save();
  return outcomes.map((outcome) =>
    outcome instanceof Refusal ? outcome : (created.get(outcome) ?? handleTaken()),
  );
});

export async function signUp(
  context: Context,
  { signupToken, handle, ...age }: InputOf<'POST /auth/signup'>,
  network: string,
): Promise<SignedIn> {
  const now = context.clock.now();
  const ticket = signupTicket(signupToken);
  const verdict = ageVerdict(age, now.getUTCFullYear());
  if (verdict === 'too-young') return turnAway(context, signupToken);
  if (verdict === 'not-born')
    throw new Refusal('invalid', { fields: { birthYear: fieldMessages.birthYear } });
  if (verdict === 'ask-birthday')
    throw new Refusal('invalid', { fields: { hadBirthday: fieldMessages.hadBirthday } });

  const email = emailInSignupToken(signupToken);
  const user = { email, handle, birthYear: age.birthYear, createdAt: now };
  const uses = isOwner(context, email) ? [] : [useOf('accounts', network)];
  return startSession(context, await admit(context, { ticket, user, uses }));
}
