create table account_failures (
  user_id uuid primary key references users on delete cascade,
  failures integer not null default 0,
  lock_until timestamptz,
  -- The last 90 days' failures, oldest first, which outlive a lock.
  failed_at timestamptz[] not null default '{}',
  held boolean not null default false,
  -- The number last refused, so that the phone can ask about its lock without keeping it.
  number_hash bytea not null,
  refused_at timestamptz not null
);

-- A row for each number tried, issued or not, known only by its keyed hash.
create table number_failures (
  number_hash bytea primary key,
  failures integer not null,
  lock_until timestamptz,
  failures_since_success integer not null,
  held boolean not null,
  is_issued boolean not null,
  refused_at timestamptz not null
);
