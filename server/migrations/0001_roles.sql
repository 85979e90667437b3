-- Requests run as mandali_member, which row-level security restricts to the caller's rows.
-- Work on the server's own authority (sign-in, scoring, notifications, jobs) runs as mandali_system.
do $$
declare
  role_name text;
begin
  foreach role_name in array array['mandali_member', 'mandali_system'] loop
    -- Roles are cluster-wide, so another database may have created them already.
    if to_regrole(role_name) is null then
      execute format('create role %I nologin', role_name);
    end if;
    execute format('grant %I to current_user', role_name);
  end loop;
end
$$;

grant usage on schema public to mandali_member, mandali_system;

-- Every table calls this once. mandali_member has no access until a grant and a policy follow.
create procedure enable_row_security(table_name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', table_name);
  execute format('grant select, insert, update, delete on %s to mandali_system', table_name);
  execute format('create policy system_access on %s to mandali_system using (true)', table_name);
end
$$;
revoke all on procedure enable_row_security from public;

alter table pgmigrations enable row level security;

-- graphile-worker accepts jobs only from the owner of its schema.
create function enqueue_jobs(job_name text, payloads json, max_attempts integer, priority integer)
returns void language plpgsql security definer set search_path = '' as $$
begin
  -- The null fields are queue_name, run_at, job_key and flags.
  perform graphile_worker.add_jobs(array(
    select (job_name, payload, null, null, max_attempts, null, priority, null)::graphile_worker.job_spec
    from json_array_elements(payloads) as payload
  ));
end
$$;
revoke all on function enqueue_jobs from public;
grant execute on function enqueue_jobs to mandali_system;
