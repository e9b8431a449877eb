import { isolated, textLength, type Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../text';

/** About a line on a phone. */
const lineLength = 40;

/** As many whole labels as fit, and at least the first. */
function labelsThatFit(labels: string[]): string[] {
  let length = 0;
  return labels.filter((label, position) => {
    length += textLength(label) + 2;
    return position === 0 || length <= lineLength;
  });
}

/** What there is to choose from, for a card that may show no result yet. */
export function OptionsLine({ topic }: { topic: Pick<Topic, 'format' | 'options'> }): ReactNode {
  const { t } = useTranslation();
  const labels = topic.options.map(({ label }) => label);
  const isBattle = topic.format === 'battle';
  const shown = (isBattle ? labels : labelsThatFit(labels)).map(isolated);
  const count = labels.length - shown.length;
  if (count > 0) shown.push(t('{{count, number}} more options', { count }));
  return <Text color="textMuted">{shown.join(isBattle ? ` ${t('vs')} ` : ' · ')}</Text>;
}
