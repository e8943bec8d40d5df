-- What each request was answered, so that a repeat gets the same and costs nothing.
create table point_exchanges (
  user_id uuid not null references users on delete cascade,
  request_id text not null,
  asked jsonb not null,
  loyalty_points bigint not null,
  balance bigint not null,
  primary key (user_id, request_id)
);

-- A card's last exchange. It outlives the account, which is then no longer named.
create table card_exchanges (
  card_id uuid primary key references issued_cards,
  user_id uuid references users on delete set null,
  exchanged_at timestamptz not null
);
create index on card_exchanges (user_id);
