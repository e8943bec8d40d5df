-- Every card that an account has linked.
create table held_cards (
  user_id uuid not null references users on delete cascade,
  card_id uuid not null references issued_cards,
  primary key (user_id, card_id)
);
create index on held_cards (card_id);

-- The cards that a referral was paid for. It names no account, so it outlives them all.
create table referred_cards (
  card_id uuid primary key references issued_cards
);
