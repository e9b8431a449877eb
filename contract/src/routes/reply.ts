import type { z } from 'zod';

type Path = readonly PropertyKey[];
type Container = Record<PropertyKey, unknown>;

/** Lists whose items stand alone. A topic's options do not: without one, its result would be wrong. */
const lists: Path = ['items', 'following', 'replies', 'interests'];

/** The path of the smallest item that holds a fault and can be left out. */
function itemAround(fault: Path): Path | undefined {
  for (let end = fault.length; end >= 2; end--) {
    if (typeof fault[end - 1] === 'number' && lists.includes(fault[end - 2] ?? ''))
      return fault.slice(0, end);
  }
  return fault[0] === 'topic' ? ['topic'] : undefined;
}

function leaveOut(json: unknown, items: Path[]): void {
  const places = items.map((path) => ({
    parent: path.slice(0, -1).reduce((value, key) => value[key] as Container, json as Container),
    key: path.at(-1) ?? '',
  }));
  // From the end, so that a removal moves no item that is still to go.
  for (const { parent, key } of places.sort((a, b) => Number(b.key) - Number(a.key))) {
    if (Array.isArray(parent)) parent.splice(Number(key), 1);
    else parent[key] = null;
  }
}

/**
 * Reads a reply item by item, so that a kind of topic or notice that is newer than the client costs
 * only that item. It takes those out of `json`. Undefined if the reply as a whole does not fit.
 */
export function readReply<Reply>(schema: z.ZodType<Reply>, json: unknown): Reply | undefined {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;

  const items = new Map<string, Path>();
  for (const issue of error.issues) {
    const item = itemAround(issue.path);
    if (!item) return undefined;
    items.set(item.join('.'), item);
  }
  leaveOut(json, [...items.values()]);
  const rest = schema.safeParse(json).data;
  return rest && { ...rest, unreadable: items.size };
}

/** How many items `readReply` left out. */
export function unreadableIn(reply: object): number {
  return 'unreadable' in reply ? Number(reply.unreadable) : 0;
}
