import { topicFormats } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { topicPublisher } from '~/hooks/publishing';
import type { SceneProps } from '~/lib/nav/routes';
import { EmptyState } from '~/views/components/empty-state';
import { ScrollScreen } from '~/views/components/screen';
import { SuspensionNotice } from '~/views/components/suspension-notice';
import { TopicForm } from '~/views/components/topic-form';
import { DailyLimit } from './daily-limit';

export function CreateScene({ navigation }: SceneProps<'Create'>): ReactNode {
  const { t } = useTranslation();
  const [held, setHeld] = useState(false);
  const goHome = (): void => navigation.popTo('Tabs', { screen: 'Home', params: { view: 'new' } });

  if (held) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="hourglass-outline"
          title={t('Sent to the moderators')}
          hint={t(
            'Your topic has a word that they check first. Others will see it once they allow it, and Activity will tell you.',
          )}
          action={{ label: t('Done'), onPress: goHome }}
        />
      </ScrollScreen>
    );
  }
  return (
    <TopicForm
      publisher={topicPublisher}
      formats={topicFormats}
      notices={
        <>
          <SuspensionNotice />
          <DailyLimit />
        </>
      }
      onPublished={({ status }) => (status === 'hidden' ? setHeld(true) : goHome())}
    />
  );
}
