create function stamp_sync_xid() returns trigger language plpgsql as $$
begin
  new.sync_xid := pg_current_xact_id();
  return new;
end $$;

-- Makes a table part of GET /sync: each row carries the id of the transaction
-- that last wrote it, which the cursor compares with a snapshot.
create procedure track_changes(table_name regclass) language plpgsql as $$
begin
  execute format(
    'alter table %s add sync_xid xid8 not null default pg_current_xact_id()',
    table_name);
  execute format('create index on %s (sync_xid, id)', table_name);
  execute format(
    'create trigger stamp_sync_xid before update on %s
     for each row execute function stamp_sync_xid()',
    table_name);
end $$;

-- Crash recovery empties an unlogged table, and so does starting from a disk
-- snapshot. Either can reuse transaction ids, so the marker is part of the epoch.
create unlogged table crash_marker (
  is_only_row boolean primary key default true check (is_only_row),
  id uuid not null default gen_random_uuid()
);

create table files (
  key text primary key,
  content_type text not null,
  content bytea not null
);
-- JPEG and PNG data is already compressed.
alter table files alter content set storage external;

create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table job_runners (
  id text primary key,
  seen_at timestamptz not null default now()
);

create table secret_key_check (
  is_only_row boolean primary key default true check (is_only_row),
  signature text not null
);
