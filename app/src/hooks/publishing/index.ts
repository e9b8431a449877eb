import type { NewTopic, PublishedTopic } from '@live-topic-voting/contract';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { Session } from '~/hooks/session';
import { setTopic } from '~/hooks/topics/queries';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { useClock } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { errorMessage, hasCode } from '~/lib/http/api-error';
import { i18n } from '~/lib/i18n';
import { showToast } from '~/lib/toast';
import { useUser } from '~/store/credentials';
import { emptyDraft, useTopicDraft, type DraftStore } from '~/store/topic-draft';
import { isDraftOf } from './draft';
import { topicLimitQuery } from './queries';

/** What differs between writing a topic and writing a Pulse question. */
export interface Publisher {
  draft: DraftStore;
  clearDraft: () => void;
  /** Publishes, and tells the author, who may have left the form by then. */
  send: (topic: NewTopic, idempotencyKey: string, session: Session) => Promise<PublishedTopic>;
}

export const topicPublisher: Publisher = {
  draft: useTopicDraft,
  clearDraft: () => useTopicDraft.setState(emptyDraft),
  async send(input, idempotencyKey, session) {
    const topic = await api('POST /topics', input, { idempotencyKey }).finally(
      () => void topicLimitQuery.reload(session),
    );
    if (session.ended) return topic;
    if (topic.status === 'hidden') {
      showToast(i18n.t('Your topic was held for review'));
      return topic;
    }
    setTopic(session, topic);
    session.events.emit('topicPublished', topic);
    showToast(i18n.t('Your topic is published'));
    return topic;
  },
};

export interface Publication {
  topic: PublishedTopic;
  /** The draft says something else: it was edited during this try, or after one that went through. */
  draftKept: boolean;
}

/** Every try repeats the draft's key until one is answered, so that no edit makes a second topic. */
async function publishDraft(
  { draft, clearDraft, send }: Publisher,
  input: NewTopic,
  session: Session,
): Promise<Publication> {
  const idempotencyKey = draft.getState().idempotencyKey ?? randomUUID();
  draft.setState({ idempotencyKey });
  const topic = await send(input, idempotencyKey, session).catch((error: unknown) => {
    if (hasCode(error, 'topic_hidden')) draft.setState({ idempotencyKey: null });
    throw error;
  });
  // A discarded draft takes its key with it, and what is there now is another draft.
  if (draft.getState().idempotencyKey !== idempotencyKey) return { topic, draftKept: true };
  const draftKept = !isDraftOf(draft.getState(), topic);
  if (draftKept) draft.setState({ idempotencyKey: null });
  else clearDraft();
  return { topic, draftKept };
}

export function usePublishDraft(
  publisher: Publisher,
  form: FormOptions<NewTopic, Publication>,
): Write<NewTopic, Publication> {
  const { t } = useTranslation();
  return useWrite({
    ...form,
    key: ['publish', publisher.draft.onDevice.name],
    send: (input, session) => publishDraft(publisher, input, session),
    describe: (error) =>
      hasCode(error, 'topic_hidden')
        ? t(
            'An earlier try went through, and has since been removed. Publish again to post this anew',
          )
        : errorMessage(error),
  });
}

/** When the daily limit lets me publish again, in epoch ms. Null if it does now, or is not known. */
export function useLimitedUntil(): number | null {
  const { data } = useQuery({
    ...topicLimitQuery.options({}),
    enabled: useUser() !== null,
    refetchOnMount: 'always',
  });
  const until = data?.limitedUntil ? Date.parse(data.limitedUntil) : 0;
  return useClock((now) => (until > now ? until : null));
}
