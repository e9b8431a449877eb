import { percentOf, type Insights, type Topic } from '@live-topic-voting/contract';

interface Pairing {
  /** Positions: `percent` of those who chose `first` also chose `second`. */
  first: number;
  second: number;
  percent: number;
}

const pairingsShown = 3;

/** The pairs on most ballots, each told from my pick if it holds one, or else from its more chosen option. */
export function topPairings(pairs: number[][], myPositions: readonly number[]): Pairing[] {
  const both = (a: number, b: number): number => pairs[a]?.[b] ?? 0;
  const tellsFirst = (a: number, b: number): number =>
    Number(myPositions.includes(b)) - Number(myPositions.includes(a)) || both(b, b) - both(a, a);

  return pairs
    .flatMap((_, a) => pairs.map((__, b): [number, number] => [a, b]).slice(a + 1))
    .filter((pair) => both(...pair) > 0)
    .sort((one, other) => both(...other) - both(...one))
    .slice(0, pairingsShown)
    .map((pair) => {
      const [first, second] = pair.sort(tellsFirst);
      return { first, second, percent: percentOf(both(first, second), both(first, first)) };
    });
}

/** The history with its last point moved up to the topic's counts, if those are later. */
export function endingOn(
  history: Insights['history'],
  topic: Topic,
  now: number,
): Insights['history'] {
  const { participantCount, options } = topic;
  if (participantCount <= (history.at(-1)?.participantCount ?? Infinity)) return history;
  const counts = options.map(({ voteCount }) => voteCount ?? 0);
  return [...history.slice(0, -1), { at: new Date(now).toISOString(), participantCount, counts }];
}

/** One option's percent at each point of the history. */
export function sharesOver(history: Insights['history'], position: number): number[] {
  return history.map(({ counts, participantCount }) =>
    percentOf(counts[position] ?? 0, participantCount),
  );
}

/** Moves labels apart until neighbours are `gap` from each other, keeping their order and staying above `bottom`. */
export function spreadLabels(wanted: readonly number[], gap: number, bottom: number): number[] {
  const order = wanted.map((y, index) => ({ y, index })).sort((a, b) => a.y - b.y);
  const placed: number[] = [];
  let previous = -Infinity;
  order.forEach(({ y, index }, rank) => {
    const lowest = bottom - (order.length - 1 - rank) * gap;
    previous = placed[index] = Math.min(Math.max(y, previous + gap), lowest);
  });
  return placed;
}
