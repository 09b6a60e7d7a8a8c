create table routes (
  id uuid primary key,
  updated_at timestamptz not null,
  operator_id uuid not null references operators,
  started_at timestamptz not null,
  ended_at timestamptz,
  point_count integer not null,
  distance_meters double precision not null,
  max_speed_kmh double precision,
  last_point json
);
create index on routes (operator_id);
call track_changes('routes');

create table route_segments (
  id uuid primary key,
  updated_at timestamptz not null,
  route_id uuid not null references routes,
  operator_id uuid not null references operators,
  points json not null
);
create index on route_segments (route_id);
