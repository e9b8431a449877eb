import { resultsNotice } from '@live-topic-voting/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCountedTopic, type TopicOutline } from '~/hooks/topics';
import type { Phase } from '~/hooks/topics/deadline';
import { questionTypes } from '~/hooks/topics/question-types';
import { moveFocusTo } from '~/lib/accessibility';
import { space, themedStyles } from '~/lib/theme';
import { leadLabel, myShareLabel, resultsOf } from '~/hooks/topics/standing';
import { Text } from '../text';
import { BattleResults } from './battle-results';
import { LiveStatus } from './live-status';
import { ResultRow } from './result-row';
import { Totals } from './totals';

/** All that a tally draws again. */
function Counts({ topicId, closed }: { topicId: string; closed: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const topic = useCountedTopic(topicId);
  if (!topic) return null;

  // From this copy, which a transition can hold a moment behind the outline.
  const phase = topic.status === 'closed' ? 'final' : closed ? 'awaiting' : 'open';
  const results = resultsOf(topic, phase);
  const myShare = phase !== 'awaiting' && myShareLabel(t, results);
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.standing}>
          <Text size="title" tabular style={styles.sentence}>
            {leadLabel(t, results, phase)}
          </Text>
          {!!myShare && (
            <Text bold tabular size="secondary" color="primaryText">
              {myShare}
            </Text>
          )}
        </View>
        <Totals topic={topic} />
      </View>
      {topic.format === 'battle' ? (
        <BattleResults results={results} />
      ) : (
        <View style={styles.rows}>
          {results.map((result) => (
            <ResultRow key={result.id} {...result} />
          ))}
        </View>
      )}
    </>
  );
}

interface Props {
  topic: TopicOutline;
  phase: Phase;
  /** The results have just replaced the Vote button, so a screen reader should move to them. */
  takesFocus: boolean;
  children?: ReactNode;
}

export function Results({ topic, phase, takesFocus, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const heading = useRef<View>(null);
  useEffect(() => {
    if (takesFocus && heading.current) moveFocusTo(heading.current);
  }, [takesFocus]);

  return (
    <View style={styles.results}>
      <View style={styles.top}>
        <View ref={heading} accessible role="heading" {...{ 'aria-level': 2 }}>
          <Text bold size="secondary" color="textMuted">
            {phase === 'final' ? t('Final results') : t('Results')}
          </Text>
        </View>
        {phase === 'open' && <LiveStatus topicId={topic.id} />}
      </View>
      <Counts topicId={topic.id} closed={phase !== 'open'} />
      {questionTypes[topic.type].takesSeveral && (
        <Text size="secondary" color="textMuted">
          {t('Shares are in percent of participants.')}
        </Text>
      )}
      {children}
      <Text size="meta" color="textMuted">
        {t(resultsNotice)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  results: { gap: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: 22,
    marginBottom: -space.sm,
  },
  summary: { gap: 2 },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  sentence: { writingDirection: 'ltr' },
  // Rows run to the edges of the card around them.
  rows: { marginHorizontal: -space.lg, borderTopWidth: 1, borderTopColor: colors.divider },
}));
