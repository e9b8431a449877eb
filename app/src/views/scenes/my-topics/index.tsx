import type { ListedTopic } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyTopics } from '~/hooks/my-topics';
import { TopicListContext } from '~/hooks/next-question';
import type { SceneProps } from '~/lib/nav/routes';
import { useUser } from '~/store/credentials';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { ListRow } from '~/views/components/list-row';
import { PagedList } from '~/views/components/paged-list';
import { Screen } from '~/views/components/screen';
import { SignInInvitation } from '~/views/components/sign-in-invitation';
import { TopicCard, TopicCardsSkeleton } from '~/views/components/topic/card';
import { TopicMenu } from '~/views/components/topic/menu';

function HiddenTopic(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        icon="eye-off-outline"
        label={t('Topic unavailable')}
        detail={t('It is hidden from everyone. You can still read or delete it.')}
        onPress={() => navigation.navigate('HiddenPosts')}
      />
    </Card>
  );
}

function Row({ topic }: { topic: ListedTopic }): ReactNode {
  if (topic.status === 'hidden') return <HiddenTopic />;
  return <TopicCard topic={topic} corner={<TopicMenu topic={topic} />} />;
}

function MyTopics({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation();
  const { list, query } = useMyTopics();
  return (
    <TopicListContext value={list}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderRow={(topic) => <Row topic={topic} />}
        skeleton={<TopicCardsSkeleton />}
        empty={
          <EmptyState
            icon="create-outline"
            title={t('You have not asked anything yet')}
            hint={t('The topics you publish show here.')}
            action={{ label: t('Create topic'), onPress: onCreate }}
          />
        }
      />
    </TopicListContext>
  );
}

export function MyTopicsScene({ navigation }: SceneProps<'MyTopics'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      {useUser() ? (
        <MyTopics onCreate={() => navigation.navigate('Create')} />
      ) : (
        <SignInInvitation icon="create-outline" title={t('Sign in to continue')} />
      )}
    </Screen>
  );
}
