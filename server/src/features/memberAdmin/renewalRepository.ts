import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { isListedMember } from '../members/expressions.js';

/** Days before the expiry date at which a member is notified. -1 is the first day after it. */
const NOTICE_DAYS = [30, 7, 1, -1];
/** Notices go out from this hour of the chapter's day, so that no push arrives at midnight. */
const FIRST_NOTICE_HOUR = 9;
/** Covers the earliest notice in any time zone. A membership that expired longer ago gets no notice. */
const NOTICE_WINDOW_DAYS = 32;

export interface DueExpiryNotice {
  memberId: string;
  membershipExpiry: string;
  daysUntilExpiry: number;
  deduplicationKey: string;
}

/** Skips rows that a request has locked, so the job never deadlocks with one. The next run takes them. */
export async function markExpiredMembers(system: SystemTransaction, now: Date): Promise<void> {
  await sql`
    update members set status = 'expired'
    where id in (
      select members.id from members join chapters on chapters.id = members.chapter_id
      where status <> 'expired'
        and membership_expiry <= timezone('UTC', ${now}::timestamptz)::date
        and membership_expiry < timezone(time_zone, ${now}::timestamptz)::date
      for no key update of members skip locked)`.execute(system);
}

/**
 * Lists, for each member, the latest notice that is due and that they have not had.
 * Its key holds the expiry date, so the notices start again after a renewal.
 */
export async function listDueExpiryNotices(system: SystemTransaction, now: Date): Promise<DueExpiryNotice[]> {
  const utcDate = sql`timezone('UTC', ${now}::timestamptz)::date`;
  const windowDays = sql.lit(NOTICE_WINDOW_DAYS);
  const { rows } = await sql<DueExpiryNotice>`
    with memberships as (
      select members.id as member_id, membership_expiry,
        membership_expiry - timezone(time_zone, ${now}::timestamptz)::date as days_until_expiry
      from members join chapters on chapters.id = members.chapter_id
      where membership_expiry between ${utcDate} - ${windowDays} and ${utcDate} + ${windowDays}
        and extract(hour from timezone(time_zone, ${now}::timestamptz)) >= ${FIRST_NOTICE_HOUR}
        and auth_id is not null and ${isListedMember}
    ), notices as (
      select member_id, membership_expiry, days_until_expiry,
        format('membershipExpiry:%s:%s', membership_expiry, min(notice_days)) as deduplication_key
      from memberships join unnest(${NOTICE_DAYS}::int[]) as notice_days on days_until_expiry <= notice_days
      group by member_id, membership_expiry, days_until_expiry
    )
    select * from notices
    where not exists (
      select from notifications
      where notifications.member_id = notices.member_id and notifications.deduplication_key = notices.deduplication_key)
    order by member_id`.execute(system);
  return rows;
}

export async function listIdsRemindedToday(transaction: Database, memberIds: string[]): Promise<string[]> {
  const events = await transaction
    .selectFrom('auditEvents')
    .innerJoin('memberProfiles', 'memberProfiles.id', 'auditEvents.memberId')
    .select('memberId')
    .where(sql<boolean>`member_id = any(${memberIds})`)
    .where('action', '=', 'reminderSent')
    .where(sql<boolean>`timezone(time_zone, audit_events.created_at)::date = today`)
    .execute();
  return events.map(({ memberId }) => memberId);
}
