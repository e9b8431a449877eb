import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DAY, MINUTE, SECOND } from '~/lib/clock';
import { perServer, type Context } from '~/lib/context';
import { asQueryError } from '~/lib/db/database';
import { Refusal } from '~/lib/refusal';
import { digest } from '~/lib/secrets';

type Throttle = (context: Context, subject: string) => Promise<void>;

function throttle(name: string, points: number, windowMs: number): Throttle {
  const limiterOf = perServer(
    ({ db }) =>
      new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'pool',
        tableName: 'throttles',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration: windowMs / SECOND,
        // Once over the limit, a caller is refused from memory and costs the database nothing.
        inMemoryBlockOnConsumed: points + 1,
      }),
  );
  return async (context, subject) => {
    if (!context.signInPolicy.throttled) return;
    await limiterOf(context)
      .consume(digest(subject))
      .catch((outcome: RateLimiterRes | Error) => {
        if (!(outcome instanceof RateLimiterRes)) asQueryError(outcome);
        throw new Refusal('too_many_attempts', { retryAfterMs: outcome.msBeforeNext });
      });
  };
}

/** Generous, because a school or a train shares one address. */
export const throttleClient = throttle('client', 300, MINUTE);

const throttleCodeBurst = throttle('code', 5, 10 * MINUTE);
/** With five tries a code, this allows a hundred guesses a day at one in a million. */
const throttleCodesDaily = throttle('code-day', 20, DAY);

export const throttleCodes: Throttle = async (context, email) => {
  await throttleCodeBurst(context, email);
  await throttleCodesDaily(context, email);
};
