export type TopicStatus = 'open' | 'closed' | 'hidden';

/** Closed follows from the clock, so nothing has to run at the deadline. Times are in epoch ms. */
export function statusAt(topic: { hidden: boolean; closesAt: number }, now: number): TopicStatus {
  if (topic.hidden) return 'hidden';
  return now >= topic.closesAt ? 'closed' : 'open';
}

/** Gates every per-option number, for authors and moderators too. */
export function maySeeResults(status: TopicStatus, hasVoted: boolean): boolean {
  return status === 'closed' || (status === 'open' && hasVoted);
}

/** Rounds half up in integers: 29 of 200 is 15, where floating point gives 14. */
export function percentOf(count: number, participants: number): number {
  return participants === 0 ? 0 : Math.floor((count * 200 + participants) / (participants * 2));
}

/** The positions of the options with most votes. With no votes, nothing leads. */
export function leadingPositions(counts: readonly number[]): number[] {
  const most = Math.max(1, ...counts);
  return counts.flatMap((count, position) => (count === most ? [position] : []));
}
