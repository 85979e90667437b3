import type { Caller } from '../database/transactions.js';
import { createForbiddenError, createMembershipExpiredError } from './errors.js';

/**
 * - `member`: anyone signed in, expired or not.
 * - `activeMember`: a member whose membership has not expired.
 * - `leader`: a President, VP, Treasury or Super Admin, expired or not. For admin reads.
 * - `activeLeader`: a leader whose membership has not expired, or a Super Admin. For admin writes.
 * - `superAdmin`: a Super Admin, whose admin rights do not expire.
 */
export type Access = 'member' | 'activeMember' | 'leader' | 'activeLeader' | 'superAdmin';

export function isLeader({ role }: Pick<Caller, 'role'>): boolean {
  return role !== 'member';
}

export function isSuperAdmin({ role }: Pick<Caller, 'role'>): boolean {
  return role === 'superAdmin';
}

export function assertAccess(caller: Caller, access: Access): void {
  if (access === 'superAdmin' && !isSuperAdmin(caller)) throw createForbiddenError('Only a Super Admin can do this');
  if ((access === 'leader' || access === 'activeLeader') && !isLeader(caller)) {
    throw createForbiddenError('Only chapter leaders can do this');
  }
  const requiresMembership = access === 'activeMember' || (access === 'activeLeader' && !isSuperAdmin(caller));
  if (requiresMembership && caller.status === 'expired') throw createMembershipExpiredError();
}

/** Refuses a caller who is neither in `chapterId` nor a Super Admin. */
export function assertChapterAccess(caller: Caller, chapterId: string): void {
  if (caller.chapterId !== chapterId && !isSuperAdmin(caller)) {
    throw createForbiddenError('This belongs to another chapter');
  }
}
