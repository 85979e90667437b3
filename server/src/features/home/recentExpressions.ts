import { sql, type RawBuilder } from 'kysely';

import { selectMemberSummary } from '../members/expressions.js';
import type { RecentActivity } from './schemas.js';

const RECENT_ACTIVITY_COUNT = 5;

/**
 * A subquery for the newest records of `memberId`. It reads the tables and not `activity_entries`, whose security
 * barrier would keep the limit from reaching the indexes.
 */
export function selectRecentActivity(memberId: string): RawBuilder<RecentActivity[]> {
  const referralColumns = sql`occurred_on as date, jsonb_build_object('contactName', contact_name)`;
  const noteColumns = sql`occurred_on as date, jsonb_build_object('amountInr', amount_inr::text)`;
  const oneToOneColumns = sql`date, jsonb_build_object('mode', mode)`;
  const sources = [
    sql`'referralGiven', receiver_id, ${referralColumns} from referrals where giver_id = ${memberId}`,
    sql`'referralReceived', giver_id, ${referralColumns} from referrals
      where receiver_id = ${memberId} and giver_id <> receiver_id`,
    sql`'thankYouWritten', to_member_id, ${noteColumns} from thank_you_notes where from_member_id = ${memberId}`,
    sql`'thankYouReceived', from_member_id, ${noteColumns} from thank_you_notes
      where to_member_id = ${memberId} and from_member_id <> to_member_id`,
    sql`'oneToOne', with_member_id, ${oneToOneColumns} from one_to_ones where from_member_id = ${memberId}`,
    sql`'oneToOne', from_member_id, ${oneToOneColumns} from one_to_ones where with_member_id = ${memberId}`,
    sql`'induction', new_member_id, date, '{}'::jsonb from inductions where inducted_by_member_id = ${memberId}`,
  ];
  const keepNewest = sql`order by date desc, created_at desc limit ${sql.lit(RECENT_ACTIVITY_COUNT)}`;
  const newestBySource = sources.map(
    (source) => sql`(select id, created_at, ${source} and deleted_at is null ${keepNewest})`,
  );

  return sql<RecentActivity[]>`to_json(array(
    select details || jsonb_build_object(
      'id', id,
      'kind', kind,
      'date', date,
      'counterpart', ${selectMemberSummary('recent.counterpartId')},
      'points', coalesce((select points from score_events where source_id = recent.id and member_id = ${memberId} limit 1), 0))
    from (${sql.join(newestBySource, sql` union all `)} ${keepNewest})
      as recent (id, created_at, kind, counterpart_id, date, details)
    ${keepNewest}))`;
}
