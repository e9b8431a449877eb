import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { publishTopic } from '~/hooks/publishing';
import type { SceneProps } from '~/lib/nav/routes';
import { showToast } from '~/lib/toast';
import { useTopicDraft } from '~/store/topic-draft';
import { TopicForm } from '~/views/components/topic-form';

export function CreateScene({ navigation }: SceneProps<'Create'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TopicForm
      useDraft={useTopicDraft}
      publish={publishTopic}
      onPublished={() => {
        showToast(t('Your topic is published'));
        navigation.popTo('Tabs', { screen: 'Home', params: { view: 'new' } });
      }}
    />
  );
}
