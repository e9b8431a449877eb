import { batched } from '~/lib/batched';
import type { Context } from '~/lib/context';
import { asQueryError } from '~/lib/db/database';
import type { Viewer } from '../accounts/member';

/** What one member has done with one topic. */
export interface Marks {
  ballot: { picks: number[]; ballotsBefore: number; votedAt: Date } | null;
  savedAt: Date | null;
}

export const noMarks: Marks = { ballot: null, savedAt: null };

interface Question {
  userId: string;
  topicIds: string[];
}

type MarkRow = { asker: number; topicId: string; at: Date } & (
  { picks: number[]; ballotsBefore: number } | { picks: null; ballotsBefore: null }
);

// OFFSET 0 keeps each look-up an index probe, whatever the planner last learnt of the table's size.
const marksStatement = `
  select asked.asker, asked."topicId", mark.*
  from json_to_recordset($1) as question(asker int, "userId" uuid, "topicIds" uuid[]),
    lateral (select question.asker, unnest(question."topicIds") as "topicId") as asked,
    lateral (
      select picks, ballots_before as "ballotsBefore", created_at as at from votes
      where topic_id = asked."topicId" and user_id = question."userId"
      union all
      select null, null, created_at from saves
      where user_id = question."userId" and topic_id = asked."topicId"
      offset 0
    ) as mark`;

const loadMarks = batched<Question, Map<string, Marks>>(({ db }) => async (questions) => {
  const values = [JSON.stringify(questions.map((question, asker) => ({ asker, ...question })))];
  const { rows } = await db.$client
    .query<MarkRow>({ name: 'marks', text: marksStatement, values })
    .catch(asQueryError);

  const answers = questions.map((question) => [question, new Map<string, Marks>()] as const);
  for (const { asker, topicId, at, picks, ballotsBefore } of rows) {
    const byTopic = answers[asker]?.[1];
    const mark = picks ? { ballot: { picks, ballotsBefore, votedAt: at } } : { savedAt: at };
    byTopic?.set(topicId, { ...(byTopic.get(topicId) ?? noMarks), ...mark });
  }
  return new Map(answers);
});

/** By topic id. Topics that the viewer has not touched are left out. */
export async function marksOn(
  context: Context,
  topicIds: string[],
  viewer: Viewer,
): Promise<ReadonlyMap<string, Marks>> {
  const marks =
    viewer && topicIds.length > 0
      ? await loadMarks(context, { userId: viewer.id, topicIds })
      : undefined;
  return marks ?? new Map();
}

export async function ballotOn(
  context: Context,
  topicId: string,
  viewer: Viewer,
): Promise<Marks['ballot']> {
  return (await marksOn(context, [topicId], viewer)).get(topicId)?.ballot ?? null;
}
