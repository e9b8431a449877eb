import type { ListedTopic } from '@live-topic-voting/contract';
import { useState } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import type { TopicList } from '~/hooks/next-question';
import { useWrite, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { i18n } from '~/lib/i18n';
import { mapPages } from '~/lib/http/paging';
import { showToast } from '~/lib/toast';
import { myTopicsList } from './queries';

export function useMyTopics(): { list: TopicList; query: PagedQuery<ListedTopic> } {
  const [list] = useState(() => myTopicsList.options({}));
  return { list, query: useList(list) };
}

export function useDeleteTopic(id: string): Write {
  return useWrite({
    key: ['delete-topic', id],
    async send(_, session) {
      await api('DELETE /topics/:id', { id });
      session.queryClient.setQueryData(
        myTopicsList.key({}),
        (list) => list && mapPages(list, (all) => all.filter((topic) => topic.id !== id)),
      );
      session.events.emit('topicDeleted', id);
      // Not in `onDone`: the control that asked has gone with its topic.
      if (!session.ended) showToast(i18n.t('Topic deleted'));
    },
  });
}
