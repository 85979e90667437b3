create type score_kind as enum (
  'meeting', 'referralGiven', 'thankYouReceived', 'induction', 'testimonialWritten', 'attendance'
);

create table scoring_rules (
  kind score_kind primary key,
  points integer not null check (points between 0 and 1000),
  -- A thank-you note earns `points` for each full unit_inr, up to max_points.
  unit_inr numeric(14, 2) check (unit_inr > 0),
  max_points integer check (max_points between 0 and 10000),
  constraint scoring_rules_amount_fields check (
    num_nonnulls(unit_inr, max_points) = case when kind = 'thankYouReceived' then 2 else 0 end
  )
);
insert into scoring_rules (kind, points, unit_inr, max_points) values
  ('meeting', 5, null, null),
  ('referralGiven', 10, null, null),
  ('thankYouReceived', 1, 10000, 50),
  ('induction', 25, null, null),
  ('testimonialWritten', 5, null, null),
  ('attendance', 2, null, null);

call enable_row_security('scoring_rules');
grant select, update (points, unit_inr, max_points) on scoring_rules to mandali_member;
create policy member_select on scoring_rules for select to mandali_member using (true);
create policy super_admin_update on scoring_rules for update to mandali_member using ((select is_super_admin()));

create table tiers (
  name text primary key check (char_length(name) between 1 and 20),
  min_points integer not null unique check (min_points >= 0)
);
create unique index tiers_unique_name on tiers (lower(name));
insert into tiers (name, min_points) values ('Bronze', 0), ('Silver', 200), ('Gold', 500), ('Platinum', 1000);

create function check_lowest_tier() returns trigger language plpgsql as $$
begin
  if not exists (select from public.tiers where min_points = 0) then
    raise check_violation using message = 'tiers must have a row with min_points = 0';
  end if;
  return null;
end
$$;
-- Deferred, so that one transaction can replace every tier.
create constraint trigger check_lowest_tier after update or delete on tiers
  deferrable initially deferred for each row execute function check_lowest_tier();

call enable_row_security('tiers');
grant select, insert, delete on tiers to mandali_member;
create policy member_select on tiers for select to mandali_member using (true);
create policy super_admin_insert on tiers for insert to mandali_member with check ((select is_super_admin()));
create policy super_admin_delete on tiers for delete to mandali_member using ((select is_super_admin()));

create table score_events (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  kind score_kind not null,
  -- The record that earned the points; for attendance, the chapter meeting.
  source_id uuid not null,
  -- The record's other party, if it has one.
  counterpart_id uuid references members,
  points integer not null check (points >= 0),
  -- The rule that the record was first scored under, which an edit applies again.
  rule_points integer not null,
  rule_unit_inr numeric(14, 2),
  rule_max_points integer,
  occurred_on date not null,
  created_at timestamptz(3) not null default now(),
  unique (source_id, kind, member_id)
);
create index score_events_member_index on score_events (member_id, occurred_on, created_at, id)
  include (points, counterpart_id);

call enable_row_security('score_events');
grant select on score_events to mandali_member;
create policy party_select on score_events for select to mandali_member
  using ((select get_current_member_id()) in (member_id, counterpart_id));

-- Keeps members.points equal to the sum of the member's score events.
create function update_member_points() returns trigger language plpgsql as $$
declare
  member_ids uuid[] := array(select distinct member_id from changed_events);
begin
  -- Locking in id order prevents a deadlock between two writes that score the same members.
  perform from members where id = any (member_ids) order by id for no key update;
  update members
  set points = (select coalesce(sum(points), 0) from score_events where member_id = members.id)
  where id = any (member_ids);
  return null;
end
$$;
create trigger update_points_on_insert after insert on score_events
  referencing new table as changed_events execute function update_member_points();
create trigger update_points_on_update after update on score_events
  referencing new table as changed_events execute function update_member_points();
create trigger update_points_on_delete after delete on score_events
  referencing old table as changed_events execute function update_member_points();

-- A member's total for one calendar month is public, although the events behind it are not.
create function get_month_points(target_member_id uuid, date_in_month date) returns integer
language plpgsql stable security definer set search_path = '' as $$
declare
  month_start date := date_trunc('month', date_in_month::timestamp);
  next_month_start date := month_start + interval '1 month';
begin
  return (
    select coalesce(sum(points), 0) from public.score_events
    where member_id = target_member_id and occurred_on >= month_start and occurred_on < next_month_start
  );
end
$$;
revoke all on function get_month_points from public;
grant execute on function get_month_points to mandali_member, mandali_system;
