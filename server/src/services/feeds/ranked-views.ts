import { countSchema, idSchema } from '@live-topic-voting/contract';
import { z } from 'zod';
import { decodeCursor } from '~/lib/paging';
import { loadTopicRow, statusOf } from '../topics/topic-row';
import { narrowedRanking } from './narrowed-ranking';
import type { RankedView } from './rank-topics';
import { deepenRanking, rankingFor } from './rankings';
import type { FeedEntry, FeedSource } from './source';

const rankedCursor = z.tuple([idSchema, countSchema]);

/** Takes the order from a stored ranking and everything else from the topics as they are now. */
export function rankedView(view: RankedView): FeedSource {
  const listed = view === 'live' ? ['open'] : ['open', 'closed'];
  return async (context, request) => {
    const { cursor, limit, narrowing } = request;
    if (narrowing) return narrowedRanking(context, view, request, narrowing);

    const [rankingId, start] = cursor ? decodeCursor(rankedCursor, cursor) : [undefined, 0];
    let ranking = await rankingFor(context, view, rankingId);
    const entries: FeedEntry[] = [];

    for (let place = start; entries.length < limit;) {
      if (place >= ranking.topicIds.length) ranking = await deepenRanking(context, ranking);
      const ids = ranking.topicIds.slice(place, place + limit - entries.length);
      if (ids.length === 0) break;
      const now = context.clock.now();
      for (const topic of await Promise.all(ids.map((id) => loadTopicRow(context, id)))) {
        place += 1;
        if (topic && listed.includes(statusOf(topic, now)))
          entries.push({ topic, key: [ranking.id, place] });
      }
    }
    return entries;
  };
}
