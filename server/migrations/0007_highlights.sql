create table images (
  id uuid primary key default gen_random_uuid(),
  uploaded_by uuid not null references members,
  slide bytea not null,
  thumbnail bytea not null,
  created_at timestamptz(3) not null default now()
);
create index images_uploader_index on images (uploaded_by, created_at);

call enable_row_security('images');
grant select, insert (uploaded_by, slide, thumbnail) on images to mandali_member;
create policy uploader_access on images to mandali_member using (uploaded_by = (select get_current_member_id()));

alter table members add foreign key (photo_image_id) references images on delete set null;
create index members_photo_index on members (photo_image_id) where photo_image_id is not null;

create table highlights (
  id uuid primary key,
  chapter_id uuid not null references chapters,
  title text not null check (char_length(title) <= 80),
  caption text not null check (char_length(caption) <= 500),
  image_id uuid references images on delete set null,
  image_url text generated always as ('/images/' || image_id::text) stored,
  starts_on date not null,
  ends_on date not null,
  active boolean not null,
  created_by uuid not null references members,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  constraint highlights_date_order check (starts_on <= ends_on)
);
create index highlights_chapter_index on highlights (chapter_id, ends_on, id);
create index highlights_image_index on highlights (image_id) where image_id is not null;

call enable_row_security('highlights');
grant
  select,
  insert (id, chapter_id, title, caption, image_id, starts_on, ends_on, active, created_by),
  update (title, caption, image_id, starts_on, ends_on, active, deleted_at)
  on highlights to mandali_member;
create policy live_select on highlights for select to mandali_member
  using (
    chapter_id = (select chapter_id from get_current_member())
    and active and deleted_at is null
    and (select today from get_current_member()) between starts_on and ends_on
  );
create policy leader_select on highlights for select to mandali_member
  using (chapter_id = (select get_led_chapter_id()) or (select is_super_admin()));
create policy leader_insert on highlights for insert to mandali_member
  with check (can_manage_chapter(chapter_id) and created_by = (select get_current_member_id()));
create policy leader_update on highlights for update to mandali_member using (can_manage_chapter(chapter_id));

-- Besides their own uploads, a member may reuse the image of a profile or a highlight that they can edit.
create policy editor_select on images for select to mandali_member
  using (
    exists (select from highlights where image_id = images.id and can_manage_chapter(chapter_id))
    or exists (
      select from members
      where photo_image_id = images.id and (members.id = (select get_current_member_id()) or can_manage_chapter(chapter_id))
    )
  );
