import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToggleSaved, type Savable } from '~/hooks/archive/saving';
import { useOnline } from '~/lib/connectivity';
import { IconButton } from '../icon-button';
import { ActionButton } from './action-button';

/** In the row under a topic. */
export function SaveButton({ topic }: { topic: Savable }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const toggleSaved = useToggleSaved();
  const label = topic.saved ? t('Saved') : t('Save');
  return (
    <ActionButton
      icon={topic.saved ? 'bookmark' : 'bookmark-outline'}
      label={online ? label : t('Connect to vote')}
      muted={!online}
      onPress={() => toggleSaved(topic)}
    />
  );
}

/** In the corner of a card. */
export function Bookmark({ saved, onPress }: { saved: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const label = saved ? t('Unsave') : t('Save');
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={online ? label : t('Connect to vote')}
      color={online ? 'primaryText' : 'outline'}
      onPress={onPress}
    />
  );
}
