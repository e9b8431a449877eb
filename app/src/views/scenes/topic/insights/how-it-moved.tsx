import { leadingPositions, type Insights } from '@live-topic-voting/contract';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TopicOutline } from '~/hooks/topics';
import { space } from '~/lib/theme';
import { sharesOver } from '~/hooks/insights/figures';
import { Card } from '~/views/components/card';
import { barColor } from '~/views/components/poll/bar';
import { sideColor } from '~/views/components/poll/battle-sides';
import { OptionDisc } from '~/views/components/poll/option-disc';
import { Text } from '~/views/components/text';
import { ShareChart } from './share-chart';

interface Props {
  topic: TopicOutline;
  history: Insights['history'];
}

/** The chart of each option's share, and the same in words. */
export function HowItMoved({ topic, history }: Props): ReactNode {
  const { t } = useTranslation();
  const [first] = history;
  const last = history.at(-1);
  if (!first || !last || first === last) return null;

  const leaders = leadingPositions(last.counts);
  const lines = topic.options.map(({ id, label, position }) => ({
    label,
    shares: sharesOver(history, position),
    color:
      topic.format === 'battle'
        ? sideColor(position)
        : barColor({
            mine: topic.myOptionIds?.includes(id) ?? false,
            leading: leaders.includes(position),
          }),
  }));
  const timeFormat = moment(first.at).isSame(last.at, 'day') ? 'LT' : 'll';

  return (
    <Card>
      <View>
        <Text heading bold>
          {t('How it moved')}
        </Text>
        <Text size="secondary" color="textMuted">
          {t(
            'Each option’s share, from the first {{first, number}} participants to {{last, number}}',
            {
              first: first.participantCount,
              last: last.participantCount,
            },
          )}
        </Text>
      </View>
      <ShareChart
        lines={lines}
        steps={history.map(({ participantCount }) => participantCount)}
        ends={[first, last].map(({ at }) => moment(at).format(timeFormat))}
      />
      <View style={styles.legend}>
        {lines.map(({ label, shares }, position) => {
          const words = { option: label, from: shares[0], to: shares.at(-1) };
          return (
            <View key={position} style={styles.entry}>
              <OptionDisc position={position} />
              <Text size="secondary" style={styles.sentence}>
                {words.from === words.to
                  ? t('{{option}}: {{to}}%, as at the start', words)
                  : t('{{option}}: from {{from}}% to {{to}}%', words)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  sentence: { writingDirection: 'ltr' },
});
