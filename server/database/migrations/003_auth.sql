create table sign_in_challenges (
  id bigint generated always as identity primary key,
  email text not null,
  code_hash text not null,
  token_hash text not null unique,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  operator_id uuid not null references operators,
  device_name text not null,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now(),
  last_sync_at timestamptz
);

create table write_receipts (
  operator_id uuid not null,
  idempotency_key text not null,
  write_name text not null,
  receipt json,
  primary key (operator_id, idempotency_key)
);
