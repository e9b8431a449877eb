import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

const draftsKept = 20;

const draftSchema = z.object({
  body: z.string(),
  replyTo: z.object({ id: z.string(), handle: z.string() }).nullable(),
  /** Set by sending, and kept until that has succeeded or the box is emptied. */
  idempotencyKey: z.string().nullable(),
});
type CommentDraft = z.infer<typeof draftSchema>;

const blank: CommentDraft = { body: '', replyTo: null, idempotencyKey: null };

/** Comments that are not yet sent, by topic id, oldest first. */
export const useCommentDrafts = persistedStore(
  'comment-drafts',
  z.object({ byTopic: z.record(z.string(), draftSchema) }),
  { byTopic: {} },
);

export function useCommentDraft(topicId: string): CommentDraft {
  return useCommentDrafts(({ byTopic }) => byTopic[topicId] ?? blank);
}

export function commentDraft(topicId: string): CommentDraft {
  return useCommentDrafts.getState().byTopic[topicId] ?? blank;
}

export function editCommentDraft(topicId: string, changes: Partial<CommentDraft>): void {
  const draft = { ...commentDraft(topicId), ...changes };
  if (!draft.body) draft.idempotencyKey = null;
  const drafts = Object.entries(useCommentDrafts.getState().byTopic).filter(
    ([id]) => id !== topicId,
  );
  if (draft.body || draft.replyTo) drafts.push([topicId, draft]);
  useCommentDrafts.setState({ byTopic: Object.fromEntries(drafts.slice(-draftsKept)) });
}
