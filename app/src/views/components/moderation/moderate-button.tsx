import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsModerator } from '~/hooks/moderation';
import { useActionSheet } from '../action-sheet';
import { IconButton } from '../icon-button';
import { ActionButton } from '../topic/action-button';
import { useModeratorActions, type ModeratedPost } from './use-moderator-actions';

interface Props {
  topic: ModeratedPost & { title: string };
  /** For the corner of a card. */
  iconOnly?: boolean;
}

function SheetButton({ topic, iconOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const showSheet = useActionSheet();
  const actions = useModeratorActions('topic', topic);
  const Button = iconOnly ? IconButton : ActionButton;
  return (
    <Button
      icon="shield-outline"
      label={t('Moderate')}
      onPress={() => showSheet(topic.title, actions)}
    />
  );
}

/** For a topic that has no menu of its own. Members' cards mount none of its hooks. */
export function ModerateButton(props: Props): ReactNode {
  return useIsModerator() && <SheetButton {...props} />;
}
