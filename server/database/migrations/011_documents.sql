create table contracts (
  id uuid primary key references attachments,
  updated_at timestamptz not null,
  terms json not null
);

create table emails (
  id uuid primary key,
  updated_at timestamptz not null,
  document_type text not null,
  document_id uuid not null,
  "to" text not null,
  state text not null check (state in ('waiting', 'sent', 'failed')),
  error text,
  operator_id uuid not null references operators,
  requested_at timestamptz not null,
  sent_at timestamptz
);
create index on emails (document_id);
call track_changes('emails');
