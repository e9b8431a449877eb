import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopic } from '~/hooks/topics';
import { useLiveTopic } from '~/hooks/topics/live';
import type { SceneProps } from '~/lib/nav/routes';
import { FullRowsSkeleton } from '~/views/components/full-row';
import { LoadState } from '~/views/components/load-state';
import { ScrollScreen } from '~/views/components/screen';
import { TopicUnavailable } from '~/views/components/topic/unavailable';
import { Discussion } from './discussion';

export function CommentsScene({ navigation, route }: SceneProps<'Comments'>): ReactNode {
  const { t } = useTranslation();
  const { topicId } = route.params;
  const query = useTopic(topicId);
  useLiveTopic(topicId);
  const topic = query.data;

  if (!topic || topic.status === 'hidden' || topic.isPulse) {
    const leave = {
      label: t('Browse topics'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
    };
    return (
      <ScrollScreen flush>
        {topic ? (
          <TopicUnavailable action={leave} />
        ) : (
          <LoadState query={query} skeleton={<FullRowsSkeleton />} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Discussion
      // A notification can turn the open screen to another topic.
      key={topicId}
      topic={topic}
      link={route.params}
      onLink={(commentId) => navigation.setParams({ commentId })}
    />
  );
}
