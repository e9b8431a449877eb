import { z } from 'zod';
import { limits } from './limits';

/** Each way the server says no. The app looks up `code` and translates the message. */
export const refusals = {
  sign_in_required: { status: 401, message: 'Sign in to continue' },
  wrong_code: { status: 401, message: 'That code is wrong or has expired' },
  signup_expired: { status: 401, message: 'This sign-up has expired. Ask for a new code' },
  passkey_refused: { status: 401, message: 'That passkey was not accepted' },
  too_young: { status: 403, message: `You must be at least ${limits.minimumAge} to join` },
  deletion_pending: { status: 403, message: 'This account is being deleted' },
  suspended: { status: 403, message: 'Your account is suspended' },
  moderators_only: { status: 403, message: 'Only moderators can do this' },
  owners_only: { status: 403, message: 'Only owners can do this' },
  domain_not_allowed: { status: 403, message: 'This community is not open to that address' },
  moderator_protected: { status: 403, message: 'A moderator cannot be suspended' },
  not_yours: { status: 403, message: 'Only its author can do this' },
  own_content: { status: 403, message: 'You cannot report your own content' },
  blocked: { status: 403, message: 'You cannot interact with this member' },
  topic_hidden: { status: 403, message: 'Topic unavailable' },
  topic_closed: { status: 403, message: 'This topic has closed' },
  comment_unavailable: { status: 403, message: 'This comment is no longer available' },
  results_hidden: { status: 403, message: 'Vote to see the results' },
  not_found: { status: 404, message: 'Not found' },
  already_voted: { status: 409, message: 'You have already voted on this topic' },
  already_reported: { status: 409, message: 'You have already reported this' },
  handle_taken: { status: 409, message: 'That handle is taken' },
  mailbox_taken: {
    status: 409,
    message: 'This mailbox already has an account. Sign in with the address you first used',
  },
  category_taken: { status: 409, message: 'A category already has this name' },
  last_category: { status: 409, message: 'Keep at least one category' },
  member_suspended: { status: 409, message: 'Lift this member’s suspension first' },
  owner_protected: { status: 409, message: 'An owner is always a moderator' },
  pulse_published: { status: 409, message: 'This question is already published' },
  decision_replaced: { status: 409, message: 'A later decision has replaced this one' },
  too_large: { status: 413, message: 'The request is too large' },
  invalid: { status: 422, message: 'Check what you entered' },
  invalid_ballot: { status: 422, message: 'Choose from this topic’s options, up to its limit' },
  invalid_cursor: { status: 422, message: 'This list is out of date. Refresh it' },
  too_many_mutes: { status: 422, message: `You can have at most ${limits.mutes} mutes` },
  too_many_blocks: { status: 422, message: `You can block at most ${limits.blocks} members` },
  too_many_saves: {
    status: 422,
    message: `You can save at most ${limits.saves} topics. Unsave one first`,
  },
  too_many_categories: {
    status: 422,
    message: `There can be at most ${limits.categories} categories. Rename one instead`,
  },
  too_many_moderators: {
    status: 422,
    message: `You can appoint at most ${limits.appointedModerators} moderators`,
  },
  too_many_passkeys: { status: 422, message: `You can have at most ${limits.passkeys} passkeys` },
  too_many_topics: {
    status: 429,
    message: `You can publish ${limits.topicsPerDay} topics a day. Try again later`,
  },
  too_many_comments: {
    status: 429,
    message: `You can post ${limits.commentsPerMinute} comments a minute. Try again shortly`,
  },
  too_many_reports: {
    status: 429,
    message: `You can file ${limits.reportsPerDay} reports a day. Try again later`,
  },
  too_many_comments_today: {
    status: 429,
    message: `You can post ${limits.commentsPerDay} comments a day. Try again later`,
  },
  too_many_likes: {
    status: 429,
    message: `You can like ${limits.likesPerDay} comments a day. Try again later`,
  },
  too_many_calls: { status: 429, message: 'Too many requests at once. Try again shortly' },
  export_running: {
    status: 429,
    message: 'Your data is already being exported. Try again shortly',
  },
  too_many_attempts: { status: 429, message: 'Too many attempts. Try again later' },
  too_many_subscriptions: { status: 429, message: 'Too many topics are being watched at once' },
  internal: { status: 500, message: 'Something went wrong on the server' },
  unavailable: { status: 503, message: 'The server is busy. Try again shortly' },
  mail_failed: { status: 503, message: 'The code could not be sent. Try again shortly' },
} as const satisfies Record<string, { status: number; message: string }>;

export type RefusalCode = keyof typeof refusals;

export const refusalSchema = z.object({
  error: z.object({
    /** A string rather than an enum, so that an older app can read a newer server. */
    code: z.string(),
    message: z.string(),
    /** By dotted path, such as `options.2`. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.hasOwn(refusals, code);
}

/** The first message for each field, for a form and for a 422 alike. */
export function fieldErrors(error: z.ZodError): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) fields[issue.path.join('.')] ??= issue.message;
  return fields;
}
