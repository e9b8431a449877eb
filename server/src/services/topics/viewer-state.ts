import { batched } from '~/lib/batched';
import type { Context } from '~/lib/context';
import { asQueryError } from '~/lib/db/database';
import type { Viewer } from '../accounts/member';

/** What one member has done with one topic. */
export interface ViewerState {
  ballot: { picks: number[]; ballotsBefore: number; votedAt: Date } | null;
  savedAt: Date | null;
}

export const emptyViewerState: ViewerState = { ballot: null, savedAt: null };

interface Lookup {
  userId: string;
  topicIds: string[];
}

type StateRow = { place: number; topicId: string; at: Date } & (
  { picks: number[]; ballotsBefore: number } | { picks: null; ballotsBefore: null }
);

// OFFSET 0 keeps each look-up an index probe, whatever the planner last learnt of the table's size.
const statement = `
  select asked.place, asked."topicId", part.*
  from json_to_recordset($1) as lookup(place int, "userId" uuid, "topicIds" uuid[]),
    lateral (select lookup.place, unnest(lookup."topicIds") as "topicId") as asked,
    lateral (
      select picks, ballots_before as "ballotsBefore", created_at as at from votes
      where topic_id = asked."topicId" and user_id = lookup."userId"
      union all
      select null, null, created_at from saves
      where user_id = lookup."userId" and topic_id = asked."topicId"
      offset 0
    ) as part`;

const loadStates = batched<Lookup, Map<string, ViewerState>>(({ db }) => async (lookups) => {
  const values = [JSON.stringify(lookups.map((lookup, place) => ({ place, ...lookup })))];
  const { rows } = await db.$client
    .query<StateRow>({ name: 'viewer_states', text: statement, values })
    .catch(asQueryError);

  const answers = lookups.map((lookup) => [lookup, new Map<string, ViewerState>()] as const);
  for (const { place, topicId, at, picks, ballotsBefore } of rows) {
    const byTopic = answers[place]?.[1];
    const part = picks ? { ballot: { picks, ballotsBefore, votedAt: at } } : { savedAt: at };
    byTopic?.set(topicId, { ...(byTopic.get(topicId) ?? emptyViewerState), ...part });
  }
  return new Map(answers);
});

/** By topic id. Topics that the viewer has not touched are left out. */
export async function viewerStatesOn(
  context: Context,
  topicIds: string[],
  viewer: Viewer,
): Promise<ReadonlyMap<string, ViewerState>> {
  const states =
    viewer && topicIds.length > 0
      ? await loadStates(context, { userId: viewer.id, topicIds })
      : undefined;
  return states ?? new Map();
}

export async function ballotOn(
  context: Context,
  topicId: string,
  viewer: Viewer,
): Promise<ViewerState['ballot']> {
  return (await viewerStatesOn(context, [topicId], viewer)).get(topicId)?.ballot ?? null;
}
