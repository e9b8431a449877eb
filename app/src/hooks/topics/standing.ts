import { leadingPositions, percentOf, type Topic } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import type { Phase } from './deadline';

export interface OptionResult {
  id: string;
  position: number;
  label: string;
  count: number;
  percent: number;
  mine: boolean;
  leading: boolean;
  final: boolean;
}

/** In the author's order. For a topic that `hasResults`. */
export function resultsOf(
  { options, participantCount, myOptionIds }: Topic,
  phase: Phase,
): OptionResult[] {
  const counts = options.map(({ voteCount }) => voteCount ?? 0);
  // Votes may have come after these counts, so nothing is put first.
  const leaders = phase === 'awaiting' ? [] : leadingPositions(counts);
  return options.map(({ id, label, voteCount }, position) => ({
    id,
    position,
    label,
    count: voteCount ?? 0,
    percent: percentOf(voteCount ?? 0, participantCount),
    mine: myOptionIds?.includes(id) ?? false,
    leading: leaders.includes(position),
    final: phase === 'final',
  }));
}

/** "Tea leads by 3", "Tea won by 3", "Tied", "No votes yet" or "Waiting for final results". */
export function leadLabel(t: TFunction, results: OptionResult[], phase: Phase): string {
  if (phase === 'awaiting') return t('Waiting for final results');
  const [first, second] = [...results].sort((a, b) => b.count - a.count);
  if (!first?.leading || !second) return t('No votes yet');
  if (second.leading) return t('Tied');
  const words = { option: first.label, margin: first.count - second.count };
  return phase === 'final'
    ? t('{{option}} won by {{margin, number}}', words)
    : t('{{option}} leads by {{margin, number}}', words);
}

/** The word for an option with most votes. */
export function placeLabel(t: TFunction, { final }: Pick<OptionResult, 'final'>): string {
  return final ? t('Finished first') : t('Leading');
}

/** "You are with 41%", for the most chosen of my picks. */
export function myShareLabel(t: TFunction, results: OptionResult[]): string | undefined {
  const shares = results.filter(({ mine }) => mine).map(({ percent }) => percent);
  if (shares.length === 0) return undefined;
  return t('You are with {{percent}}%', { percent: Math.max(...shares) });
}

/** "Bus, 2 votes, 50 percent, your choice". */
export function spokenResult(t: TFunction, { label, count, percent, mine }: OptionResult): string {
  const parts = [
    label,
    t('{{count, number}} votes', { count }),
    t('{{percent}} percent', { percent }),
  ];
  return (mine ? [...parts, t('your choice')] : parts).join(', ');
}
