import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Dependencies } from '../dependencies.js';
import { createRateLimitError } from './errors.js';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  message: string;
}

/**
 * Counts one request against `key`, which is stored hashed, and throws a 429 past the limit.
 * It takes its own pool connection, so call it outside any transaction.
 */
export async function consumeRateLimit(
  { pool, tokenSigner }: Dependencies,
  key: string,
  limit: RateLimit,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(tokenSigner.hashSecret(key));
  } catch (error) {
    throw error instanceof RateLimiterRes ? createRateLimitError('rateLimited', limit.message) : error;
  }
}
