import type { Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { serverUrl } from '~/lib/server-url';
import { showToast } from '~/lib/toast';
import { ActionButton } from './action-button';

export function ShareButton({ topic }: { topic: Pick<Topic, 'id' | 'title'> }): ReactNode {
  const { t } = useTranslation();
  const link = `${serverUrl()}/t/${topic.id}`;
  const share = (): void => {
    Share.share({ message: `${topic.title}\n${link}` }).catch(() => showToast(link));
  };
  return <ActionButton icon="share-outline" label={t('Share')} onPress={share} />;
}
