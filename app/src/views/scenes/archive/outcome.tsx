import type { Topic } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsClosed } from '~/hooks/topic';
import { space, themedStyles, useTheme } from '~/lib/theme';
import { resultsOf, type OptionResult } from '~/lib/topics/standing';
import { barColor } from '~/views/components/poll/bar';
import { Text } from '~/views/components/text';
import { NewOutcomeMark } from './new-outcome-mark';

/** What a line is to me, in words, so that its colour is not the only cue. */
function captionOf(t: TFunction, { mine, leading }: OptionResult, standing: string): string {
  return [mine && t('Your vote'), leading && standing].filter(Boolean).join(' · ');
}

function Line({ result, caption }: { result: OptionResult; caption: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { label, percent, mine, leading } = result;
  return (
    <View style={styles.line}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text size="meta" bold color={mine ? 'primaryText' : 'info'}>
            {caption}
          </Text>
          <Text bold={leading}>{label}</Text>
        </View>
        <Text bold tabular style={styles.percent}>{`${percent}%`}</Text>
      </View>
      <View style={styles.track}>
        {/* Not the results' animated bar, which would slide whenever the list recycles a card. */}
        <View
          style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[barColor(result)] }]}
        />
      </View>
    </View>
  );
}

/** How a topic that I voted on stands, or how it ended: my picks, and whatever leads. */
export function Outcome({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const closed = useIsClosed(topic);
  const results = resultsOf(topic);
  const tied = results.filter(({ leading }) => leading).length > 1;
  // A copy from before the deadline cannot say who came first.
  const isFinal = topic.status === 'closed';
  const standing = tied ? t('Tied') : isFinal ? t('Finished first') : t('Leading');

  return (
    <View style={styles.outcome}>
      {closed && <NewOutcomeMark topic={topic} />}
      {results
        .filter(({ mine, leading }) => mine || leading)
        .map((result, place) => (
          <Line key={place} result={result} caption={captionOf(t, result, standing)} />
        ))}
      {topic.type === 'multi' && (
        <Text size="meta" color="textMuted">
          {t('Percent of participants')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  outcome: {
    gap: space.sm,
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  line: { gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  words: { flex: 1 },
  percent: { flexShrink: 0 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  bar: { height: '100%', borderRadius: 3 },
}));
