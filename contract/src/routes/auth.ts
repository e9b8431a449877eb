import punycode from 'punycode/punycode.js';
import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { withoutInvisible } from '../rules/characters';
import { boundedString, emptySchema, lineSchema } from '../shapes/common';
import { meSchema, signedInSchema } from '../shapes/user';
import type { RouteTable } from './route';

/** A Japanese keyboard types full-width letters, and a paste brings direction marks along. */
const asTyped = (text: string): string => withoutInvisible(text).normalize('NFKC').trim();

// A phone's keyboard curls the apostrophe of o'neil.
const plainAddress = (text: string): string =>
  asTyped(text)
    .toLowerCase()
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[^@]+$/, (domain) => punycode.toASCII(domain));

export const emailSchema = boundedString(320, fieldMessages.email)
  .overwrite(plainAddress)
  .max(254, fieldMessages.email)
  .check(z.email({ pattern: z.regexes.html5Email, error: fieldMessages.email }));

/** As an address's domain is stored: in lower case and punycode. It may be typed as `@school.example`. */
export const emailDomainSchema = boundedString(320, fieldMessages.emailDomain)
  .overwrite((text) => plainAddress(asTyped(text).replace(/^@?\*?\.?/, '')))
  .max(253, fieldMessages.emailDomain)
  .regex(/^(?:(?!-)[a-z\d-]{1,63}(?<!-)\.)+[a-z][a-z\d-]{1,62}$/, fieldMessages.emailDomain);

export const readableDomain = (domain: string): string => {
  try {
    return punycode.toUnicode(domain);
  } catch {
    // A label can begin with xn-- and yet not be punycode.
    return domain;
  }
};

const codeSchema = boundedString(64, fieldMessages.code)
  .overwrite((code) => asTyped(code).replace(/[\s\p{Pd}]/gu, ''))
  .regex(/^\d{6}$/, fieldMessages.code);

/** Joiners and stops that spell a name, as in علی‌رضا, ශ්‍රී, བསྟན་འཛིན, Gal·la and メアリー・アン. */
const insideName = /(?<=[\p{Script=Arabic}\p{M}])\p{Join_Control}|(?<=[\p{L}\p{M}])[·׳・་]/gu;
// Some letters and marks are invisible, and would let one handle pass for another. A mark
// at the start would sit on the text before the handle.
const handleCharacters =
  /^(?!\p{M})(?:(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{M}\p{N}._-])+$/u;

/** Counts every letter and sign that takes room, since राम and सीता are only two graphemes each. */
const isLongEnough = (handle: string): boolean =>
  [...handle.replace(/[\p{Mn}\p{Me}\p{Join_Control}]/gu, '')].length >= limits.handle.min;

const handleSchema = lineSchema({ ...limits.handle, min: 0 }, fieldMessages.handle).refine(
  (handle) => isLongEnough(handle) && handleCharacters.test(handle.replace(insideName, '')),
  fieldMessages.handle,
);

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
      signupToken: boundedString(512),
      handle: handleSchema,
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
