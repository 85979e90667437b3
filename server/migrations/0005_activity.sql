-- A deleted or voided record keeps its row, with deleted_at set, so that a replayed id cannot recreate it.

create function get_edit_deadline(created_at timestamptz) returns timestamptz language sql stable
return created_at + interval '7 days';

create type referral_type as enum ('inside', 'outside', 'self');
create type referral_heat as enum ('cold', 'warm', 'hot');
create type referral_status as enum ('given', 'contacted', 'inProgress', 'closedWon', 'closedLost');

create table referrals (
  id uuid primary key,
  type referral_type not null,
  giver_id uuid not null references members,
  receiver_id uuid not null references members,
  contact_name text not null check (char_length(contact_name) <= 100),
  -- An E.164 phone number or a lower-case email address.
  contact_info text not null check (char_length(contact_info) <= 254),
  need text not null check (char_length(need) <= 1000),
  heat referral_heat not null,
  status referral_status not null default 'given',
  status_log jsonb not null default jsonb_build_array(jsonb_build_object('status', 'given', 'at', now()::timestamptz(3))),
  occurred_on date not null,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  voided_by uuid references members,
  void_reason text,
  constraint referrals_self_type check ((type = 'self') = (giver_id = receiver_id))
);
-- Each party's index includes the columns of activity_entries, so that totals and reports read no table page.
create index referrals_giver_index on referrals (giver_id, occurred_on, created_at, id)
  include (receiver_id, status, deleted_at, voided_by);
create index referrals_receiver_index on referrals (receiver_id, occurred_on, created_at, id)
  include (giver_id, status, deleted_at, voided_by);
create index referrals_waiting_index on referrals (receiver_id, status, occurred_on)
  where status in ('given', 'closedWon') and deleted_at is null;

create table thank_you_notes (
  id uuid primary key,
  from_member_id uuid not null references members,
  to_member_id uuid not null references members,
  referral_id uuid references referrals,
  -- Whether this note moved its referral to closedWon, in which case deleting it reopens the referral.
  has_closed_referral boolean not null default false,
  amount_inr numeric(14, 2) not null check (amount_inr > 0 and amount_inr <= 100000000),
  note text not null check (char_length(note) <= 1000),
  occurred_on date not null,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  voided_by uuid references members,
  void_reason text,
  constraint thank_you_notes_self_is_linked check (from_member_id <> to_member_id or referral_id is not null)
);
create unique index thank_you_notes_one_per_referral on thank_you_notes (referral_id) where deleted_at is null;
create index thank_you_notes_from_index on thank_you_notes (from_member_id, occurred_on, created_at, id)
  include (to_member_id, amount_inr, deleted_at, voided_by);
create index thank_you_notes_to_index on thank_you_notes (to_member_id, occurred_on, created_at, id)
  include (from_member_id, amount_inr, deleted_at, voided_by);

create type one_to_one_mode as enum ('inPerson', 'virtual');

create table one_to_ones (
  id uuid primary key,
  from_member_id uuid not null references members,
  with_member_id uuid not null references members,
  date date not null,
  mode one_to_one_mode not null,
  topics text not null check (char_length(topics) <= 1000),
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  voided_by uuid references members,
  void_reason text,
  constraint one_to_ones_distinct_members check (from_member_id <> with_member_id)
);
create unique index one_to_ones_one_per_pair_and_date
  on one_to_ones (least(from_member_id, with_member_id), greatest(from_member_id, with_member_id), date)
  where deleted_at is null;
create index one_to_ones_from_index on one_to_ones (from_member_id, date, created_at, id)
  include (with_member_id, deleted_at, voided_by);
create index one_to_ones_with_index on one_to_ones (with_member_id, date, created_at, id)
  include (from_member_id, deleted_at, voided_by);

call enable_row_security('referrals');
grant
  select,
  insert (id, type, giver_id, receiver_id, contact_name, contact_info, need, heat, occurred_on),
  update (contact_name, contact_info, need, heat, status, status_log, deleted_at)
  on referrals to mandali_member;
create policy party_select on referrals for select to mandali_member
  using ((select get_current_member_id()) in (giver_id, receiver_id));
create policy giver_insert on referrals for insert to mandali_member
  with check (giver_id = (select get_active_member_id()));
create policy party_update on referrals for update to mandali_member
  using ((select get_active_member_id()) in (giver_id, receiver_id) and deleted_at is null)
  with check (true);

-- A policy cannot tell which columns changed, and the two parties own different columns.
create function check_referral_update() returns trigger language plpgsql as $$
begin
  if (new.status, new.status_log) is distinct from (old.status, old.status_log)
    and not (old.receiver_id = get_current_member_id() and old.status < 'closedWon' and new.status > old.status)
  then
    raise insufficient_privilege using message = 'referrals.status moves only forward, and only by receiver_id';
  end if;
  if (new.contact_name, new.contact_info, new.need, new.heat, new.deleted_at)
    is distinct from (old.contact_name, old.contact_info, old.need, old.heat, old.deleted_at)
    and not (old.giver_id = get_current_member_id() and now() <= get_edit_deadline(old.created_at))
  then
    raise insufficient_privilege using message = 'only giver_id edits a referral, and only until its edit deadline';
  end if;
  if new.deleted_at is not null
    and exists (select from public.thank_you_notes where referral_id = old.id and deleted_at is null)
  then
    raise insufficient_privilege using message = 'a referral with a thank-you note cannot be deleted';
  end if;
  return new;
end
$$;
create trigger check_update before update on referrals
  for each row when (current_user = 'mandali_member') execute function check_referral_update();

call enable_row_security('thank_you_notes');
grant
  select,
  insert (id, from_member_id, to_member_id, referral_id, has_closed_referral, amount_inr, note, occurred_on),
  update (amount_inr, note, deleted_at)
  on thank_you_notes to mandali_member;
create policy party_select on thank_you_notes for select to mandali_member
  using ((select get_current_member_id()) in (from_member_id, to_member_id));
create policy author_insert on thank_you_notes for insert to mandali_member
  with check (
    from_member_id = (select get_active_member_id())
    and (referral_id is null or exists (
      select from referrals
      where referrals.id = referral_id and receiver_id = from_member_id and giver_id = to_member_id
        and status <> 'closedLost' and referrals.deleted_at is null
    ))
  );
create policy author_update on thank_you_notes for update to mandali_member
  using (from_member_id = (select get_active_member_id()) and now() <= get_edit_deadline(created_at) and deleted_at is null)
  with check (true);

call enable_row_security('one_to_ones');
grant
  select,
  insert (id, from_member_id, with_member_id, date, mode, topics),
  update (date, mode, topics, deleted_at)
  on one_to_ones to mandali_member;
create policy party_select on one_to_ones for select to mandali_member
  using ((select get_current_member_id()) in (from_member_id, with_member_id));
create policy author_insert on one_to_ones for insert to mandali_member
  with check (from_member_id = (select get_active_member_id()) and date <= (select today from get_current_member()));
create policy author_update on one_to_ones for update to mandali_member
  using (from_member_id = (select get_active_member_id()) and now() <= get_edit_deadline(created_at) and deleted_at is null)
  with check (date <= (select today from get_current_member()));
