import type { Block, Page } from '@live-topic-voting/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { changeWholeList } from '~/hooks/cache/whole-list';
import type { Session } from '~/hooks/session';
import { useWrite, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { blocksQuery } from './queries';

/** A topic or a comment. */
export interface Authored {
  authorId: string | null;
  authorHandle: string | null;
}

/** Only an author whose handle is shown can be blocked, and a block covers only such posts. */
export function namedAuthorOf({ authorId, authorHandle }: Authored): Block | undefined {
  return authorId && authorHandle ? { userId: authorId, handle: authorHandle } : undefined;
}

function isListed(blocks: Page<Block> | undefined, member: Block | undefined): boolean {
  return !!member && !!blocks?.items.some(({ userId }) => userId === member.userId);
}

export function useBlocks(): UseQueryResult<Page<Block>> {
  return useQuery({ ...blocksQuery.options({}), staleTime: 0 });
}

/** The first of these members whom I have blocked. It loads nothing. */
export function useFirstBlocked(members: (Block | undefined)[]): Block | undefined {
  const { data } = useQuery({ ...blocksQuery.options({}), enabled: false });
  return members.find((member) => isListed(data, member));
}

export function useIsBlocked(member: Block | undefined): boolean {
  return !!useFirstBlocked([member]);
}

/** For code outside a row. */
export function hasBlockedAuthor({ queryClient }: Session, post: Authored): boolean {
  return isListed(queryClient.getQueryData(blocksQuery.key({})), namedAuthorOf(post));
}

interface BlockChange {
  member: Block;
  blocked: boolean;
}

async function setBlocked({ member, blocked }: BlockChange, session: Session): Promise<void> {
  const { userId } = member;
  await api(blocked ? 'POST /blocks' : 'DELETE /blocks/:userId', { userId });
  changeWholeList(session, blocksQuery, (all) => [
    ...(blocked ? [member] : []),
    ...all.filter((block) => block.userId !== userId),
  ]);
  session.events.emit('blocksChanged');
}

export function useSetBlocked(userId: string | undefined): Write<BlockChange, void> {
  return useWrite({ key: ['block', userId], send: setBlocked });
}
