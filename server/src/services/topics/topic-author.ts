import type { Topic } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import type { Viewer } from '../accounts/member';
import { roleOf, type RoleHolder } from '../accounts/role';

export interface Author extends RoleHolder {
  handle: string;
}

/** SQL for the `Author` of a row of `topics`, or null if the topic shows none. */
export const shownAuthor = `(
  select json_build_object('handle', handle, 'email', email, 'appointedAt', appointed_at)
  from users where topics.shows_author and users.id = topics.author_id and deletion_requested_at is null)`;

export type Byline = Pick<Topic, 'authorId' | 'authorHandle' | 'authorIsModerator'>;

/** Without a handle the id is withheld too, or the author's other posts would give their name away. */
export function bylineFor(
  context: Context,
  { authorId, author }: { authorId: string | null; author: Author | null },
  viewer: Viewer,
): Byline {
  const mayKnowId = author !== null || viewer?.id === authorId || viewer?.role === 'moderator';
  return {
    authorId: mayKnowId ? authorId : null,
    authorHandle: author?.handle ?? null,
    authorIsModerator: author !== null && roleOf(context, author) === 'moderator',
  };
}
