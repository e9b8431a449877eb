import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import type { CurrentQuestion } from '~/hooks/pulse';
import { useCollapse } from '~/hooks/collapsing';
import { useSession } from '~/hooks/session';
import { useTopic } from '~/hooks/topics';
import { useLiveTopic } from '~/hooks/topics/live';
import { useClock } from '~/lib/clock';
import { useTheme } from '~/lib/theme';
import { isClosed } from '~/hooks/topics/deadline';
import { holdQuestion, skipQuestion } from '~/store/pulse-position';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { CollapsedTopic } from '~/views/components/collapsed';
import { LoadState } from '~/views/components/load-state';
import { ModerateButton } from '~/views/components/moderation/moderate-button';
import { Poll } from '~/views/components/poll';
import { CountdownStrip } from '~/views/components/poll/countdown-strip';
import { QuestionHeading } from '~/views/components/pulse/question-heading';
import { Skeleton } from '~/views/components/skeleton';
import { ActionButton } from '~/views/components/topic/action-button';
import { ReportButton } from '~/views/components/topic/report-button';
import { TimeLeft } from '~/views/components/topic/time-left';
import { TopicUnavailable } from '~/views/components/topic/unavailable';
import { Panel } from './panel';
import { QuestionNote } from './question-note';
import { WhatFollows } from './what-follows';

const slideIn = {
  animationName: css.keyframes({ from: { transform: [{ translateX: 48 }] } }),
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} as const;

interface Props extends CurrentQuestion {
  id: string;
  takesFocus: boolean;
  /** The member has pressed Next or Skip. */
  onMove: () => void;
}

/** One question from ballot to results, and the way on from it. Key it by `id`. */
export function Question({ id, takesFocus, onMove, ...current }: Props): ReactNode {
  const { upNext, others, isConfirmed } = current;
  const { t } = useTranslation();
  const { reduceMotion } = useTheme();
  const { topics } = useSession();
  const query = useTopic(id);
  useLiveTopic(id);
  const hidden = query.data?.status === 'hidden';
  const topic = query.data?.status === 'hidden' ? undefined : query.data;
  const collapse = useCollapse(topic);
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
  const skip = (): void => {
    onMove();
    skipQuestion(id, upNext?.id ?? null);
  };
  const whatFollows = <WhatFollows {...current} />;

  return (
    <>
      {topic && <CountdownStrip topicId={id} />}
      <Panel
        left={others + (finished ? 0 : 1)}
        isConfirmed={isConfirmed}
        footer={
          finished && others > 0 && <Button icon="arrow-forward" label={t('Next')} onPress={next} />
        }
      >
        <Animated.View style={takesFocus && !reduceMotion && slideIn}>
          <Card>
            {!query.data && <LoadState query={query} skeleton={<Skeleton height={240} />} />}
            {hidden && <TopicUnavailable />}
            {collapse && <CollapsedTopic {...collapse} />}
            {topic && !collapse && (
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
            {finished && (!topic?.hasResults || !!collapse) && whatFollows}
          </Card>
        </Animated.View>
        {topic && (
          <View style={styles.actions}>
            <ReportButton topic={topic} />
            <ModerateButton topic={topic} />
            {!finished && others > 0 && (
              <ActionButton icon="play-skip-forward-outline" label={t('Skip')} onPress={skip} />
            )}
          </View>
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
