import { defineQuery } from '~/hooks/cache/define';
import type { Session } from '~/hooks/session';
import { api } from '~/lib/http/api';
import { knownCommunitySchema } from '~/store/community';

/** Screens read its copy in `useCommunity`. */
export const communityQuery = defineQuery({
  prefix: ['community'],
  source: {
    schema: knownCommunitySchema,
    async load(_: Record<string, never>, { signal }) {
      const [community, { items }] = await Promise.all([
        api('GET /community', {}, { signal }),
        api('GET /categories', { retired: 'true' }, { signal }),
      ]);
      return { ...community, categories: items };
    },
  },
});

/** A first read that is still on its way is dropped too, since it may predate the change. */
export async function reloadCommunity(session: Session): Promise<void> {
  await session.queryClient.cancelQueries({ queryKey: communityQuery.key({}) });
  await communityQuery.reload(session);
}
