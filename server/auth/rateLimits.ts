/** Sign-in rate limits, counted in PostgreSQL so that all processes share them. */
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {refuse, type Refusal} from '../../domain/core/result';
import type {ServerContext} from '../context';
import {hashToken} from './tokens';

const QUARTER_HOUR_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

export const RATE_LIMITS = {
  codesPerAddress: {points: 5, duration: QUARTER_HOUR_SECONDS},
  dailyCodesPerAddress: {points: 30, duration: DAY_SECONDS},
  codesPerClient: {points: 50, duration: QUARTER_HOUR_SECONDS},
  guessesPerClient: {points: 50, duration: QUARTER_HOUR_SECONDS},
};

/** A limit, and the e-mail address or client address that it counts. */
export type Counter = [limit: keyof typeof RATE_LIMITS, subject: string];

function createLimiter({pool}: ServerContext, limit: Counter[0]) {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[limit],
    keyPrefix: limit,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** Counts one attempt on each counter in turn, and refuses at the first that is full. */
export async function countAttempt(
  context: ServerContext,
  counters: Counter[],
): Promise<Refusal | undefined> {
  try {
    for (const [limit, subject] of counters) {
      await createLimiter(context, limit).consume(hashToken(subject));
    }
    return undefined;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      return refuse('rate_limited', {params: {retryAfterSeconds}});
    }
    throw rejection;
  }
}

/** Takes one attempt off each counter that has any. */
export async function refundAttempt(
  context: ServerContext,
  counters: Counter[],
): Promise<void> {
  for (const [limit, subject] of counters) {
    const limiter = createLimiter(context, limit);
    const usage = await limiter.get(hashToken(subject));
    if (usage && usage.consumedPoints > 0) {
      await limiter.reward(hashToken(subject));
    }
  }
}

export async function deleteExpiredCounters({pool}: ServerContext) {
  await pool.query('delete from rate_limits where expire < $1', [Date.now()]);
}
