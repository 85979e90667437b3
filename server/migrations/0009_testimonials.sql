create type testimonial_status as enum ('requested', 'written', 'verified', 'hidden');

-- A request is a row without text, created by its subject. It ends with deleted_at when it is withdrawn, declined or
-- answered. The answer is a row of its own, so a text written offline never depends on the request still being open.
create table testimonials (
  id uuid primary key,
  about_member_id uuid not null references members,
  author_id uuid not null references members,
  text text check (char_length(text) between 20 and 800),
  status testimonial_status not null,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  constraint testimonials_distinct_members check (about_member_id <> author_id),
  constraint testimonials_text_required check ((text is null) = (status = 'requested'))
);
create index testimonials_subject_index on testimonials (about_member_id, created_at, id);
create index testimonials_author_index on testimonials (author_id, created_at, id);
create unique index testimonials_one_open_request on testimonials (author_id, about_member_id)
  where status = 'requested' and deleted_at is null;
create unique index score_events_one_per_testimonial_pair on score_events (member_id, counterpart_id)
  where kind = 'testimonialWritten';

call enable_row_security('testimonials');
grant select, insert (id, about_member_id, author_id, text, status), update (text, status, deleted_at)
  on testimonials to mandali_member;
create policy member_select on testimonials for select to mandali_member
  using ((status = 'verified' and deleted_at is null) or (select get_current_member_id()) in (author_id, about_member_id));
create policy subject_insert on testimonials for insert to mandali_member
  with check (status = 'requested' and about_member_id = (select get_active_member_id()));
create policy author_insert on testimonials for insert to mandali_member
  with check (status = 'written' and author_id = (select get_active_member_id()));
create policy party_update on testimonials for update to mandali_member
  using ((select get_current_member_id()) in (author_id, about_member_id) and deleted_at is null)
  with check (status = 'hidden' or (select get_active_member_id()) is not null);

-- A policy cannot tell which columns changed, and the two parties own different columns.
create function check_testimonial_update() returns trigger language plpgsql as $$
begin
  if old.status = 'requested' then
    if new.status <> 'requested' then
      raise insufficient_privilege using message = 'a testimonial request can only be closed';
    end if;
  elsif new.deleted_at is not null then
    raise insufficient_privilege using message = 'deleted_at is set only on a testimonial request';
  elsif new.text is distinct from old.text then
    if old.author_id <> get_current_member_id() or new.status <> 'written' then
      raise insufficient_privilege using message = 'only author_id changes text, and status must return to written';
    end if;
  elsif old.about_member_id <> get_current_member_id() or new.status not in ('verified', 'hidden') then
    raise insufficient_privilege using message = 'only about_member_id sets status, and only to verified or hidden';
  end if;
  return new;
end
$$;
create trigger check_update before update on testimonials
  for each row when (current_user = 'mandali_member') execute function check_testimonial_update();
