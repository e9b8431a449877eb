import type { Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetSaved } from '~/hooks/saves';
import { useOnline } from '~/lib/connectivity';
import { asMember } from '~/lib/nav/sign-in-gate';
import { showToast } from '~/lib/toast';
import { ActionButton } from './action-button';

export function SaveButton({
  topic,
}: {
  topic: Pick<Topic, 'id' | 'saved' | 'savedAt'>;
}): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { mutate } = useSetSaved(topic.id);
  const label = topic.saved ? t('Saved') : t('Save');
  return (
    <ActionButton
      icon={topic.saved ? 'bookmark' : 'bookmark-outline'}
      label={online ? label : t('Connect to vote')}
      muted={!online}
      onPress={() =>
        online ? asMember(() => mutate(!topic.saved)) : showToast(t('Connect to vote'))
      }
    />
  );
}
