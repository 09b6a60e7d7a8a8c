create table customers (
  id uuid primary key,
  updated_at timestamptz not null,
  name text not null,
  document text not null,
  phone text not null,
  email text not null,
  address text not null,
  lat double precision,
  lng double precision,
  status text not null check (status in ('active', 'suspended', 'cancelled'))
);
create index on customers (updated_at);
call track_changes('customers');

create table services (
  id uuid primary key,
  updated_at timestamptz not null,
  customer_id uuid not null references customers,
  plan text not null,
  status text not null
    check (status in ('pending', 'active', 'suspended', 'cancelled')),
  pppoe_user text not null,
  -- Encrypted with SECRET_KEY.
  pppoe_pass text,
  lat double precision,
  lng double precision
);
create index on services (customer_id);
create index on services (updated_at);
call track_changes('services');
