/** What was done to a member's own content, or to something that they reported. */
export const moderationEvents = ['hidden', 'held', 'restored', 'report_actioned'] as const;
export type ModerationEvent = (typeof moderationEvents)[number];
