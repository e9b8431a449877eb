import { limits, type Passkey, type SignedIn, type User } from '@live-topic-voting/contract';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type RegistrationResponseJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { and, eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { isOutage } from '~/lib/db/database';
import { passkeys, users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { useOf } from './allowances';
import { userColumns, withMemberLock } from './member';
import { issueChallenge, redeemChallenge } from './passkey-challenges';
import { startSession } from './sessions';
import { ticketOf } from './tickets';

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
    expectedChallenge: (secret) => redeemChallenge(context, ticketOf(purpose, secret)),
  };
}

/** The library throws for every malformed or mismatched response. */
function refuse(error: unknown): never {
  throw isOutage(error) || error instanceof Refusal ? error : new Refusal('passkey_refused');
}

type PasskeyRow = Pick<typeof passkeys.$inferSelect, 'id' | 'credentialId' | 'createdAt'>;

const presentPasskey = ({ id, createdAt }: PasskeyRow): Passkey => ({
  id,
  createdAt: createdAt.toISOString(),
});

function passkeysOf({ db }: Context, member: User): Promise<PasskeyRow[]> {
  return db
    .select({ id: passkeys.id, credentialId: passkeys.credentialId, createdAt: passkeys.createdAt })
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
  const held = await passkeysOf(context, member);
  if (held.length >= limits.passkeys) throw new Refusal('too_many_passkeys');
  const options = await generateRegistrationOptions({
    rpName: 'Live Topic Voting',
    rpID: relyingPartyId(context),
    userName: member.handle,
    userDisplayName: member.handle,
    userID: new TextEncoder().encode(member.id),
    excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
    // Discoverable, so that signing in asks for no address and so reveals none.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  const ticket = ticketOf(adding(member), options.challenge);
  await issueChallenge(context, { ticket, use: useOf('memberChallenges', member.id) });
  return options;
}

/**
 * No attestation is asked for, so a device sends none or signs its own. To check a certificate, the
 * library would fetch whatever address the sender had written in it.
 */
function needsNoCertificate({ response }: RegistrationResponseJSON): boolean {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const format = attestation.get('fmt');
  return format === 'none' || (format === 'packed' && !attestation.get('attStmt').get('x5c'));
}

async function verifyNewCredential(
  context: Context,
  member: User,
  response: RegistrationResponseJSON,
): Promise<WebAuthnCredential> {
  if (!needsNoCertificate(response)) throw new Refusal('passkey_refused');
  const { registrationInfo } = await verifyRegistrationResponse({
    response,
    ...expectations(context, adding(member)),
  });
  if (!registrationInfo) throw new Refusal('passkey_refused');
  const { id, publicKey } = registrationInfo.credential;
  if (Math.max(Buffer.byteLength(id, 'base64url'), publicKey.length) > limits.passkeyPartBytes)
    throw new Refusal('passkey_refused');
  return registrationInfo.credential;
}

export async function addPasskey(
  context: Context,
  member: User,
  response: { id: string },
): Promise<Passkey> {
  const { id, publicKey, counter } = await verifyNewCredential(
    context,
    member,
    response as RegistrationResponseJSON,
  ).catch(refuse);

  return withMemberLock(context, member, async (tx) => {
    if ((await tx.$count(passkeys, eq(passkeys.userId, member.id))) >= limits.passkeys)
      throw new Refusal('too_many_passkeys');
    const [added] = await tx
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
  });
}

export async function beginPasskeySignIn(
  context: Context,
  network: string,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(context),
    userVerification: 'required',
  });
  const ticket = ticketOf(signingIn, options.challenge);
  await issueChallenge(context, { ticket, use: useOf('networkChallenges', network) });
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
