import type { Passkey, SignedIn, User } from '@live-topic-voting/contract';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { and, eq } from 'drizzle-orm';
import { MINUTE } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { isOutage } from '~/lib/db/database';
import { passkeys, users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { userColumns } from './member';
import { startSession } from './sessions';
import { issueTicket, redeemTicket } from './tickets';

const challengeMs = 5 * MINUTE;
const signingIn = 'passkey sign-in';
const adding = (member: User): string => `passkey for ${member.id}`;

const relyingPartyId = (context: Context): string => new URL(context.publicUrl()).hostname;

interface Expectations {
  expectedRPID: string;
  expectedOrigin: string[];
  expectedChallenge: (challenge: string) => Promise<boolean>;
}

function expectations(context: Context, purpose: string): Expectations {
  // iOS reports the associated domain as its origin, and Android the app's signing certificate.
  const androidOrigins = context.config.ANDROID_CERT_SHA256.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    expectedRPID: relyingPartyId(context),
    expectedOrigin: [context.publicUrl(), ...androidOrigins],
    expectedChallenge: (secret) =>
      redeemTicket(context.db, { purpose, secret }, context.clock.now()),
  };
}

/** The library throws for every malformed or mismatched response. */
function refuse(error: unknown): never {
  throw isOutage(error) ? error : new Refusal('passkey_refused');
}

const presentPasskey = ({ id, createdAt }: typeof passkeys.$inferSelect): Passkey => ({
  id,
  createdAt: createdAt.toISOString(),
});

function passkeysOf({ db }: Context, member: User): Promise<(typeof passkeys.$inferSelect)[]> {
  return db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, member.id))
    .orderBy(passkeys.createdAt);
}

export async function listPasskeys(context: Context, member: User): Promise<Passkey[]> {
  return (await passkeysOf(context, member)).map(presentPasskey);
}

export async function removePasskey({ db }: Context, member: User, id: string): Promise<void> {
  const { rowCount } = await db
    .delete(passkeys)
    .where(and(eq(passkeys.id, id), eq(passkeys.userId, member.id)));
  if (!rowCount) throw new Refusal('not_found');
}

export async function beginAddingPasskey(
  context: Context,
  member: User,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const options = await generateRegistrationOptions({
    rpName: 'Live Topic Voting',
    rpID: relyingPartyId(context),
    userName: member.handle,
    userDisplayName: member.handle,
    userID: new TextEncoder().encode(member.id),
    excludeCredentials: (await passkeysOf(context, member)).map(({ credentialId }) => ({
      id: credentialId,
    })),
    // Discoverable, so that signing in asks for no address and so reveals none.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await issueTicket(context, { purpose: adding(member), secret: options.challenge }, challengeMs);
  return options;
}

export async function addPasskey(
  context: Context,
  member: User,
  response: { id: string },
): Promise<Passkey> {
  const { registrationInfo } = await verifyRegistrationResponse({
    response: response as RegistrationResponseJSON,
    ...expectations(context, adding(member)),
  }).catch(refuse);
  if (!registrationInfo) throw new Refusal('passkey_refused');

  const { id, publicKey, counter } = registrationInfo.credential;
  const [added] = await context.db
    .insert(passkeys)
    .values({
      userId: member.id,
      credentialId: id,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      counter,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!added) throw new Refusal('passkey_refused');
  return presentPasskey(added);
}

export async function beginPasskeySignIn(
  context: Context,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(context),
    userVerification: 'required',
  });
  await issueTicket(context, { purpose: signingIn, secret: options.challenge }, challengeMs);
  return options;
}

export async function signInWithPasskey(
  context: Context,
  response: { id: string },
): Promise<SignedIn> {
  const [known] = await context.db
    .select({ passkey: passkeys, user: userColumns })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, response.id));
  if (!known) throw new Refusal('passkey_refused');

  const { id, credentialId, publicKey, counter } = known.passkey;
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: response as AuthenticationResponseJSON,
    credential: {
      id: credentialId,
      publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')),
      counter,
    },
    ...expectations(context, signingIn),
  }).catch(refuse);
  if (!verified) throw new Refusal('passkey_refused');

  await context.db
    .update(passkeys)
    .set({ counter: authenticationInfo.newCounter })
    .where(eq(passkeys.id, id));
  return startSession(context, known.user);
}
