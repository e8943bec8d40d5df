create table card_links (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null constraint one_card_per_account unique references users on delete cascade,
  card_id uuid not null constraint one_account_per_card unique references issued_cards,
  linked_at timestamptz not null
);
