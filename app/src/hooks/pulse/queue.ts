import { unreadableIn, type ReplyOf, type Topic } from '@live-topic-voting/contract';
import { isClosed } from '~/hooks/topics/deadline';

export interface QueuedQuestion extends Pick<Topic, 'id' | 'title' | 'status' | 'closesAt'> {
  answered: boolean;
}

/**
 * A page of the member's questions without their counts, so that a tally changes nothing here.
 * They are gone through oldest first and then round again, which brings back those skipped.
 */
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
    questions: loaded.map(({ id, title, status, closesAt, myOptionIds }) => ({
      id,
      title,
      status,
      closesAt,
      answered: myOptionIds !== null,
    })),
    unloaded: Math.max(0, remaining - loaded.length - unreadableIn(next)),
    nextAt,
  };
}

/** The loaded questions that are waiting: those after question `id`, and those up to it. */
export function waitingAround(
  queue: PulseQueue | undefined,
  id: string | null,
  now: number,
): { ahead: QueuedQuestion[]; passed: QueuedQuestion[] } {
  const questions = queue?.questions ?? [];
  const cut = questions.findIndex((question) => question.id === id) + 1;
  const isWaiting = (question: QueuedQuestion): boolean =>
    !question.answered && !isClosed(question, now);
  return {
    ahead: questions.slice(cut).filter(isWaiting),
    passed: questions.slice(0, cut).filter(isWaiting),
  };
}

export function countLoaded(queue: PulseQueue | undefined, now: number): number {
  return waitingAround(queue, null, now).ahead.length;
}
