import type { Comment, MuteFilter, TargetRef, Topic } from '@live-topic-voting/contract';

/**
 * All that can happen to one subject and concern another. A write or a tally emits it, and each
 * subject's `effects.ts` says what it does to that subject's queries.
 */
export interface Events {
  /** My ballot is now known to be counted, whether it was cast here or on another device. */
  voted: [topic: Topic];
  topicPublished: [topic: Topic];
  /** I have deleted it here. */
  topicDeleted: [topicId: string];
  /** The server's final counts have replaced an open copy. */
  topicClosed: [topic: Topic];
  /** The server has confirmed a save or an unsave. */
  saveChanged: [topicId: string];
  commentPosted: [comment: Comment];
  commentDeleted: [commentId: string];
  /** Carries the filter as it now stands. */
  mutesChanged: [filter: MuteFilter];
  blocksChanged: [];
  /** My report or decision may have hidden the target, or brought it back. */
  targetModerated: [target: TargetRef];
  /** I have suspended this member, and hidden all that they posted. */
  authorHidden: [userId: string];
  /** I have restored a member's posts or undone a decision, so any post may be back. */
  postsRestored: [];
  /** A Pulse question was published, moved or withdrawn, here or elsewhere. */
  pulseChanged: [];
  /** The account has acknowledged a change of settings. */
  settingsSaved: [];
  /** The member has signed out, or another has taken their place. The session's last event. */
  memberLeft: [];
}
