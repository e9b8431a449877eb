import type { Topic } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import type { Viewer } from '../accounts/member';
import { roleOf } from '../accounts/role';

/** The address decides the moderator's badge, and is never sent. */
export interface Author {
  handle: string;
  email: string;
}

/** SQL for the `Author` of a row of `topics`, or null if the topic shows none. */
export const shownAuthor = `(
  select json_build_object('handle', handle, 'email', email) from users
  where topics.shows_author and users.id = topics.author_id and deletion_requested_at is null)`;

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
    authorIsModerator: author !== null && roleOf(context, author.email) === 'moderator',
  };
}
