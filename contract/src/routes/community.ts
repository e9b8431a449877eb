import { z } from 'zod';
import { fieldMessages } from '../field-messages';
import { limits } from '../limits';
import { categoryIdSchema, categorySchema } from '../shapes/category';
import {
  boundedArray,
  countSchema,
  emptySchema,
  flagSchema,
  idSchema,
  lineSchema,
  pageOf,
  paragraphSchema,
  timeSchema,
} from '../shapes/common';
import { emailDomainSchema, emailSchema } from './auth';
import type { RouteTable } from './route';
import { timeZoneSchema } from './sheets';

/** What a community with no name of its own goes by. */
export const productName = 'Live Topic Voting';

/** What anyone may read. A text is null until it is set. */
export const communitySchema = z.object({
  name: z.string().nullable(),
  about: z.string().nullable(),
  rules: z.string().nullable(),
  contactEmail: z.string().nullable(),
  /** In punycode. With none, any address may sign up. */
  emailDomains: z.array(z.string()),
});
export type Community = z.infer<typeof communitySchema>;

export const unsetCommunity: Community = {
  name: null,
  about: null,
  rules: null,
  contactEmail: null,
  emailDomains: [],
};

const communitySettingsSchema = communitySchema.extend({
  heldWords: z.array(z.string()),
  /** Whether the caller may change more than the held words. */
  isOwner: z.boolean(),
});
export type CommunitySettings = z.infer<typeof communitySettingsSchema>;

export const heldWordSchema = lineSchema(limits.keyword, fieldMessages.keyword);
const categoryNameSchema = lineSchema(limits.categoryName, fieldMessages.categoryName);

/** With room for an @ before it. */
const typedHandle = { min: 1, max: limits.handle.max + 1 };

const moderatorSchema = z.object({ userId: idSchema, handle: z.string(), isOwner: z.boolean() });
export type Moderator = z.infer<typeof moderatorSchema>;

const usageSchema = z.object({
  members: countSchema,
  /** Oldest first, and ending with today. Topics leave out Pulse questions. */
  days: z.array(
    z.object({
      date: z.iso.date(),
      voters: countSchema,
      topics: countSchema,
      comments: countSchema,
    }),
  ),
  /** A large community's figures are kept for a few minutes. */
  countedAt: timeSchema,
});
export type Usage = z.infer<typeof usageSchema>;

export const communityRoutes = {
  'GET /community': {
    summary: 'What the community says of itself',
    access: 'public',
    input: emptySchema,
    output: communitySchema,
    status: 200,
  },
  'GET /categories': {
    summary: 'The categories in their order, and with `retired=true` the retired ones too',
    access: 'public',
    input: z.object({ retired: flagSchema.optional() }),
    output: pageOf(categorySchema),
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
    summary: 'Change the settings that are sent. All but the held words take an owner',
    access: 'moderator',
    // Strict, so that a misspelt setting is not answered as if it had been saved.
    input: z.strictObject({
      name: lineSchema(limits.communityName, fieldMessages.communityName).nullish(),
      about: lineSchema(limits.communityAbout, fieldMessages.communityAbout).nullish(),
      rules: paragraphSchema(limits.communityRules, fieldMessages.communityRules).nullish(),
      contactEmail: emailSchema.nullish(),
      emailDomains: boundedArray(
        z.array(emailDomainSchema),
        limits.emailDomains,
        fieldMessages.emailDomains,
      ).optional(),
      heldWords: boundedArray(
        z.array(heldWordSchema),
        limits.heldWords,
        fieldMessages.heldWords,
      ).optional(),
    }),
    output: communitySettingsSchema,
    status: 200,
  },
  'POST /moderation/categories': {
    summary: 'Add a category, last in the order',
    access: 'owner',
    input: z.object({ name: categoryNameSchema }),
    output: categorySchema,
    status: 201,
  },
  'PUT /moderation/categories/:categoryId': {
    summary: 'Rename, move, retire or bring back a category. Answers with them all',
    access: 'owner',
    input: z.strictObject({
      categoryId: categoryIdSchema,
      name: categoryNameSchema.optional(),
      /** From 0, among those that are not retired. */
      position: z.int().min(0).max(limits.categories).optional(),
      retired: z.boolean().optional(),
    }),
    output: pageOf(categorySchema),
    status: 200,
  },
  'GET /moderation/moderators': {
    summary: 'The owners who have signed up, and the moderators whom they have appointed',
    access: 'moderator',
    input: emptySchema,
    output: pageOf(moderatorSchema),
    status: 200,
  },
  'POST /moderation/moderators': {
    summary: 'Appoint a member as a moderator; a repeat changes nothing',
    access: 'owner',
    input: z.object({ handle: lineSchema(typedHandle, fieldMessages.unknownHandle) }),
    output: moderatorSchema,
    status: 201,
  },
  'DELETE /moderation/moderators/:userId': {
    summary: 'Make an appointed moderator an ordinary member again',
    access: 'owner',
    input: z.object({ userId: idSchema }),
    status: 204,
  },
  'GET /moderation/usage': {
    summary: 'How many members there are, and each recent day’s voters, topics and comments',
    access: 'moderator',
    input: z.object({ timeZone: timeZoneSchema }),
    output: usageSchema,
    status: 200,
  },
} as const satisfies RouteTable;
