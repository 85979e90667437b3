create type notification_kind as enum (
  'referralReceived', 'referralStatusChanged', 'referralReminder', 'thankYouReceived', 'oneToOneLogged',
  'recordVoided', 'inductionPending', 'inductionApproved', 'inductionRejected',
  'testimonialRequested', 'testimonialRequestWithdrawn', 'testimonialDeclined', 'testimonialWritten',
  'testimonialApproved', 'testimonialHidden', 'chapterMeetingChanged',
  'membershipExpiring', 'membershipExpired', 'membershipRenewed', 'roleChanged', 'deletionRequested'
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  kind notification_kind not null,
  -- `{actor}` in the title stands for this member's name, so that no row holds a copy of a name.
  actor_id uuid references members,
  -- The record that the notification opens.
  target_id uuid,
  title text not null,
  body text not null default '',
  deduplication_key text,
  read_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index notifications_member_index on notifications (member_id, created_at, id);
create index notifications_unread_index on notifications (member_id) where read_at is null;
create index notifications_target_index on notifications (target_id);
create unique index notifications_deduplication_index on notifications (member_id, deduplication_key)
  where deduplication_key is not null;

call enable_row_security('notifications');
grant select, update (read_at) on notifications to mandali_member;
create policy own_access on notifications to mandali_member using (member_id = (select get_current_member_id()));

create type push_platform as enum ('ios', 'android');

create table push_tokens (
  token text primary key,
  member_id uuid not null references members,
  platform push_platform not null,
  -- APNs addresses an app by its bundle id.
  bundle_id text,
  created_at timestamptz(3) not null default now()
);
create index push_tokens_member_index on push_tokens (member_id);
call enable_row_security('push_tokens');

-- For the job that reminds receivers.
create index referrals_uncontacted_age_index on referrals (created_at) where status = 'given' and deleted_at is null;
