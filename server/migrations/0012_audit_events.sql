create type audit_action as enum (
  'created', 'createdByImport', 'createdByInduction', 'updated', 'updatedByImport', 'invitationSent',
  'reminderSent', 'inductionApproved', 'inductionRejected', 'accessRevoked', 'accessRestored'
);

create table audit_events (
  id bigint generated always as identity primary key,
  -- The member whose record changed.
  member_id uuid not null references members,
  actor_id uuid not null references members,
  action audit_action not null,
  -- [{ field, from, to }]
  changes jsonb not null default '[]',
  -- The client-generated id of a 'created' event. It differs from member_id when a revoked invite was reopened.
  request_id uuid,
  created_at timestamptz(3) not null default now()
);
create index audit_events_member_index on audit_events (member_id, id);
create index audit_events_request_index on audit_events (request_id) where request_id is not null;

call enable_row_security('audit_events');
grant select on audit_events to mandali_member;
create policy leader_select on audit_events for select to mandali_member
  using (
    (select is_super_admin())
    or (select chapter_id from members where members.id = member_id) = (select get_led_chapter_id())
  );
