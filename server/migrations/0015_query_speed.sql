-- Keeps members.points equal to the sum of the member's score events, without reading their whole history.
-- The trigger's argument is 1 for events that are added and -1 for events that are removed.
drop function update_member_points cascade;
create function update_member_points() returns trigger language plpgsql as $$
declare
  member_ids uuid[] := array(select member_id from changed_events);
begin
  -- Locking in id order prevents a deadlock between two writes that score the same members.
  perform from members where id = any (member_ids) order by id for no key update;
  update members
  set points = points + tg_argv[0]::integer * (select sum(points) from changed_events where member_id = members.id)
  where id = any (member_ids);
  return null;
end
$$;
create trigger add_points_on_insert after insert on score_events
  referencing new table as changed_events execute function update_member_points('1');
create trigger add_points_on_update after update on score_events
  referencing new table as changed_events execute function update_member_points('1');
create trigger subtract_points_on_update after update on score_events
  referencing old table as changed_events execute function update_member_points('-1');
create trigger subtract_points_on_delete after delete on score_events
  referencing old table as changed_events execute function update_member_points('-1');

-- Members' totals for one calendar month are public, although the events behind them are not.
create function list_month_points(member_ids uuid[], date_in_month date) returns table (member_id uuid, points integer)
language plpgsql stable security definer rows 31 set search_path = '' as $$
#variable_conflict use_column
declare
  month_start date := date_trunc('month', date_in_month::timestamp);
  next_month_start date := month_start + interval '1 month';
begin
  return query
  select member_id, sum(points)::integer from public.score_events
  where member_id = any (member_ids) and occurred_on >= month_start and occurred_on < next_month_start
  group by member_id;
end
$$;
revoke all on function list_month_points from public;
grant execute on function list_month_points to mandali_member, mandali_system;

create or replace function get_month_points(target_member_id uuid, date_in_month date) returns integer
language plpgsql stable as $$
begin
  return coalesce((select points from public.list_month_points(array[target_member_id], date_in_month)), 0);
end
$$;

-- These two need no date, so they skip the join behind get_current_member(). A revoked member's role is 'member'.
create or replace function is_super_admin() returns boolean language plpgsql stable as $$
begin
  return exists (select from public.members where id = public.get_current_member_id() and role = 'superAdmin');
end
$$;

create or replace function get_led_chapter_id() returns uuid language plpgsql stable as $$
begin
  return (select chapter_id from public.members where id = public.get_current_member_id() and role <> 'member');
end
$$;

-- For the member count of each chapter in a list.
create index members_listed_index on members (chapter_id) where access_revoked_at is null and not is_pending_approval;

create extension if not exists pg_trgm with schema public;
create index chapters_search_index on chapters using gin (search_text gin_trgm_ops);

-- It only asks whether any entry still has a word, and a sample of a common word's entries answers that.
alter function refresh_search_entry set gin_fuzzy_search_limit = 500;

-- Finds the highlights that a member's deletion erases.
create index highlights_created_by_index on highlights (created_by);
