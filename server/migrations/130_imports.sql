-- An upload. Once it is checked, its good rows wait in batches until staff confirm it, so that
-- any instance can show the preview and carry on the writing. PINs arrive here already hashed.
create table imports (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('stores', 'cards')),
  file_name text not null,
  state text not null default 'checking'
    check (state in ('checking', 'checked', 'confirmed', 'failed')),
  -- How many of the file's rows are checked, as of reported_at.
  checked integer not null default 0,
  total integer not null default 0,
  reported_at timestamptz not null,
  count integer not null default 0,
  known integer not null default 0,
  bad integer not null default 0,
  written integer not null default 0,
  problems json not null default '[]',
  sample json not null default '[]',
  uploaded_at timestamptz not null
);

create table import_batches (
  import_id uuid not null references imports on delete cascade,
  number integer not null,
  records json not null,
  primary key (import_id, number)
);
