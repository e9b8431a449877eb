import { countSchema, newTopicSchema } from '@live-topic-voting/contract';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '~/lib/operator-error';

const resultSchema = z.object({
  participantCount: countSchema,
  voteCount: countSchema,
  counts: z.array(countSchema),
  percents: z.array(countSchema),
});
export type SurveyResult = z.infer<typeof resultSchema>;

/** A survey names no category or duration, and neither bears on the count. */
const topicSchema = z
  .looseObject({})
  .transform((question): unknown => ({ categoryId: 'society', durationMinutes: 1440, ...question }))
  .pipe(newTopicSchema);

const answersSchema = z.object({
  /** Each is one respondent's option indexes. */
  ballots: z.array(z.array(countSchema)).min(1),
  expected: resultSchema,
});

const surveySchema = z.object({
  questions: z.array(z.intersection(topicSchema, answersSchema)).min(1),
});
export type Question = z.infer<typeof surveySchema>['questions'][number];

export async function readSurvey(path: string): Promise<Question[]> {
  const json = await readFile(path)
    .then((bytes): unknown => JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)))
    .catch(({ message }: Error) => {
      throw new OperatorError(`Cannot read ${path} as JSON in UTF-8: ${message}`);
    });
  const { data, error } = surveySchema.safeParse(json);
  if (error) throw new OperatorError(`${path} is not a survey file\n${z.prettifyError(error)}`);
  return data.questions;
}
