-- One row per running import, so that any server process can report on it.
create unlogged table import_progress (
  id uuid primary key,
  phase text not null check (phase in ('reading', 'checking', 'saving')),
  fraction double precision not null,
  started_at timestamptz not null default now()
);
