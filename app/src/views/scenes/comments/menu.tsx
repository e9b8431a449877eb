import type { Comment } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '~/store/credentials';
import { useActionSheet, type SheetAction } from '~/views/components/action-sheet';
import { useAskToDeleteComment } from '~/views/components/comment/use-ask-to-delete';
import { IconButton } from '~/views/components/icon-button';
import { useModeratorActions } from '~/views/components/moderation/use-moderator-actions';
import { useReport } from '~/views/components/report/use-report';
import { useBlockActions } from '~/views/components/use-block-actions';

/** The button that opens a comment's sheet: all that can be done with it but Like and Reply. */
export function CommentMenu({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const showSheet = useActionSheet();
  const isMine = useUser()?.id === comment.authorId;
  const askToDelete = useAskToDeleteComment(comment);
  const report = useReport('comment', comment);
  const blockActions = useBlockActions(comment);
  const moderatorActions = useModeratorActions('comment', comment);

  const actions: SheetAction[] = isMine
    ? [{ label: t('Delete'), destructive: true, onPress: askToDelete }]
    : [{ label: t('Report'), onPress: report }, ...blockActions];

  const title = t('Comment by {{handle}}', { handle: comment.authorHandle ?? '' });
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('More actions')}
      color="textMuted"
      onPress={() => showSheet(title, [...actions, ...moderatorActions])}
    />
  );
}
