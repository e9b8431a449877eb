import { signIn } from '../../server/test/support/api-client';

/** Casts each ballot, a list of option positions, as a new member and in order. */
export async function castBallots(serverUrl: string, topic, ballots: number[][]): Promise<void> {
  const voters = await Promise.all(ballots.map(() => signIn(serverUrl)));
  for (const [turn, voter] of voters.entries()) await voter.vote(topic, ...ballots[turn]);
}

/** Single-choice ballots: `split(2, 1)` is two for the first option and one for the second. */
export function split(...counts: number[]): number[][] {
  return counts.flatMap((count, position) => Array.from({ length: count }, () => [position]));
}
