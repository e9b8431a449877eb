import { leadingPositions, percentOf, type Topic } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import { isolate } from '~/lib/i18n/isolate';

export interface OptionResult {
  id: string;
  position: number;
  label: string;
  count: number;
  percent: number;
  mine: boolean;
  leading: boolean;
}

/** In the author's order. For a topic that `hasResults`. */
export function resultsOf({ options, participantCount, myOptionIds }: Topic): OptionResult[] {
  const leaders = leadingPositions(options.map(({ voteCount }) => voteCount ?? 0));
  return options.map(({ id, label, voteCount }, position) => ({
    id,
    position,
    label,
    count: voteCount ?? 0,
    percent: percentOf(voteCount ?? 0, participantCount),
    mine: myOptionIds?.includes(id) ?? false,
    leading: leaders.includes(position),
  }));
}

/** "Tea leads by 3", "Tied" or "No votes yet". */
export function leadLabel(t: TFunction, results: OptionResult[]): string {
  const [first, second] = [...results].sort((a, b) => b.count - a.count);
  if (!first?.leading || !second) return t('No votes yet');
  if (second.leading) return t('Tied');
  return t('{{option}} leads by {{margin, number}}', {
    option: isolate(first.label),
    margin: first.count - second.count,
  });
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
