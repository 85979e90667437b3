create type testimonial_status as enum ('requested', 'written', 'verified', 'hidden');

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

call enable_row_security('testimonials');
grant select on testimonials to mandali_member;
create policy member_select on testimonials for select to mandali_member
  using (status = 'verified' or (select get_current_member_id()) in (author_id, about_member_id));
