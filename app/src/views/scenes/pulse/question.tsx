import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useSession } from '~/hooks/session';
import { useTopic } from '~/hooks/topics';
import { useLiveTopic } from '~/hooks/topics/live';
import { useClock } from '~/lib/clock';
import type { QueuedQuestion } from '~/hooks/pulse/queue';
import { radius, space, themedStyles, useTheme } from '~/lib/theme';
import { isClosed } from '~/hooks/topics/deadline';
import { holdQuestion, skipQuestion } from '~/store/pulse-position';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { LoadState } from '~/views/components/load-state';
import { ModerateButton } from '~/views/components/moderation/moderate-button';
import { Poll } from '~/views/components/poll';
import { CountdownStrip } from '~/views/components/poll/countdown-strip';
import { QuestionHeading } from '~/views/components/pulse/question-heading';
import { Skeleton } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';
import { ActionButton } from '~/views/components/topic/action-button';
import { ReportButton } from '~/views/components/topic/report-button';
import { TimeLeft } from '~/views/components/topic/time-left';
import { TopicUnavailable } from '~/views/components/topic/unavailable';
import { CaughtUp } from './caught-up';
import { Panel } from './panel';
import { QuestionNote } from './question-note';

const slideIn = {
  animationName: css.keyframes({ from: { transform: [{ translateX: 48 }] } }),
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} as const;

function UpNext({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.upNext}>
      <Text size="meta" bold color="info">
        {t('Up next')}
      </Text>
      <Text bold>{title}</Text>
    </View>
  );
}

interface Props {
  id: string;
  upNext: QueuedQuestion | undefined;
  /** How many are waiting besides this one. */
  others: number;
  nextAt: string | null;
  takesFocus: boolean;
  /** The member has pressed Next or Skip. */
  onMove: () => void;
}

/** One question from ballot to results, and the way on from it. Key it by `id`. */
export function Question({ id, upNext, others, nextAt, takesFocus, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const { reduceMotion } = useTheme();
  const styles = useStyles();
  const { topics } = useSession();
  const query = useTopic(id);
  useLiveTopic(id);
  const hidden = query.data?.status === 'hidden';
  const topic = query.data?.status === 'hidden' ? undefined : query.data;
  const closed = useClock((now) => !!topic && isClosed(topic, now));
  const finished = hidden || closed || !!topic?.myOptionIds;

  // The queue may have been loaded before the question was hidden, and would offer it again.
  useEffect(() => {
    if (hidden) topics.withdraw(id);
  }, [topics, hidden, id]);

  const next = (): void => {
    onMove();
    holdQuestion(upNext?.id ?? null);
  };
  const skipTo = (nextId: string): void => {
    onMove();
    skipQuestion(id, nextId);
  };
  const whatFollows =
    others === 0 ? <CaughtUp inline nextAt={nextAt} /> : upNext && <UpNext title={upNext.title} />;

  return (
    <>
      {topic && <CountdownStrip topicId={id} />}
      <Panel
        left={others + (finished ? 0 : 1)}
        footer={
          finished && others > 0 && <Button icon="arrow-forward" label={t('Next')} onPress={next} />
        }
      >
        <Animated.View style={takesFocus && !reduceMotion && slideIn}>
          <Card>
            {!query.data && <LoadState query={query} skeleton={<Skeleton height={240} />} />}
            {hidden && <TopicUnavailable />}
            {topic && (
              <>
                <QuestionHeading
                  question={topic}
                  aside={<TimeLeft topic={topic} />}
                  takesFocus={takesFocus}
                />
                <QuestionNote topic={topic} />
                <Poll large topic={topic} afterResults={whatFollows} />
              </>
            )}
            {finished && !topic?.hasResults && whatFollows}
          </Card>
        </Animated.View>
        {topic && (
          <View style={styles.actions}>
            <ReportButton topic={topic} />
            <ModerateButton topic={topic} />
            {!finished && upNext && (
              <ActionButton
                icon="play-skip-forward-outline"
                label={t('Skip')}
                onPress={() => skipTo(upNext.id)}
              />
            )}
          </View>
        )}
      </Panel>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  upNext: { gap: 2, padding: space.md, borderRadius: radius.card, backgroundColor: colors.page },
  actions: { flexDirection: 'row' },
}));
