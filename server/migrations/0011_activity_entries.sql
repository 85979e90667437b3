-- One row for each party to each record, without the columns that only the parties may read.
-- A member sees their own rows, a leader their chapter's, and a Super Admin all of them.
-- The barrier stops join conditions from reaching the indexes: filter on member_id with a value,
-- an array or a correlated subquery.
create view activity_entries with (security_barrier) as
select
  entries.*,
  -- What the record earned each member who scored by it. It is read only by a query that selects it.
  coalesce((select points from score_events where source_id = record_id limit 1), 0) as points
from (
  select 'referralGiven' as kind, 'referral' as record_kind, true as is_author,
    id as record_id, giver_id as member_id, receiver_id as counterpart_id, occurred_on, created_at,
    null::numeric(14, 2) as amount_inr, status = 'closedWon' as is_won, deleted_at, voided_by, void_reason
  from referrals
  union all
  select 'referralReceived', 'referral', false,
    id, receiver_id, giver_id, occurred_on, created_at,
    null::numeric(14, 2), status = 'closedWon', deleted_at, voided_by, void_reason
  from referrals
  union all
  select 'thankYouWritten', 'thankYouNote', true,
    id, from_member_id, to_member_id, occurred_on, created_at,
    amount_inr, false, deleted_at, voided_by, void_reason
  from thank_you_notes
  union all
  -- A note to oneself counts only as business closed, so its second row has a kind of its own.
  select case when from_member_id = to_member_id then 'thankYouToSelf' else 'thankYouReceived' end, 'thankYouNote', false,
    id, to_member_id, from_member_id, occurred_on, created_at,
    amount_inr, false, deleted_at, voided_by, void_reason
  from thank_you_notes
  union all
  select 'oneToOne', 'oneToOne', true,
    id, from_member_id, with_member_id, date, created_at,
    null::numeric(14, 2), false, deleted_at, voided_by, void_reason
  from one_to_ones
  union all
  select 'oneToOne', 'oneToOne', false,
    id, with_member_id, from_member_id, date, created_at,
    null::numeric(14, 2), false, deleted_at, voided_by, void_reason
  from one_to_ones
  union all
  select 'induction', 'induction', true,
    id, inducted_by_member_id, new_member_id, date, created_at,
    null::numeric(14, 2), false, deleted_at, voided_by, void_reason
  from inductions
) as entries
where member_id = (select get_current_member_id())
  or member_id in (select id from members where chapter_id = (select get_led_chapter_id()))
  or (select is_super_admin());

grant select on activity_entries to mandali_member;
