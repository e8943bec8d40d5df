-- Each user's inbox, and the outbox to the relay. A row holds no device token: that is read when
-- the push leaves, so a phone that has signed out or changed hands gets nothing.
create table pushes (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('flyer', 'news', 'coupon')),
  -- The day of a flyer push; the notice or coupon of the others.
  ref text not null,
  title text not null,
  body text not null,
  data jsonb not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  attempts integer not null default 0,
  -- Set while the push is in the outbox. An instance leases the row by moving it forward.
  next_attempt_at timestamptz,
  sent_at timestamptz,
  constraint one_push_per_subject unique (user_id, kind, ref)
);
create index on pushes (next_attempt_at) where next_attempt_at is not null;
create index on pushes (created_at);

-- A push to everyone whose toggle is on. `title` and `body` hold a text for each language.
create table push_broadcasts (
  kind text not null check (kind in ('news', 'coupon')),
  ref text not null,
  send_at timestamptz not null,
  -- Narrows it to those who have saved this store.
  store_id text,
  title jsonb not null,
  body jsonb not null,
  data jsonb not null,
  is_queued boolean not null default false,
  is_cancelled boolean not null default false,
  primary key (kind, ref)
);
create index on push_broadcasts (send_at) where not is_queued and not is_cancelled;
