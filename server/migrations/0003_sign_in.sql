create table sign_in_codes (
  id bigint generated always as identity primary key,
  member_id uuid not null references members,
  code_hash text not null,
  expires_at timestamptz(3) not null
);
create index sign_in_codes_member_index on sign_in_codes (member_id, id);
call enable_row_security('sign_in_codes');

create table sign_in_failures (
  member_id uuid primary key references members,
  failure_date date not null,
  failure_count integer not null,
  locked_until timestamptz(3)
);
call enable_row_security('sign_in_failures');

create table refresh_tokens (
  token_hash text primary key,
  member_id uuid not null references members,
  -- Shared by every token that descends from one sign-in.
  session_id uuid not null,
  parent_token_hash text,
  expires_at timestamptz(3) not null
);
create index refresh_tokens_member_index on refresh_tokens (member_id);
create index refresh_tokens_session_index on refresh_tokens (session_id);
call enable_row_security('refresh_tokens');

-- The column names and their order are those of rate-limiter-flexible.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
call enable_row_security('rate_limits');
