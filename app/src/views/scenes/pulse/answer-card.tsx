import type { ListedTopic, Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCollapse } from '~/hooks/collapsing';
import { useTopic } from '~/hooks/topics';
import { useLiveCard, useLiveTopic, usePhase } from '~/hooks/topics/live';
import { useClock } from '~/lib/clock';
import { dayLabel } from '~/lib/calendar';
import { space, themedStyles } from '~/lib/theme';
import { leadLabel, resultsOf } from '~/hooks/topics/standing';
import { Card } from '~/views/components/card';
import { CollapsedCard } from '~/views/components/collapsed';
import { Icon } from '~/views/components/icon';
import { ModerateButton } from '~/views/components/moderation/moderate-button';
import { Poll } from '~/views/components/poll';
import { Bar } from '~/views/components/poll/bar';
import { Text } from '~/views/components/text';
import { ReportButton } from '~/views/components/topic/report-button';
import { TimeLeft } from '~/views/components/topic/time-left';

function Summary({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = usePhase(topic);
  useLiveCard(topic);
  const results = resultsOf(topic, phase);
  const standing = leadLabel(t, results, phase);
  const sentences = {
    open: t('So far: {{standing}}', { standing }),
    awaiting: standing,
    final: t('Final: {{standing}}', { standing }),
  };
  return (
    <>
      {results
        .filter(({ mine }) => mine)
        .map(({ id, label, percent }) => (
          <View key={id} style={styles.pick}>
            <View style={styles.line}>
              <Text style={styles.grow}>{t('You picked {{pick}}', { pick: label })}</Text>
              <Text bold tabular style={styles.percent}>{`${percent}%`}</Text>
            </View>
            <View style={styles.track}>
              <Bar percent={percent} color="barMine" />
            </View>
          </View>
        ))}
      <Text size="secondary" color="textMuted" tabular>
        {sentences[phase]}
      </Text>
    </>
  );
}

function LiveResults({ id }: { id: string }): ReactNode {
  const styles = useStyles();
  const { data: topic } = useTopic(id);
  useLiveTopic(id);
  if (!topic || topic.status === 'hidden') return null;
  return (
    <View style={styles.results}>
      <Poll topic={topic} />
      <ReportButton topic={topic} />
      <ModerateButton topic={topic} />
    </View>
  );
}

function AnsweredOn({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = useClock((now) => dayLabel(t, topic.votedAt ?? topic.opensAt, now));
  return (
    <Text size="secondary" color="info" style={styles.grow}>
      {day}
    </Text>
  );
}

interface Props {
  topic: ListedTopic;
  unfolded: boolean;
  onPress: () => void;
}

/** My pick and how it stands. A Pulse question has no page, so its full results unfold in place. */
export function AnswerCard({ topic, unfolded, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const collapse = useCollapse(topic.status === 'hidden' ? undefined : topic);
  if (collapse) return <CollapsedCard {...collapse} />;
  if (topic.status === 'hidden') {
    return (
      <Card style={styles.line}>
        <Icon name="eye-off-outline" color="textMuted" />
        <Text color="textMuted">{t('Topic unavailable')}</Text>
      </Card>
    );
  }
  return (
    <Card flush>
      <Pressable
        role="button"
        aria-expanded={unfolded}
        onPress={onPress}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <View style={styles.line}>
          <AnsweredOn topic={topic} />
          <TimeLeft topic={topic} />
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        </View>
        <Text size="title">{topic.title}</Text>
        {!unfolded && <Summary topic={topic} />}
      </Pressable>
      {unfolded && <LiveResults key={topic.id} id={topic.id} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  body: { padding: space.lg, gap: space.sm },
  pressed: { backgroundColor: colors.sunken },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  percent: { flexShrink: 0 },
  pick: { gap: space.xs },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  results: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
