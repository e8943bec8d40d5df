create table card_links (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null constraint one_card_per_account unique references users on delete cascade,
  card_id uuid not null constraint one_account_per_card unique references issued_cards,
  linked_at timestamptz not null
);

-- A card and those that it replaced. What is allowed once per card counts them as one.
create function card_lineage(p_card_id uuid) returns uuid[] language sql stable as $$
  with recursive lineage (id) as (
    select p_card_id
    union all
    select c.id from issued_cards c join lineage l on c.replaced_by = l.id
  )
  select array_agg(id) from lineage
$$;
