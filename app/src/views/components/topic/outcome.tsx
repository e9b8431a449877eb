import type { Topic } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhase } from '~/hooks/topics/live';
import { questionTypes } from '~/hooks/topics/question-types';
import { space, themedStyles, useTheme } from '~/lib/theme';
import { leadLabel, placeLabel, resultsOf, type OptionResult } from '~/hooks/topics/standing';
import { barColor } from '~/views/components/poll/bar';
import { Text } from '~/views/components/text';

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

interface Props {
  /** One that `hasResults`. */
  topic: Topic;
  /** Stands above the outcome once that is final. */
  finalMark?: ReactNode;
}

/** For a card: how a topic stands or how it ended, by my picks and whatever leads. */
export function Outcome({ topic, finalMark }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = usePhase(topic);
  const results = resultsOf(topic, phase);
  const tied = results.filter(({ leading }) => leading).length > 1;
  const standing = tied ? t('Tied') : placeLabel(t, { final: phase === 'final' });
  const shown = results.filter(({ mine, leading }) => mine || leading);

  return (
    <View style={styles.outcome}>
      {phase === 'final' && finalMark}
      {(phase === 'awaiting' || shown.length === 0) && (
        <Text size="secondary" color="textMuted">
          {leadLabel(t, results, phase)}
        </Text>
      )}
      {shown.map((result, place) => (
        <Line key={place} result={result} caption={captionOf(t, result, standing)} />
      ))}
      {questionTypes[topic.type].takesSeveral && (
        <Text size="meta" color="textMuted">
          {t('Percent of participants')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  outcome: { gap: space.sm, marginBottom: space.xs },
  line: { gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  words: { flex: 1 },
  percent: { flexShrink: 0 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  bar: { height: '100%', borderRadius: 3 },
}));
