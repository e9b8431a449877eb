import { unreadableIn, type ReplyOf, type Topic } from '@live-topic-voting/contract';
import { isClosed } from '~/hooks/topics/deadline';

export type QueuedQuestion = Pick<Topic, 'id' | 'title' | 'status' | 'closesAt'>;

/** The unanswered questions without their counts, so that a tally changes nothing here. */
export interface PulseQueue {
  questions: QueuedQuestion[];
  /** How many more are waiting than the server sent. */
  unloaded: number;
  nextAt: string | null;
}

export function queueOf(next: ReplyOf<'GET /pulse/next'>): PulseQueue {
  const { topic, following, remaining, nextAt } = next;
  const loaded = topic ? [topic, ...following] : following;
  return {
    questions: loaded
      .filter(({ myOptionIds }) => myOptionIds === null)
      .map(({ id, title, status, closesAt }) => ({ id, title, status, closesAt })),
    unloaded: Math.max(0, remaining - loaded.length - unreadableIn(next)),
    nextAt,
  };
}

export function openQuestions({ questions }: PulseQueue, now: number): QueuedQuestion[] {
  return questions.filter((question) => !isClosed(question, now));
}

/** Oldest first, and then the skipped ones in the order they were skipped. */
export function skippedLast(questions: QueuedQuestion[], skippedIds: string[]): QueuedQuestion[] {
  return [...questions].sort((a, b) => skippedIds.indexOf(a.id) - skippedIds.indexOf(b.id));
}
