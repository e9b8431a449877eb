import { textLength, type NewTopic, type User } from '@live-topic-voting/contract';
import { randomUUID } from 'node:crypto';
import { MINUTE, shifted } from '~/lib/clock';
import type { TopicRow } from './topic-row';

type Wording = Pick<
  TopicRow,
  | 'categoryId'
  | 'title'
  | 'description'
  | 'options'
  | 'optionCounts'
  | 'type'
  | 'format'
  | 'maxChoices'
>;

/** The columns that say what is asked. */
export function wordingOf(draft: NewTopic): Wording {
  const { title, categoryId, type, format, options: labels } = draft;
  return {
    categoryId,
    title,
    description: draft.description && textLength(draft.description) > 0 ? draft.description : null,
    options: labels.map((label) => ({ id: randomUUID(), label })),
    optionCounts: labels.map(() => 0),
    type,
    format,
    maxChoices: draft.maxChoices ?? (type === 'single' ? 1 : labels.length),
  };
}

/** Every column, so that a preview can present it unstored. `pulseAt` makes it a Pulse question. */
export function newTopicRow(
  draft: NewTopic,
  author: User,
  now: Date,
  pulseAt?: Date,
): Omit<TopicRow, 'author'> {
  const opensAt = pulseAt ?? now;
  return {
    ...wordingOf(draft),
    id: randomUUID(),
    authorId: author.id,
    isPulse: pulseAt !== undefined,
    showsAuthor: pulseAt === undefined,
    opensAt,
    closesAt: shifted(opensAt, draft.durationMinutes * MINUTE),
    closedEarly: false,
    createdAt: now,
    hiddenBy: null,
    deletedAt: null,
    participantCount: 0,
    lastVoteAt: null,
    commentCount: 0,
    revision: 0,
  };
}
