-- The spare room in each page lets a balance change without touching the indexes.
create table issued_cards (
  id uuid primary key default gen_random_uuid(),
  card_number text not null unique,
  card_token text not null unique default gen_random_uuid()::text,
  pin_hash bytea not null,
  stripe_hash bytea not null,
  balance_yen bigint not null constraint balance_never_negative check (balance_yen >= 0),
  points bigint not null constraint points_never_negative check (points >= 0),
  frozen boolean not null default false,
  -- A replaced card is frozen for good.
  replaced_by uuid references issued_cards,
  check (replaced_by is null or (frozen and balance_yen = 0 and points = 0))
) with (fillfactor = 80);
create index on issued_cards (replaced_by) where replaced_by is not null;

create type entry_kind as enum ('opening', 'topup', 'payment', 'refund', 'points', 'transfer');
create type entry_channel as enum ('card', 'app');

-- A card's balance and points are the sums of its entries that were not declined.
create table ledger_entries (
  id bigint generated always as identity primary key,
  card_id uuid not null references issued_cards,
  kind entry_kind not null,
  declined boolean not null default false,
  amount_yen bigint not null,
  balance_after_yen bigint not null,
  points bigint not null,
  points_after bigint not null,
  occurred_at timestamptz not null,
  channel entry_channel,
  store_name text,
  -- Null on a payment or refund means one of the scheme's merchants, known only by name.
  store_id text,
  -- The entry that this one gives back, in part or in whole.
  undoes_id bigint,
  check (not declined or kind = 'payment')
);
create index on ledger_entries (card_id, id);
create index on ledger_entries (undoes_id) where undoes_id is not null;

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'the ledger is append-only';
end $$;

create trigger append_only before update or delete or truncate on ledger_entries
  for each statement execute function refuse_ledger_change();

-- Changes a card's yen and points and records it. The card's row lock orders its entries.
create function post_entry(
  p_card_id uuid, p_kind entry_kind, p_yen bigint, p_points bigint, p_at timestamptz,
  p_channel entry_channel default null, p_store_name text default null,
  p_store_id text default null, p_undoes_id bigint default null
) returns ledger_entries language plpgsql as $$
declare
  entry ledger_entries;
begin
  with card as (
    update issued_cards set balance_yen = balance_yen + p_yen, points = points + p_points
     where id = p_card_id returning balance_yen, points
  )
  insert into ledger_entries (card_id, kind, amount_yen, balance_after_yen, points, points_after,
                              occurred_at, channel, store_name, store_id, undoes_id)
  select p_card_id, p_kind, p_yen, card.balance_yen, p_points, card.points,
         p_at, p_channel, p_store_name, p_store_id, p_undoes_id
    from card
  returning * into entry;
  return entry;
end $$;

-- Takes a payment from a card that the caller has locked, or records that it was declined.
create function charge_card(
  p_card issued_cards, p_yen bigint, p_at timestamptz,
  p_channel entry_channel, p_store_name text, p_store_id text
) returns ledger_entries language plpgsql as $$
declare
  entry ledger_entries;
begin
  if p_card.balance_yen >= p_yen then
    return post_entry(p_card.id, 'payment', -p_yen, 0, p_at, p_channel, p_store_name, p_store_id);
  end if;
  insert into ledger_entries (card_id, kind, declined, amount_yen, balance_after_yen, points,
                              points_after, occurred_at, channel, store_name, store_id)
  values (p_card.id, 'payment', true, -p_yen, p_card.balance_yen, 0,
          p_card.points, p_at, p_channel, p_store_name, p_store_id)
  returning * into entry;
  return entry;
end $$;

-- Locks the card that holds a card's money now: itself, or the last of its replacements.
create function lock_current_card(p_card_id uuid) returns issued_cards language plpgsql as $$
declare
  card issued_cards;
begin
  loop
    select * into card from issued_cards
     where id = p_card_id and replaced_by is null for no key update;
    exit when found;
    select replaced_by into strict p_card_id from issued_cards where id = p_card_id;
  end loop;
  return card;
end $$;
