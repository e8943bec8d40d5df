-- An upload that has been checked. Its good rows wait in batches until staff confirm it, so that
-- any instance can show the preview and carry on the writing. PINs arrive here already hashed.
create table imports (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('stores', 'cards')),
  file_name text not null,
  state text not null default 'checked' check (state in ('checked', 'confirmed', 'failed')),
  count integer not null,
  known integer not null,
  bad integer not null,
  written integer not null default 0,
  problems json not null,
  sample json not null,
  uploaded_at timestamptz not null
);

create table import_batches (
  import_id uuid not null references imports on delete cascade,
  number integer not null,
  records json not null,
  primary key (import_id, number)
);
