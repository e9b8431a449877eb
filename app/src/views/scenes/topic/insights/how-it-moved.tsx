import type { Insights } from '@live-topic-voting/contract';
import moment from 'moment';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentHistory } from '~/hooks/insights';
import type { TopicOutline } from '~/hooks/topics';
import { space } from '~/lib/theme';
import { sharesOver } from '~/hooks/insights/figures';
import { Card } from '~/views/components/card';
import { OptionDisc } from '~/views/components/poll/option-disc';
import { Text } from '~/views/components/text';
import { LineSample, lineStyle } from './line-style';
import { ShareChart } from './share-chart';

interface Props {
  topic: TopicOutline;
  history: Insights['history'];
}

const ChartCard = memo(function ChartCard({ topic, history }: Props): ReactNode {
  const { t } = useTranslation();
  const [first] = history;
  const last = history.at(-1);
  if (!first || !last || first === last) return null;

  const isBattle = topic.format === 'battle';
  const lines = topic.options.map(({ label, position }) => ({
    label,
    shares: sharesOver(history, position),
    style: lineStyle(topic.format, position),
  }));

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
        ends={[first, last].map(({ at }) => moment(at).format('ll[\n]LT'))}
        named={isBattle}
      />
      <View style={styles.legend}>
        {lines.map(({ label, shares, style }, position) => {
          const words = { option: label, from: shares[0], to: shares.at(-1) };
          return (
            <View key={position} style={styles.entry}>
              {!isBattle && <OptionDisc position={position} />}
              <LineSample {...style} />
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
});

/** The chart of each option's share, and the same in words. */
export function HowItMoved({ topic, history }: Props): ReactNode {
  return <ChartCard topic={topic} history={useCurrentHistory(topic.id, history)} />;
}

const styles = StyleSheet.create({
  legend: { gap: space.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sentence: { writingDirection: 'ltr' },
});
