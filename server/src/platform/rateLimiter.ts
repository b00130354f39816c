import { createHmac } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { EntitySchema, LessThan, type DataSource } from 'typeorm';
import { RequestError } from './errors';

const TABLE_NAME = 'rate_limits';

/** The table layout that rate-limiter-flexible requires. `expire` is in epoch milliseconds. */
export const RateLimitEntity = new EntitySchema<{ key: string; points: number; expire: number }>({
  name: 'RateLimit',
  tableName: TABLE_NAME,
  columns: {
    key: { type: 'varchar', length: 255, primary: true },
    points: { type: 'integer', default: 0 },
    expire: { type: 'bigint', nullable: true },
  },
});

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counters live in PostgreSQL, so they are shared by every instance and survive a restart. */
export interface RateLimiter {
  /** Counts one attempt by `subject`, and throws `rate_limited` past `limit.maxCount`. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  reset(limit: RateLimit, subject: string): Promise<void>;
  deleteExpiredCounters(): Promise<void>;
}

export function createRateLimiter(database: DataSource, secret: string): RateLimiter {
  function createStore(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: database,
      storeType: 'typeorm',
      tableName: TABLE_NAME,
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });
  }

  // Subjects are e-mail and IP addresses, which must not outlive an account in this table.
  function hashSubject(subject: string): string {
    return createHmac('sha256', secret).update(`rate-limit:${subject}`).digest('base64url');
  }

  return {
    async consume(limit, subject) {
      try {
        await createStore(limit).consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RequestError(
          'rate_limited',
          `The limit ${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} s.`,
          { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
        );
      }
    },
    async reset(limit, subject) {
      await createStore(limit).delete(hashSubject(subject));
    },
    async deleteExpiredCounters() {
      // The library stamps counters with the system time, not with the injected clock.
      await database.manager.delete(RateLimitEntity, { expire: LessThan(Date.now()) });
    },
  };
}
