create table inductions (
  id uuid primary key,
  chapter_id uuid not null references chapters,
  inducted_by_member_id uuid not null references members,
  new_member_id uuid not null references members,
  date date not null,
  created_by uuid not null references members,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  -- Set with deleted_at when a leader rejects or revokes the invite. The record stays in its member's list.
  rejected_at timestamptz(3),
  voided_by uuid references members,
  void_reason text,
  constraint inductions_distinct_members check (inducted_by_member_id <> new_member_id),
  constraint inductions_rejected_is_deleted check (rejected_at is null or deleted_at is not null)
);
create index inductions_inducted_by_index on inductions (inducted_by_member_id, date, created_at, id);
create index inductions_new_member_index on inductions (new_member_id);
create unique index inductions_one_per_new_member on inductions (new_member_id) where deleted_at is null;
create index inductions_created_by_index on inductions (created_by);

call enable_row_security('inductions');
grant
  select,
  insert (id, chapter_id, inducted_by_member_id, new_member_id, date, created_by),
  update (date, deleted_at)
  on inductions to mandali_member;
create policy party_or_leader_select on inductions for select to mandali_member
  using (
    (select get_current_member_id()) in (inducted_by_member_id, new_member_id, created_by)
    or chapter_id = (select get_led_chapter_id())
    or (select is_super_admin())
  );
create policy author_insert on inductions for insert to mandali_member
  with check (
    created_by = (select get_active_member_id())
    and (inducted_by_member_id = created_by or can_manage_chapter(chapter_id))
    and date <= (select today from get_current_member())
    and chapter_id = (select chapter_id from members where id = inducted_by_member_id)
    and chapter_id = (select chapter_id from members where id = new_member_id and is_pending_approval)
  );
create policy author_update on inductions for update to mandali_member
  using (created_by = (select get_active_member_id()) and now() <= get_edit_deadline(created_at) and deleted_at is null)
  with check (date <= (select today from get_current_member()));

-- A leader reads an induction's points, although its score event is visible only to the two parties.
create function get_induction_points(induction_id uuid) returns integer
language plpgsql stable security definer set search_path = '' as $$
begin
  return coalesce((select points from public.score_events where source_id = induction_id and kind = 'induction'), 0);
end
$$;
revoke all on function get_induction_points from public;
grant execute on function get_induction_points to mandali_member, mandali_system;
