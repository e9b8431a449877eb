import { displayable, type Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '~/lib/server-url';
import { shareLink } from '~/lib/share/link';
import { showToast } from '~/lib/toast';
import { ActionButton } from './action-button';

export function ShareButton({ topic }: { topic: Pick<Topic, 'id' | 'title'> }): ReactNode {
  const { t } = useTranslation();
  const share = (): void => {
    const link = `${serverUrl()}/t/${topic.id}`;
    shareLink(displayable(topic.title), link).catch(() =>
      showToast(t('Could not share. The link is {{link}}', { link })),
    );
  };
  return <ActionButton icon="share-outline" label={t('Share')} onPress={share} />;
}
