import type { ListedTopic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMyTopics } from '~/hooks/my-topics';
import type { SceneProps } from '~/lib/nav/routes';
import { useUser } from '~/store/credentials';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { PagedList } from '~/views/components/paged-list';
import { Screen } from '~/views/components/screen';
import { SignInInvitation } from '~/views/components/sign-in-invitation';
import { Text } from '~/views/components/text';
import { TopicCard, TopicCardsSkeleton } from '~/views/components/topic/card';
import { TopicMenu } from '~/views/components/topic/menu';
import { useAskToDeleteTopic } from '~/views/components/topic/use-ask-to-delete';

function HiddenTopic({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const askToDelete = useAskToDeleteTopic({ id });
  return (
    <Card>
      <Text size="title" color="textMuted">
        {t('Topic unavailable')}
      </Text>
      <Text size="secondary" color="textMuted">
        {t('It is hidden from everyone. You can still read it in Activity.')}
      </Text>
      <Button
        small
        writes
        kind="destructive"
        label={t('Delete topic')}
        onPress={askToDelete}
        style={styles.delete}
      />
    </Card>
  );
}

function Row({ topic }: { topic: ListedTopic }): ReactNode {
  if (topic.status === 'hidden') return <HiddenTopic id={topic.id} />;
  return <TopicCard topic={topic} corner={<TopicMenu topic={topic} />} />;
}

function MyTopics({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useMyTopics()}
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

const styles = StyleSheet.create({ delete: { alignSelf: 'flex-start' } });
