create table olts (
  id uuid primary key,
  updated_at timestamptz not null,
  name text not null,
  vendor text not null check (vendor in ('huawei', 'zte', 'manual')),
  write_enabled boolean not null,
  host text,
  port integer check (port between 1 and 65535),
  username text,
  -- Encrypted with SECRET_KEY.
  password text,
  legacy_algorithms boolean not null default false,
  host_key_fingerprint text,
  line_profile text not null default '',
  service_profile text not null default '',
  gem_index integer not null default 1,
  user_vlan integer
);
call track_changes('olts');
