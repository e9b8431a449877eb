import { z } from 'zod';
import {
  boundedString,
  byIdSchema,
  emptySchema,
  idSchema,
  pageOf,
  timeSchema,
} from '../shapes/common';
import { signedInSchema } from '../shapes/user';
import type { RouteTable } from './route';

// WebAuthn defines this shape and its libraries check it, so it passes through whole.
const optionsSchema = z.looseObject({ challenge: z.string() });

const encoded = boundedString(8192).optional();

/** The parts of a registration or an assertion that the server's WebAuthn library reads and checks. */
const credentialSchema = z.object({
  credential: z.object({
    id: boundedString(1400),
    rawId: encoded,
    type: boundedString(32).optional(),
    response: z
      .object({
        clientDataJSON: encoded,
        attestationObject: encoded,
        authenticatorData: encoded,
        signature: encoded,
      })
      .optional(),
  }),
});

const passkeySchema = z.object({ id: idSchema, createdAt: timeSchema });
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyRoutes = {
  'POST /auth/passkeys/register/options': {
    summary: 'Begin adding a passkey: PublicKeyCredentialCreationOptionsJSON',
    access: 'member',
    input: emptySchema,
    output: optionsSchema,
    status: 200,
  },
  'POST /auth/passkeys/register': {
    summary: 'Add a passkey from a RegistrationResponseJSON',
    access: 'member',
    input: credentialSchema,
    output: passkeySchema,
    status: 201,
  },
  'POST /auth/passkeys/assert/options': {
    summary: 'Begin signing in with a passkey: PublicKeyCredentialRequestOptionsJSON',
    access: 'public',
    input: emptySchema,
    output: optionsSchema,
    status: 200,
  },
  'POST /auth/passkeys/assert': {
    summary: 'Sign in with an AuthenticationResponseJSON',
    access: 'public',
    input: credentialSchema,
    output: signedInSchema,
    status: 200,
  },
  'GET /me/passkeys': {
    summary: 'My passkeys',
    access: 'member',
    input: emptySchema,
    output: pageOf(passkeySchema),
    status: 200,
  },
  'DELETE /me/passkeys/:id': {
    summary: 'Remove a passkey',
    access: 'member',
    input: byIdSchema,
    status: 204,
  },
} as const satisfies RouteTable;
