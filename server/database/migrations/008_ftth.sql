create table ftth (
  id uuid primary key references services,
  updated_at timestamptz not null,
  service_id uuid not null check (service_id = id),
  olt text not null,
  cto_id uuid references map_features,
  port integer check (port > 0),
  onu_serial text not null,
  signal_dbm double precision,
  vlan integer,
  provision_state text not null
    check (provision_state in ('none', 'requested', 'ok', 'failed')),
  provision_message text,
  provision_job json,
  provisioned_serial text,
  provisioned_olt_id uuid references olts,
  -- Deferred, so that one transaction can swap two services' ports.
  constraint one_service_per_port unique (cto_id, port)
    deferrable initially deferred
);
create unique index one_service_per_onu on ftth (onu_serial)
  where onu_serial <> '';
create index on ftth (provisioned_serial);
call track_changes('ftth');

create table readings (
  id uuid primary key,
  updated_at timestamptz not null,
  service_id uuid not null references services,
  ticket_id uuid references tickets,
  cto_id uuid references map_features,
  source text not null check (source in ('olt', 'meter')),
  signal_dbm double precision,
  onu_state text,
  last_down_cause text,
  distance_meters integer,
  pon_port text,
  neighbors json not null default '[]',
  diagnosis json,
  operator_id uuid not null references operators,
  at timestamptz not null
);
create index on readings (service_id);
create index on readings (ticket_id);
create index on readings (cto_id);
call track_changes('readings');
