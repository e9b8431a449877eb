import type { Block } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { namedAuthorOf, useIsBlocked, useSetBlocked, type Authored } from '~/hooks/blocks';
import { requireConnection } from '~/hooks/session/sign-in-gate';
import { useUser } from '~/store/credentials';
import type { SheetAction } from './action-sheet';
import { confirm } from './confirm';

export const whatBlockingDoes = (t: TFunction): string =>
  t(
    'Their topics leave your Home and search, and their comments collapse. Neither of you can reply to or like the other. They are not notified.',
  );

/** Block or Unblock, for a post's sheet. None for a guest, for my own post, or without a handle. */
export function useBlockActions(post: Authored): SheetAction[] {
  const { t } = useTranslation();
  const user = useUser();
  const author = namedAuthorOf(post);
  const isBlocked = useIsBlocked(author);
  const { run } = useSetBlocked(author?.userId);
  if (!user || !author || author.userId === user.id) return [];

  const { handle } = author;
  const askToBlock = async (member: Block): Promise<void> => {
    const title = t('Block {{handle}}?', { handle });
    if (await confirm({ title, message: whatBlockingDoes(t), action: t('Block') }))
      run({ member, blocked: true });
  };
  return [
    isBlocked
      ? {
          label: t('Unblock {{handle}}', { handle }),
          onPress: () => run({ member: author, blocked: false }),
        }
      : {
          label: t('Block {{handle}}', { handle }),
          destructive: true,
          onPress: () => requireConnection(() => void askToBlock(author)),
        },
  ];
}
