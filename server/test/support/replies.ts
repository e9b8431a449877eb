/** A reply in a few words, such as `204` or `409 already_voted`. */
export async function outcome(pending) {
  const { status, body } = await pending;
  return body?.error ? `${status} ${body.error.code}` : String(status);
}

/** The outcomes of calls that race, in an order that does not depend on who won. */
export const outcomes = async (pending) => (await Promise.all(pending.map(outcome))).sort();

export const idsOf = (items) => items.map(({ id }) => id);

export const countsOf = ({ options }) => options.map(({ voteCount }) => voteCount);

export const times = (count: number, make) => Array.from({ length: count }, (_, n) => make(n));

export const topicRef = ({ id }) => ({ targetType: 'topic', targetId: id });

export const commentRef = ({ id }) => ({ targetType: 'comment', targetId: id });

export const unknownId = '00000000-0000-4000-8000-000000000000';

/** In the minutes that `advance` and `durationMinutes` take. */
export const hours = (count: number) => count * 60;
export const days = (count: number) => hours(24 * count);
