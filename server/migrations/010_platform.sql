create table installation (
  is_only_row boolean primary key default true check (is_only_row),
  kind text not null check (kind in ('demo', 'live')),
  -- A keyed hash of a constant, which tells the right secret key from a wrong one.
  key_check bytea not null
);

create table job_runs (
  name text not null,
  slot timestamptz not null,
  leased_until timestamptz not null,
  finished boolean not null default false,
  primary key (name, slot)
);

create table counters (
  key bytea primary key,
  count integer not null,
  resets_at timestamptz not null
);
