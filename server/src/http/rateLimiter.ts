import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors.ts';

const RATE_LIMITS = {
  codesPerEmail: { points: 5, duration: secondsInHour },
  codesPerIpAddress: { points: 100, duration: secondsInHour },
  jobs: { points: 50, duration: secondsInDay },
  applications: { points: 200, duration: secondsInDay },
  invitations: { points: 100, duration: secondsInDay },
  reports: { points: 20, duration: secondsInDay },
  messages: { points: 120, duration: secondsInMinute },
};

type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /**
   * Throws a 429 once `key` has exceeded the limit. It takes its own connection from the pool, so
   * calling it inside a transaction can exhaust the pool.
   */
  consumePoints(name: RateLimitName, key: string, pointCount?: number): Promise<void>;
  /** Returns one consumed point, for an action that the server failed to perform. */
  refundPoint(name: RateLimitName, key: string): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  function createCounter(name: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...RATE_LIMITS[name],
      keyPrefix: name,
      storeClient: pool,
      storeType: 'pool',
      // A migration creates the table, and a scheduled task removes its expired rows.
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return {
    async consumePoints(name, key, pointCount = 1) {
      try {
        await createCounter(name).consume(key, pointCount);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const { points, duration } = RATE_LIMITS[name];
        throw new ApiError(
          'rate_limited',
          `${name} is limited to ${points} per ${duration} seconds`,
          { retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) },
        );
      }
    },
    async refundPoint(name, key) {
      await createCounter(name).reward(key);
    },
  };
}
