create type chapter_meeting_kind as enum ('regular', 'override', 'emergency', 'cancelled');
create type attendance_mark as enum ('present', 'absent', 'substitute', 'excused');

create table chapter_meetings (
  id uuid primary key default gen_random_uuid(),
  chapter_id uuid not null references chapters,
  -- The date and time are local to the chapter's time zone.
  date date not null,
  time text not null check (time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  original_date date,
  kind chapter_meeting_kind not null default 'regular',
  reason text check (char_length(reason) <= 300),
  created_at timestamptz(3) not null default now(),
  constraint chapter_meetings_emergency_reason check (kind <> 'emergency' or coalesce(reason, '') ~ '\S')
);
create index chapter_meetings_chapter_index on chapter_meetings (chapter_id, date, id);

call enable_row_security('chapter_meetings');
grant select, insert, update (date, time, original_date, kind, reason) on chapter_meetings to mandali_member;
create policy chapter_select on chapter_meetings for select to mandali_member
  using (chapter_id = (select chapter_id from get_current_member()) or (select is_super_admin()));
create policy leader_insert on chapter_meetings for insert to mandali_member with check (can_manage_chapter(chapter_id));
create policy leader_update on chapter_meetings for update to mandali_member using (can_manage_chapter(chapter_id));

create table attendance (
  meeting_id uuid not null references chapter_meetings,
  member_id uuid not null references members,
  mark attendance_mark not null,
  primary key (meeting_id, member_id)
);
call enable_row_security('attendance');
