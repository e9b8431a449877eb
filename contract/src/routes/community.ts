import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { boundedArray, emptySchema, lineSchema } from '../shapes/common';
import { emailSchema } from './auth';
import type { RouteTable } from './route';

/** What anyone may read. */
const communitySchema = z.object({
  /** Whom a suspended member can write to. */
  contactEmail: z.string().nullable(),
});
export type Community = z.infer<typeof communitySchema>;

const communitySettingsSchema = communitySchema.extend({ heldWords: z.array(z.string()) });
export type CommunitySettings = z.infer<typeof communitySettingsSchema>;

export const heldWordSchema = lineSchema(limits.keyword, fieldMessages.keyword);

export const communityRoutes = {
  'GET /community': {
    summary: 'What the community says of itself',
    access: 'public',
    input: emptySchema,
    output: communitySchema,
    status: 200,
  },
  'GET /moderation/community': {
    summary: 'The community’s settings, with its held words',
    access: 'moderator',
    input: emptySchema,
    output: communitySettingsSchema,
    status: 200,
  },
  'PUT /moderation/community': {
    summary: 'Change the settings that are sent, and keep the rest',
    access: 'moderator',
    // Strict, so that a misspelt setting is not answered as if it had been saved.
    input: z.strictObject({
      contactEmail: emailSchema.nullable().optional(),
      heldWords: boundedArray(
        z.array(heldWordSchema),
        limits.heldWords,
        fieldMessages.heldWords,
      ).optional(),
    }),
    output: communitySettingsSchema,
    status: 200,
  },
} as const satisfies RouteTable;
