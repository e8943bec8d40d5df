create table staff (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  role text not null check (role in ('content', 'support', 'admin')),
  password_hash text not null,
  disabled boolean not null default false,
  created_at timestamptz not null
);

create table staff_sessions (
  token_hash bytea primary key,
  staff_id uuid not null references staff,
  expires_at timestamptz not null
);
create index on staff_sessions (staff_id);

create table audit_log (
  id bigint generated always as identity primary key,
  occurred_at timestamptz not null,
  -- Null for a change made by a command.
  staff_id uuid references staff,
  action_en text not null,
  action_ja text not null,
  target text not null,
  detail_en text not null,
  detail_ja text not null
);
create index on audit_log (staff_id);
