import { limits } from '@live-topic-voting/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import { SECOND } from '~/lib/clock';
import { perServer, type Context } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import type { Viewer } from '~/services/accounts/member';

/** So that one member's calls cannot fill the queue for the database, where votes wait too. */
const runningAtOnce = 4;

interface MemberCalls {
  inFlight: number;
  inTurn?: LimitFunction;
}

const callsByMember = perServer(() => new Map<string, MemberCalls>());

interface RouteCall {
  name: string;
  input: object;
  caller: Viewer;
}

/** Pages of Home that are read together share their queries, so taking turns would only add more. */
const sharesQueries = ({ name, input }: RouteCall): boolean =>
  name === 'GET /topics' && !('q' in input && input.q);

/** Refuses a call past its member's cap, and runs the rest a few at a time. */
export async function withinMemberCap<Reply>(
  context: Context,
  call: RouteCall,
  run: () => Promise<Reply>,
): Promise<Reply> {
  const { caller } = call;
  if (!caller) return run();

  const all = callsByMember(context);
  const calls = all.get(caller.id) ?? { inFlight: 0 };
  if (calls.inFlight >= limits.callsInFlight.member)
    throw new Refusal('too_many_calls', { retryAfterMs: SECOND });
  all.set(caller.id, calls);
  calls.inFlight += 1;
  try {
    return await (sharesQueries(call) ? run() : (calls.inTurn ??= pLimit(runningAtOnce))(run));
  } finally {
    calls.inFlight -= 1;
    if (calls.inFlight === 0) all.delete(caller.id);
  }
}
