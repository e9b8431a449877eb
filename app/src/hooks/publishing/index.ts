import type { NewTopic, PublishedTopic } from '@live-topic-voting/contract';
import { randomUUID } from 'expo-crypto';
import type { Session } from '~/hooks/session';
import { setTopic } from '~/hooks/topics/queries';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { emptyDraft, type DraftStore } from '~/store/topic-draft';

export type Publish = (
  topic: NewTopic,
  idempotencyKey: string,
  session: Session,
) => Promise<PublishedTopic>;

export const publishTopic: Publish = async (input, idempotencyKey, session) => {
  const topic = await api('POST /topics', input, { idempotencyKey });
  if (topic.status === 'hidden') return topic;
  setTopic(session, topic);
  session.events.emit('topicPublished', topic);
  return topic;
};

/** Publishes a form's draft, and then empties it. */
export function usePublishDraft(
  draft: DraftStore,
  publish: Publish,
  form: FormOptions<NewTopic, PublishedTopic>,
): Write<NewTopic, PublishedTopic> {
  return useWrite({
    ...form,
    async send(valid, session) {
      const idempotencyKey = draft.getState().idempotencyKey ?? randomUUID();
      draft.setState({ idempotencyKey });
      const topic = await publish(valid, idempotencyKey, session);
      draft.setState(emptyDraft);
      return topic;
    },
  });
}
