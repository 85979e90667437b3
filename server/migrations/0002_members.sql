create type member_category as enum ('retail', 'services', 'tech', 'manufacturing', 'other');
create type member_role as enum ('member', 'president', 'vp', 'treasury', 'superAdmin');
create type member_status as enum ('invited', 'active', 'expired');

create table chapters (
  id uuid primary key,
  name text not null check (char_length(name) between 1 and 100),
  city text not null check (char_length(city) between 1 and 100),
  -- Stored, because lower-casing every row is most of the cost of a search.
  search_text text generated always as (lower(name || ' ' || city)) stored,
  default_weekday smallint not null check (default_weekday between 0 and 6),
  default_time text not null check (default_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  time_zone text not null default 'Asia/Kolkata' check (timezone(time_zone, timestamptz 'epoch') is not null),
  venue text not null default '' check (char_length(venue) <= 200),
  created_at timestamptz(3) not null default now()
);
create index chapters_name_index on chapters (lower(name), id);

create table members (
  id uuid primary key,
  -- Set by the first sign-in.
  auth_id uuid,
  chapter_id uuid not null references chapters,
  full_name text not null check (char_length(full_name) between 1 and 100),
  email text unique check (email = lower(btrim(email))),
  phone text check (phone ~ '^\+[1-9]\d{6,14}$'),
  photo_image_id uuid,
  photo_url text generated always as ('/images/' || photo_image_id::text) stored,
  business_name text not null default '' check (char_length(business_name) <= 100),
  speciality text not null default '' check (char_length(speciality) <= 100),
  category member_category not null default 'other',
  city text not null check (char_length(city) <= 100),
  website text check (website ~ '^https?://'),
  role member_role not null default 'member',
  -- The last recorded status. Reads use member_profiles.status, which does not wait for the daily job.
  status member_status not null default 'invited',
  joined_on date not null,
  membership_expiry date not null,
  points integer not null default 0 check (points >= 0),
  -- When the invitation email was last queued; null for a member created without mail.
  invited_at timestamptz(3),
  -- True for an induction's invite until a leader approves it.
  is_pending_approval boolean not null default false,
  profile_completed_at timestamptz(3),
  access_revoked_at timestamptz(3),
  anonymised_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  constraint members_email_required check ((email is null) = (anonymised_at is not null)),
  constraint members_anonymised_is_revoked check (anonymised_at is null or access_revoked_at is not null),
  constraint members_revoked_has_no_role check (access_revoked_at is null or role = 'member'),
  constraint members_pending_has_no_role check (not is_pending_approval or role = 'member'),
  -- Deferrable, so it is checked after the statement: one update can move an office between two rows.
  constraint members_one_holder_per_office exclude (chapter_id with =, role with =)
    where (role in ('president', 'vp', 'treasury')) deferrable
) with (fillfactor = 90);

create index members_chapter_name_index on members (chapter_id, full_name, id);
create index members_phone_index on members (phone);
create index members_expiry_index on members (membership_expiry);
create index members_super_admin_index on members (id) where role = 'superAdmin';

create function get_local_date(time_zone text) returns date language sql stable
return (now() at time zone time_zone)::date;

-- Members with their chapter and their status as of today in the chapter's time zone.
create view member_profiles with (security_invoker) as
select
  members.id, chapter_id, chapters.name as chapter_name, full_name, email, phone, photo_url,
  business_name, speciality, category, members.city, website, role, joined_on, membership_expiry,
  points, invited_at, is_pending_approval, profile_completed_at, access_revoked_at, anonymised_at,
  members.created_at,
  auth_id is not null as has_signed_in,
  case
    when membership_expiry < get_local_date(time_zone) then 'expired'::member_status
    when auth_id is null then 'invited'
    else 'active'
  end as status,
  time_zone,
  get_local_date(time_zone) as today
from members
join chapters on chapters.id = members.chapter_id;
grant select on member_profiles to mandali_member, mandali_system;

-- A policy wraps each of these in (select ...) so that it runs once a statement, not once a row.
-- They are PL/pgSQL because it caches query plans between calls.
create function get_current_member_id() returns uuid language sql stable
return nullif(current_setting('mandali.member_id', true), '')::uuid;

create function get_current_member() returns setof member_profiles language plpgsql stable rows 1 as $$
begin
  return query select * from public.member_profiles
    where id = public.get_current_member_id() and access_revoked_at is null;
end
$$;

-- The caller's id, or null when their membership has expired.
create function get_active_member_id() returns uuid language plpgsql stable as $$
begin
  return (select id from public.get_current_member() where status <> 'expired');
end
$$;

create function is_super_admin() returns boolean language plpgsql stable as $$
begin
  return exists (select from public.get_current_member() where role = 'superAdmin');
end
$$;

-- The chapter whose admin data the caller may read, or null for a plain member.
create function get_led_chapter_id() returns uuid language plpgsql stable as $$
begin
  return (select chapter_id from public.get_current_member() where role <> 'member');
end
$$;

-- Whether the caller may write the admin data of target_chapter_id.
create function can_manage_chapter(target_chapter_id uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from public.get_current_member()
    where role = 'superAdmin' or (role <> 'member' and status <> 'expired' and chapter_id = target_chapter_id)
  );
end
$$;

call enable_row_security('chapters');
grant select, insert, update (name, city, default_weekday, default_time, time_zone, venue)
  on chapters to mandali_member;
create policy member_select on chapters for select to mandali_member using (true);
create policy super_admin_insert on chapters for insert to mandali_member with check ((select is_super_admin()));
-- A leader sets the schedule and the venue. The subquery reads the row as it was before the update.
create policy leader_update on chapters for update to mandali_member using (can_manage_chapter(id))
  with check (
    (select is_super_admin())
    or (name, city, time_zone) = (select name, city, time_zone from chapters as stored where stored.id = chapters.id)
  );

call enable_row_security('members');
grant
  select,
  insert (id, chapter_id, full_name, email, phone, business_name, speciality, category, city, website,
    joined_on, membership_expiry),
  update (chapter_id, full_name, email, phone, photo_image_id, business_name, speciality, category, city,
    website, role, joined_on, membership_expiry, is_pending_approval, profile_completed_at, access_revoked_at)
  on members to mandali_member;
create policy member_select on members for select to mandali_member
  using ((select get_current_member_id()) is not null);
create policy super_admin_insert on members for insert to mandali_member with check ((select is_super_admin()));
create policy super_admin_update on members for update to mandali_member
  using ((select is_super_admin()) and anonymised_at is null);
-- These two avoid can_manage_chapter(chapter_id), which would run once for each row of an import.
create policy leader_insert on members for insert to mandali_member
  with check (chapter_id = (select get_led_chapter_id()) and (select get_active_member_id()) is not null);
create policy leader_update on members for update to mandali_member
  using (
    chapter_id = (select get_led_chapter_id())
    and id <> (select get_active_member_id())
    and role <> 'superAdmin'
    and anonymised_at is null
  );
-- get_current_member() reads the row as it was before the update, so these columns cannot change.
-- The one exception lets a leader give up their own office.
create policy own_profile_update on members for update to mandali_member
  using (id = (select get_current_member_id()))
  with check (
    access_revoked_at is null
    and role in ('member', (select role from get_current_member()))
    and (id, chapter_id, email, joined_on, membership_expiry, is_pending_approval) = (
      select id, chapter_id, email, joined_on, membership_expiry, is_pending_approval
      from get_current_member()
    )
  );

-- Whether the member is party to a referral, a note or a 1-to-1. A later migration creates those tables.
create function has_private_records(member_id uuid) returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return exists (select from public.referrals where member_id in (giver_id, receiver_id))
    or exists (select from public.thank_you_notes where member_id in (from_member_id, to_member_id))
    or exists (select from public.one_to_ones where member_id in (from_member_id, with_member_id));
end
$$;
revoke all on function has_private_records from public;
grant execute on function has_private_records to mandali_member, mandali_system;

-- Whoever sets the email can sign in as the member and read their private records.
create function guard_member_email() returns trigger language plpgsql as $$
begin
  if (old.auth_id is not null or public.has_private_records(old.id)) and not public.is_super_admin() then
    raise insufficient_privilege using message = format('only a superAdmin can change the email of member %s', old.id);
  end if;
  return new;
end
$$;
create trigger guard_email before update of email on members for each row
  when (current_user = 'mandali_member' and old.email is distinct from new.email)
  execute function guard_member_email();

create function guard_last_super_admin() returns trigger language plpgsql as $$
begin
  -- Of two concurrent demotions, the second waits here and then sees the first.
  perform pg_advisory_xact_lock(hashtextextended('memberRoles', 0));
  if not exists (select from public.members where role = 'superAdmin') then
    raise check_violation using
      message = format('member %s is the last superAdmin', old.id), constraint = 'members_last_super_admin';
  end if;
  return null;
end
$$;
create trigger guard_last_super_admin after update of role on members for each row
  when (old.role = 'superAdmin' and new.role <> 'superAdmin')
  execute function guard_last_super_admin();
