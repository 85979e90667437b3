import type { Dependencies } from '../../dependencies.js';
import { consumeRateLimit } from '../../http/rateLimit.js';

/** Sized so that 100 members behind one hotel router can each make several attempts. */
export function limitByIpAddress(dependencies: Dependencies, ipAddress: string): Promise<void> {
  return consumeRateLimit(dependencies, ipAddress, {
    name: 'signInRequests',
    maxCount: 1000,
    windowSeconds: 10 * 60,
    message: 'Too many sign-in attempts from this network. Try again in a few minutes.',
  });
}

export function limitCodeRequests(dependencies: Dependencies, email: string): Promise<void> {
  return consumeRateLimit(dependencies, email, {
    name: 'signInCodes',
    maxCount: 10,
    windowSeconds: 60 * 60,
    message: 'You’ve asked for too many codes. Use the latest one, or try again in an hour.',
  });
}
