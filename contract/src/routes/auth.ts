import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { emptySchema, lineSchema } from '../shapes/common';
import { meSchema, signedInSchema } from '../shapes/user';
import type { RouteTable } from './route';

// NFKC, because a Japanese keyboard types full-width letters and digits.
export const emailSchema = z
  .string(fieldMessages.email)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, fieldMessages.email)
  .check(z.email({ pattern: z.regexes.html5Email, error: fieldMessages.email }));

const codeSchema = z
  .string(fieldMessages.code)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, fieldMessages.code);

export const authRoutes = {
  'POST /auth/code': {
    summary: 'Send a sign-in code',
    access: 'public',
    input: z.object({ email: emailSchema }),
    status: 204,
  },
  'POST /auth/verify': {
    summary: 'Trade a code for a token, or for a sign-up token',
    access: 'public',
    input: z.object({ email: emailSchema, code: codeSchema }),
    output: z.union([signedInSchema, z.object({ signupToken: z.string() })]),
    status: 200,
  },
  'POST /auth/signup': {
    summary: 'Create an account',
    access: 'public',
    input: z.object({
      signupToken: z.string().max(512),
      handle: lineSchema(limits.handle, fieldMessages.handle).regex(
        // Some letters and marks are invisible, and would let one handle pass for another.
        /^(?:(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{M}\p{N}._-])+$/u,
        fieldMessages.handle,
      ),
      birthYear: z
        .int(fieldMessages.birthYear)
        .min(1900, fieldMessages.birthYear)
        .max(9999, fieldMessages.birthYear),
      hadBirthday: z.boolean().optional(),
    }),
    output: signedInSchema,
    status: 201,
  },
  'POST /auth/signout': {
    summary: 'End this token, on open sockets too',
    access: 'member',
    input: emptySchema,
    status: 204,
  },
  'GET /me': {
    summary: 'Who is signed in',
    access: 'member',
    input: emptySchema,
    output: meSchema,
    status: 200,
  },
} as const satisfies RouteTable;
