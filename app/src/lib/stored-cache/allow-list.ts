import {
  archiveSegments,
  listedTopicSchema,
  muteSchema,
  routes,
} from '@live-topic-voting/contract';
import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { archiveKeys, wholeSegment } from '~/lib/archive/keys';
import { muteKeys } from '~/lib/mutes/keys';
import { pulseKeys } from '~/lib/pulse/keys';
import { topicKeys } from '~/lib/topics/keys';

interface StoredKind {
  /** What the keys of these queries begin with. */
  prefix: QueryKey;
  /** Checks the data when it is read back. */
  schema: z.ZodType;
  /** For a paged list. Each stored page is a request when the list next reloads. */
  maxPages?: number;
}

function pagesOf(page: z.ZodType): z.ZodType {
  // JSON turns the first page's missing cursor into null.
  const cursor = z.string().nullable();
  return z.object({
    pages: z.array(page).min(1),
    pageParams: z.array(cursor.transform((stored) => stored ?? undefined)),
  });
}

/** All that is written to the device. Searches, comments and moderation never are. */
export const storedKinds: StoredKind[] = [
  { prefix: topicKeys.feeds, schema: pagesOf(routes['GET /topics'].output), maxPages: 2 },
  ...archiveSegments.map((segment) => ({
    prefix: archiveKeys.list(wholeSegment(segment)),
    schema: pagesOf(routes['GET /archive'].output),
    maxPages: 10,
  })),
  { prefix: archiveKeys.summary, schema: routes['GET /archive/summary'].output },
  { prefix: pulseKeys.line, schema: routes['GET /pulse/next'].output },
  {
    prefix: pulseKeys.answered,
    schema: pagesOf(routes['GET /pulse/answered'].output),
    maxPages: 2,
  },
  { prefix: muteKeys.mine, schema: z.array(muteSchema) },
  { prefix: topicKeys.singles, schema: listedTopicSchema },
];

export function storedKindOf(key: QueryKey): StoredKind | undefined {
  return storedKinds.find(({ prefix }) => partialMatchKey(key, prefix));
}
