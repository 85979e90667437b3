import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { DB } from '../../database/schema.generated.js';
import { isListedMember, MEMBER_COLUMNS } from '../members/expressions.js';
import type { AdminMember, MemberFilter } from './schemas.js';

/** A member with all that the permission checks need, so that they make no query of their own. */
export interface ManagedMember extends Omit<AdminMember, 'allowedActions' | 'proposedExpiry'> {
  /** The member has signed in, or is party to a referral, a note or a 1-to-1. */
  isEmailLocked: boolean;
  /** Today's date in the time zone of the member's chapter. */
  today: string;
}

const EXPIRING_DAYS = 30;

export const FILTER_CONDITIONS: Record<MemberFilter, RawBuilder<boolean>> = {
  all: sql`(access_revoked_at is null)`,
  active: sql`(${isListedMember} and status = 'active')`,
  expiring: sql`(${isListedMember} and membership_expiry - today between 0 and ${sql.lit(EXPIRING_DAYS)})`,
  expired: sql`(${isListedMember} and status = 'expired')`,
  invited: sql`(access_revoked_at is null and (status = 'invited' or is_pending_approval))`,
  pendingApproval: sql`(access_revoked_at is null and is_pending_approval)`,
  notEmailed: sql`(${isListedMember} and status = 'invited' and invited_at is null)`,
  revoked: sql`(access_revoked_at is not null)`,
};

/** Selects every member whose data has not been deleted. */
export function selectManagedMembers(transaction: Database): SelectQueryBuilder<DB, 'memberProfiles', ManagedMember> {
  return transaction
    .selectFrom('memberProfiles')
    .select(MEMBER_COLUMNS)
    .select(['hasSignedIn', 'isPendingApproval', 'invitedAt', 'accessRevokedAt', 'today'])
    .select([
      FILTER_CONDITIONS.expiring.as('isExpiring'),
      sql<number>`membership_expiry - today`.as('daysUntilExpiry'),
      sql<boolean>`has_signed_in or has_private_records(id)`.as('isEmailLocked'),
    ])
    .where('anonymisedAt', 'is', null);
}
