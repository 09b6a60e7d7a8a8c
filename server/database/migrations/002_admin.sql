create table company (
  id uuid primary key check (id = '00000000-0000-4000-8000-000000000001'),
  updated_at timestamptz not null,
  name text not null,
  address text not null,
  logo_key text,
  currency text not null,
  time_zone text not null,
  language text not null,
  number_locale text not null,
  payment_instructions text not null,
  contract_text text not null
);
call track_changes('company');

create table permission_groups (
  id uuid primary key,
  updated_at timestamptz not null,
  name text not null,
  perms text[] not null
);
call track_changes('permission_groups');

create table stock_groups (
  id uuid primary key,
  updated_at timestamptz not null,
  name text not null
);
call track_changes('stock_groups');

create table operators (
  id uuid primary key,
  updated_at timestamptz not null,
  email text not null unique check (email = lower(email)),
  name text not null,
  group_id uuid not null references permission_groups,
  stock_group_id uuid not null references stock_groups,
  active boolean not null
);
call track_changes('operators');

create table audit_entries (
  id bigint generated always as identity primary key,
  at timestamptz(3) not null default now(),
  operator_id uuid,
  action text not null,
  collection text not null,
  record_id uuid not null,
  before json,
  after json not null
);
create index on audit_entries (record_id, id);
create index on audit_entries (operator_id, id);
create index on audit_entries (collection, id);
