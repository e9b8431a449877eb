import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCollapse } from '~/hooks/collapsing';
import { useTopic, type TopicOutline } from '~/hooks/topics';
import { useLiveTopic } from '~/hooks/topics/live';
import type { SceneProps } from '~/lib/nav/routes';
import { space, themedStyles } from '~/lib/theme';
import { markOutcomesSeen } from '~/store/seen-outcomes';
import { Byline } from '~/views/components/byline';
import { Card } from '~/views/components/card';
import { CollapsedTopic } from '~/views/components/collapsed';
import { LoadState } from '~/views/components/load-state';
import { Poll } from '~/views/components/poll';
import { CountdownStrip } from '~/views/components/poll/countdown-strip';
import { ScrollScreen } from '~/views/components/screen';
import { Text } from '~/views/components/text';
import { TopicBadges } from '~/views/components/topic/badges';
import { Facts } from '~/views/components/topic/fact';
import { CloseTime, TimeLeft } from '~/views/components/topic/time-left';
import { TopicUnavailable } from '~/views/components/topic/unavailable';
import { Actions } from './actions';
import { CloseEarly } from './close-early';
import { Insights } from './insights';
import { NextQuestion } from './next-question';
import { TopicSkeleton } from './skeleton';
import { TopComments } from './top-comments';
import { useHeaderMenu } from './use-header-menu';

function Loaded({ topic }: { topic: TopicOutline }): ReactNode {
  const styles = useStyles();
  const { id, status, closesAt, myOptionIds } = topic;
  const seesMyOutcome = useIsFocused() && status === 'closed' && myOptionIds !== null;
  useEffect(() => {
    if (seesMyOutcome) markOutcomesSeen([{ id, closesAt }]);
  }, [seesMyOutcome, id, closesAt]);

  return (
    <>
      <Card>
        <View style={styles.question}>
          <TopicBadges topic={topic} />
          <Text heading size="heading">
            {topic.title}
          </Text>
          {!!topic.description && <Text color="textMuted">{topic.description}</Text>}
          <Byline handle={topic.authorHandle} isModerator={topic.authorIsModerator} />
          <Facts>
            <TimeLeft topic={topic} />
            <CloseTime topic={topic} />
          </Facts>
        </View>
        <Poll topic={topic} />
      </Card>
      <NextQuestion topic={topic} />
      <Actions topic={topic} />
      {topic.hasResults && <TopComments topic={topic} />}
      <Insights topic={topic} />
      <CloseEarly topic={topic} />
    </>
  );
}

function Unavailable({ onLeave }: { onLeave: () => void }): ReactNode {
  const { t } = useTranslation();
  return <TopicUnavailable action={{ label: t('Browse topics'), onPress: onLeave }} />;
}

export function TopicScene({ navigation, route }: SceneProps<'Topic'>): ReactNode {
  const { id } = route.params;
  const query = useTopic(id);
  useLiveTopic(id);
  const topic = query.data;
  const available = topic && topic.status !== 'hidden' && !topic.isPulse;
  const collapse = useCollapse(available ? topic : undefined);
  useHeaderMenu(id, available ? topic : undefined);

  return (
    <ScrollScreen top={available && <CountdownStrip topicId={id} />}>
      {collapse && <CollapsedTopic {...collapse} />}
      {available && !collapse && <Loaded key={id} topic={topic} />}
      {topic && !available && (
        <Unavailable onLeave={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      )}
      {!topic && <LoadState query={query} skeleton={<TopicSkeleton />} />}
    </ScrollScreen>
  );
}

const useStyles = themedStyles((colors) => ({
  question: {
    gap: space.sm,
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
