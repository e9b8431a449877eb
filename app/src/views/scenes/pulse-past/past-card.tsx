import type { Topic } from '@live-topic-voting/contract';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveCard, usePhase } from '~/hooks/topics/live';
import { hasResults } from '~/hooks/topics/merge';
import { leadLabel, resultsOf } from '~/hooks/topics/standing';
import { space, themedStyles } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { ResultRow } from '~/views/components/poll/result-row';
import { Text } from '~/views/components/text';
import { TimeLeft } from '~/views/components/topic/time-left';

export function PastCard({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = usePhase(topic);
  useLiveCard(topic);
  const results = hasResults(topic) ? resultsOf(topic, phase) : [];
  const isHidden = results.length === 0 && phase === 'open';
  return (
    <Card flush role="group" aria-label={topic.title}>
      <View style={styles.text}>
        <View style={styles.line}>
          <Text bold color="primaryText">
            {moment(topic.opensAt).format('ll')}
          </Text>
          <TimeLeft topic={topic} />
        </View>
        <Text heading size="title">
          {topic.title}
        </Text>
        <Text bold tabular size="secondary">
          {t('{{count, number}} participants', { count: topic.participantCount })}
        </Text>
        <Text size="secondary" color="textMuted" tabular>
          {isHidden
            ? t('Results show when it closes, or once you answer.')
            : leadLabel(t, results, phase)}
        </Text>
      </View>
      {topic.participantCount > 0 && results.length > 0 && (
        <View style={styles.rows}>
          {results.map((result) => (
            <ResultRow key={result.id} {...result} />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  text: { padding: space.lg, gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  // The card's own edge closes the last row.
  rows: { borderTopWidth: 1, borderTopColor: colors.divider, marginBottom: -1 },
}));
