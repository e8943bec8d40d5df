create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text,
  created_at timestamptz not null,
  referral_code text not null unique,
  referred_by uuid references users on delete set null,
  push_token text unique,
  language text not null check (language in ('ja', 'en')),
  notify_flyers boolean not null default true,
  notify_news boolean not null default true,
  notify_coupons boolean not null default true
);
create index on users (referred_by) where referred_by is not null;

create table sessions (
  id bigint generated always as identity primary key,
  token_hash bytea not null unique,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table magic_links (
  token_hash bytea primary key,
  email text not null,
  code_hash bytea not null,
  wrong_codes integer not null default 0,
  expires_at timestamptz not null
);
create index on magic_links (email);
