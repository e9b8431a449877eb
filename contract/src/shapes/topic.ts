import { z } from 'zod';
import { countSchema, idSchema, timeSchema } from './common';

export const topicTypes = ['single', 'multi'] as const;
export const topicFormats = ['standard', 'debate', 'battle'] as const;

export const optionSchema = z.object({
  id: idSchema,
  label: z.string(),
  position: countSchema,
  /** Null while results are hidden from the viewer. */
  voteCount: countSchema.nullable(),
});
export type TopicOption = z.infer<typeof optionSchema>;

export const topicSchema = z.object({
  id: idSchema,
  /** Null wherever the handle is, except to the author and to moderators. */
  authorId: idSchema.nullable(),
  /** Null for a Pulse question, a topic published by release 1.0.0, and a deleted account. */
  authorHandle: z.string().nullable(),
  authorIsModerator: z.boolean(),
  categoryId: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  type: z.enum(topicTypes),
  format: z.enum(topicFormats),
  maxChoices: countSchema,
  isPulse: z.boolean(),
  pulseAt: timeSchema.nullable(),
  status: z.enum(['open', 'closed']),
  opensAt: timeSchema,
  closesAt: timeSchema,
  voteCount: countSchema,
  participantCount: countSchema,
  commentCount: countSchema,
  createdAt: timeSchema,
  options: z.array(optionSchema),
  myOptionIds: z.array(idSchema).nullable(),
  votedAt: timeSchema.nullable(),
  saved: z.boolean(),
  savedAt: timeSchema.nullable(),
});
export type Topic = z.infer<typeof topicSchema>;

/** The reply to its author. It is hidden if it holds a held word, until a moderator releases it. */
export const publishedTopicSchema = z.discriminatedUnion('status', [
  topicSchema,
  topicSchema.extend({ status: z.literal('hidden') }),
]);
export type PublishedTopic = z.infer<typeof publishedTopicSchema>;

const unavailableTopicSchema = z.object({ id: idSchema, status: z.literal('hidden') });
export type UnavailableTopic = z.infer<typeof unavailableTopicSchema>;

/** A row of a member's own lists, which keep a hidden topic's place but not its text. */
export const listedTopicSchema = z.discriminatedUnion('status', [
  topicSchema,
  unavailableTopicSchema,
]);
export type ListedTopic = z.infer<typeof listedTopicSchema>;

/** Counts are in the order of the topic's options. */
export const insightsSchema = z.object({
  /** Running totals, oldest first. */
  history: z.array(
    z.object({ at: timeSchema, participantCount: countSchema, counts: z.array(countSchema) }),
  ),
  /** Null for single-choice topics and below ten participants. */
  together: z
    .object({
      participantCount: countSchema,
      voteCount: countSchema,
      /** `pairs[a][b]` ballots hold both options, so `pairs[a][a]` is option a's count. */
      pairs: z.array(z.array(countSchema)),
    })
    .nullable(),
});
export type Insights = z.infer<typeof insightsSchema>;
