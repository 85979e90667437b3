create type chapter_meeting_kind as enum ('regular', 'override', 'emergency', 'cancelled');
create type attendance_mark as enum ('present', 'absent', 'substitute', 'excused');

-- Weeks start on Sunday, which is weekday 0.
create function get_week_start(date_in_week date) returns date language sql immutable
return date_in_week - extract(dow from date_in_week)::integer;

create table chapter_meetings (
  id uuid primary key default gen_random_uuid(),
  chapter_id uuid not null references chapters,
  -- Local to the chapter's time zone, so that daylight saving never shifts a meeting.
  date date not null,
  time text not null check (time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  -- The date and time before the first move.
  original_date date,
  original_time text,
  -- The start of the week whose regular meeting this is, wherever it has moved. Null for an extra meeting.
  series_week date,
  kind chapter_meeting_kind not null default 'regular',
  reason text check (char_length(reason) <= 300),
  -- The leader who made the last change, and so wrote `reason`.
  changed_by uuid references members,
  created_at timestamptz(3) not null default now(),
  constraint chapter_meetings_one_per_week unique (chapter_id, series_week),
  constraint chapter_meetings_emergency_reason check (kind <> 'emergency' or coalesce(reason, '') ~ '\S')
);
create index chapter_meetings_chapter_index on chapter_meetings (chapter_id, date, time, id);
create index chapter_meetings_changed_by_index on chapter_meetings (changed_by) where changed_by is not null;

call enable_row_security('chapter_meetings');
grant
  select,
  insert (id, chapter_id, date, time, series_week),
  update (date, time, original_date, original_time, kind, reason, changed_by)
  on chapter_meetings to mandali_member;
create policy chapter_select on chapter_meetings for select to mandali_member
  using (chapter_id = (select chapter_id from get_current_member()) or (select is_super_admin()));
create policy leader_insert on chapter_meetings for insert to mandali_member with check (can_manage_chapter(chapter_id));
create policy leader_update on chapter_meetings for update to mandali_member using (can_manage_chapter(chapter_id));

create table attendance (
  meeting_id uuid not null references chapter_meetings,
  member_id uuid not null references members,
  mark attendance_mark not null,
  primary key (meeting_id, member_id) include (mark)
);

call enable_row_security('attendance');
grant select, insert, update (mark), delete on attendance to mandali_member;
create policy own_or_leader_select on attendance for select to mandali_member
  using (
    member_id = (select get_current_member_id())
    or meeting_id in (select id from chapter_meetings where chapter_id = (select get_led_chapter_id()))
    or (select is_super_admin())
  );

-- The meetings whose marks the caller may write. As a view, it checks the caller once a statement, not once a row.
create view markable_meetings with (security_invoker) as
select id, chapter_id from chapter_meetings
where kind <> 'cancelled'
  and date <= (select get_local_date(time_zone) from chapters where chapters.id = chapter_id)
  and (chapter_id = (select chapter_id from get_current_member() where can_manage_chapter(chapter_id)) or (select is_super_admin()));
grant select on markable_meetings to mandali_member;

create policy leader_insert on attendance for insert to mandali_member
  with check (
    (select chapter_id from markable_meetings where id = meeting_id) = (select chapter_id from members where id = member_id)
  );
create policy leader_update on attendance for update to mandali_member
  using (exists (select from markable_meetings where id = meeting_id));
create policy leader_delete on attendance for delete to mandali_member
  using (exists (select from markable_meetings where id = meeting_id));

-- A member may know that attendance was taken, although they cannot read the other members' marks.
create function has_attendance(target_meeting_id uuid) returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return exists (select from public.attendance where meeting_id = target_meeting_id);
end
$$;
revoke all on function has_attendance from public;
grant execute on function has_attendance to mandali_member, mandali_system;

-- The mark changes in a leader's last request for a meeting. A phone that missed the response sends them
-- again, and they must not then replace another leader's correction.
create table attendance_receipts (
  meeting_id uuid not null references chapter_meetings on delete cascade,
  leader_id uuid not null references members,
  change_ids uuid[] not null,
  primary key (meeting_id, leader_id)
);

call enable_row_security('attendance_receipts');
grant select, insert, update (change_ids) on attendance_receipts to mandali_member;
create policy own_access on attendance_receipts to mandali_member
  using (leader_id = (select get_current_member_id()) and exists (select from markable_meetings where id = meeting_id));
