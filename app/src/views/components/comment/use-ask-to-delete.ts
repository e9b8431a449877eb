import type { Comment } from '@live-topic-voting/contract';
import { useTranslation } from 'react-i18next';
import { useDeleteComment } from '~/hooks/comments';
import { requireConnection } from '~/hooks/session/sign-in-gate';
import { confirm } from '../confirm';

/** Deletes my comment once I have confirmed it. */
export function useAskToDeleteComment(comment: Pick<Comment, 'id' | 'topicId'>): () => void {
  const { t } = useTranslation();
  const deletion = useDeleteComment(comment);
  const ask = async (): Promise<void> => {
    const question = {
      title: t('Delete this comment?'),
      message: t('Its replies will stay. This cannot be undone.'),
      action: t('Delete'),
    };
    if (await confirm(question)) deletion.run();
  };
  return () => requireConnection(() => void ask());
}
