import type { ReplyOf, Topic } from '@live-topic-voting/contract';
import { isClosed } from '~/lib/topics/deadline';

export type LineQuestion = Pick<Topic, 'id' | 'title' | 'status' | 'closesAt'>;

/** The unanswered questions without their counts, so that a tally changes nothing here. */
export interface Line {
  questions: LineQuestion[];
  /** How many more are waiting than the server sent. */
  unloaded: number;
  nextAt: string | null;
}

export function lineOf({ topic, following, remaining, nextAt }: ReplyOf<'GET /pulse/next'>): Line {
  const loaded = topic ? [topic, ...following] : following;
  return {
    questions: loaded
      .filter(({ myOptionIds }) => myOptionIds === null)
      .map(({ id, title, status, closesAt }) => ({ id, title, status, closesAt })),
    unloaded: Math.max(0, remaining - loaded.length),
    nextAt,
  };
}

export function openQuestions({ questions }: Line, now: number): LineQuestion[] {
  return questions.filter((question) => !isClosed(question, now));
}

/** Oldest first, and then the skipped ones in the order they were skipped. */
export function inTurn(questions: LineQuestion[], skippedIds: string[]): LineQuestion[] {
  return [...questions].sort((a, b) => skippedIds.indexOf(a.id) - skippedIds.indexOf(b.id));
}
