import type { NewTopic, Topic } from '@live-topic-voting/contract';
import { useEffect, useState } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { itemsOf } from '~/lib/http/paging';
import { i18n } from '~/lib/i18n';
import { showToast } from '~/lib/toast';
import { emptyDraft, type Draft } from '~/store/topic-draft';
import { scheduleList } from './queries';

/**
 * A question still to come, which only the schedule holds. Once found it is kept, so that a form
 * does not vanish with what was typed when the question goes out.
 */
export function useScheduledQuestion(id: string): { query: PagedQuery<Topic>; topic?: Topic } {
  const query = useList(scheduleList.options({}));
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [topic, setTopic] = useState<Topic>();
  const listed = itemsOf(data).find((each) => each.id === id);
  if (listed && !topic) setTopic(listed);
  useEffect(() => {
    if (!topic && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [topic, hasNextPage, isFetching, isError, fetchNextPage]);
  return { query, topic };
}

export function draftOf(topic: Topic): Draft {
  const { title, description, categoryId, type, format, options, maxChoices } = topic;
  return {
    ...emptyDraft,
    title,
    description: description ?? '',
    categoryId,
    type,
    format,
    options: options.map(({ label }, key) => ({ key, label })),
    maxChoices: maxChoices > 1 && maxChoices < options.length ? maxChoices : null,
    durationMinutes: (Date.parse(topic.closesAt) - Date.parse(topic.opensAt)) / 60_000,
  };
}

export function useRewordPulse(
  id: string,
  form: FormOptions<NewTopic, Topic>,
): Write<NewTopic, Topic> {
  return useWrite({
    ...form,
    key: ['reword-pulse', id],
    once: true,
    async send(wording, { events }) {
      const topic = await api('PUT /moderation/pulse/:id/question', { ...wording, id }).finally(
        () => events.emit('pulseChanged'),
      );
      showToast(i18n.t('Question saved'));
      return topic;
    },
  });
}
