create table inductions (
  id uuid primary key,
  chapter_id uuid not null references chapters,
  inducted_by_member_id uuid not null references members,
  new_member_id uuid not null references members,
  date date not null,
  created_by uuid not null references members,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  voided_by uuid references members,
  void_reason text
);
create index inductions_inducted_by_index on inductions (inducted_by_member_id, date, created_at, id);
create index inductions_new_member_index on inductions (new_member_id);

call enable_row_security('inductions');
grant select on inductions to mandali_member;
create policy party_or_leader_select on inductions for select to mandali_member
  using (
    (select get_current_member_id()) in (inducted_by_member_id, new_member_id, created_by)
    or chapter_id = (select get_led_chapter_id())
    or (select is_super_admin())
  );
