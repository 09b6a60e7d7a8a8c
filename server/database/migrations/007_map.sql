create table map_features (
  id uuid primary key,
  updated_at timestamptz not null,
  kind text not null check (kind in ('pole', 'cto', 'marker')),
  lat double precision not null,
  lng double precision not null,
  label text not null,
  note text not null,
  ports integer check (ports > 0),
  olt_id uuid references olts,
  removed_at timestamptz
);
call track_changes('map_features');
