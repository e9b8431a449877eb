import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDeleteTopic } from '~/hooks/my-topics';
import { useSession } from '~/hooks/session';
import { requireConnection } from '~/hooks/session/sign-in-gate';
import { confirm } from '../confirm';

function whatIsLost(t: TFunction, count: number | undefined): string {
  if (count === undefined)
    return t('Its results and comments go with it, for everyone. This cannot be undone.');
  if (count === 0) return t('Nobody has voted on it yet. This cannot be undone.');
  return t(
    '{{count, number}} people have voted on it. Its results and comments go with it, for everyone. This cannot be undone.',
    { count },
  );
}

/** Deletes my topic once I have confirmed it. Give `participantCount` if no query holds the topic. */
export function useAskToDeleteTopic(topic: { id: string; participantCount?: number }): () => void {
  const { t } = useTranslation();
  const { topics } = useSession();
  const deletion = useDeleteTopic(topic.id);
  const ask = async (): Promise<void> => {
    const count = topic.participantCount ?? topics.find(topic.id)?.participantCount;
    const title = t('Delete this topic?');
    if (await confirm({ title, message: whatIsLost(t, count), action: t('Delete') }))
      deletion.run();
  };
  return () => requireConnection(() => void ask());
}
