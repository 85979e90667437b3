-- A cancelled request keeps its row, so that a replayed id cannot reopen it.
create type deletion_state as enum ('open', 'done', 'cancelled');

create table deletion_requests (
  id uuid primary key,
  member_id uuid not null references members,
  state deletion_state not null default 'open',
  requested_at timestamptz(3) not null default now()
);
create unique index deletion_requests_one_open_per_member on deletion_requests (member_id) where state = 'open';

call enable_row_security('deletion_requests');
grant select, insert (id, member_id), update (state) on deletion_requests to mandali_member;
create policy own_or_leader_select on deletion_requests for select to mandali_member
  using (
    member_id = (select get_current_member_id())
    or (select chapter_id from members where members.id = member_id) = (select get_led_chapter_id())
    or (select is_super_admin())
  );
create policy own_insert on deletion_requests for insert to mandali_member
  with check (member_id = (select get_current_member_id()));
create policy own_cancel on deletion_requests for update to mandali_member
  using (member_id = (select get_current_member_id()) and state = 'open')
  with check (state = 'cancelled');

-- These find what a deletion erases.
create index referrals_contact_index on referrals (contact_info);
create index referrals_voided_by_index on referrals (voided_by) where voided_by is not null;
create index thank_you_notes_voided_by_index on thank_you_notes (voided_by) where voided_by is not null;
create index one_to_ones_voided_by_index on one_to_ones (voided_by) where voided_by is not null;
create index inductions_voided_by_index on inductions (voided_by) where voided_by is not null;
create index notifications_actor_index on notifications (actor_id) where body <> '';
