import type { Tally, Topic } from '@live-topic-voting/contract';

/** Whether this copy holds per-option counts, rather than totals only. */
export function hasResults(topic: Topic): boolean {
  return topic.options.every(({ voteCount }) => voteCount !== null);
}

/** Results beat totals. Between two of a kind, the one that has seen more ballots is the later. */
function laterCounts(held: Topic, incoming: Topic): Topic {
  if (hasResults(held) !== hasResults(incoming)) return hasResults(held) ? held : incoming;
  return incoming.participantCount >= held.participantCount ? incoming : held;
}

/**
 * Joins two copies of a topic, which may have arrived in either order. Counts and their
 * denominator come from one copy, and neither a ballot nor a close is ever undone.
 */
export function mergeTopic(held: Topic, incoming: Topic): Topic {
  const { options, voteCount, participantCount } = laterCounts(held, incoming);
  const { status, closesAt } =
    held.status === 'closed' && incoming.status === 'open' ? held : incoming;
  const { myOptionIds, votedAt } = incoming.myOptionIds ? incoming : held;
  return {
    ...incoming,
    options,
    voteCount,
    participantCount,
    status,
    closesAt,
    myOptionIds,
    votedAt,
  };
}

export function mergeTally(held: Topic, tally: Tally): Topic {
  if (tally.status === 'hidden') return held;
  const counts = new Map(tally.options.map(({ id, voteCount }) => [id, voteCount]));
  return mergeTopic(held, {
    ...held,
    status: tally.status,
    voteCount: tally.voteCount,
    participantCount: tally.participantCount,
    commentCount: tally.commentCount,
    options: held.options.map((option) => ({
      ...option,
      voteCount: counts.get(option.id) ?? null,
    })),
  });
}
