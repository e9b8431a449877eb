import { limits } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useMemberRecords } from '~/hooks/moderation';
import type { SceneProps } from '~/lib/nav/routes';
import { LoadState } from '~/views/components/load-state';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { ScrollScreen } from '~/views/components/screen';
import { Skeleton } from '~/views/components/skeleton';
import { SuspendForm } from './form';

/** The members are read from the server, since a link could pair an id with the wrong handle. */
function Members({ userIds }: { userIds: string[] }): ReactNode {
  const queries = useMemberRecords(userIds);
  const missing = queries.filter(({ data }) => !data);
  const unloaded = missing.find(({ error }) => error) ?? missing[0];
  if (!unloaded) return <SuspendForm records={queries.flatMap(({ data }) => data ?? [])} />;
  return (
    <LoadState
      query={{ ...unloaded, refetch: () => missing.map(({ refetch }) => refetch()) }}
      skeleton={[72, 280].map((height) => (
        <Skeleton key={height} height={height} />
      ))}
    />
  );
}

export function SuspendScene({ route: { params } }: SceneProps<'Suspend'>): ReactNode {
  const userIds = [...new Set(params.userIds.split(','))].slice(0, limits.decisionsAtOnce);
  return (
    <ModeratorsOnly>
      <ScrollScreen>
        <Members userIds={userIds} />
      </ScrollScreen>
    </ModeratorsOnly>
  );
}
