create table brands (
  id text primary key,
  name text not null,
  active boolean not null default true,
  -- Brands are shown in the order in which they were added.
  position integer generated always as identity
);

create table stores (
  id text primary key,
  brand_id text not null constraint store_has_a_brand references brands,
  name text not null,
  prefecture_code integer not null check (prefecture_code between 1 and 47),
  city text not null,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  hours text not null,
  code_pay_accepted boolean not null,
  withdrawn boolean not null default false,
  search_text text not null,
  constraint store_lies_in_japan check (lat between 20 and 46 and lng between 122 and 154),
  unique (brand_id, id)
);
create index on stores (prefecture_code, city collate "C", id collate "C");
create index on stores (lat, lng);
-- Japanese has thousands of characters, so those of a word narrow a search to a few stores.
create index on stores using gin (string_to_array(search_text, null));

-- The stores that shoppers can see.
create view listed_stores as
  select s.*, b.name as brand_name, b.position as brand_position
    from stores s join brands b on b.id = s.brand_id
   where b.active and not s.withdrawn;

-- A brand has three positions, so nobody can hold a fourth store.
create table my_stores (
  user_id uuid not null references users on delete cascade,
  store_id text not null,
  brand_id text not null,
  position integer not null check (position between 1 and 3),
  added_at timestamptz not null,
  primary key (user_id, store_id),
  unique (user_id, brand_id, position) deferrable,
  foreign key (brand_id, store_id) references stores (brand_id, id)
    on delete cascade deferrable initially deferred
);
create index on my_stores (store_id);

-- The saved stores that count. The rest are kept, hidden, until a card or their brand is back.
create view visible_my_stores as
  select m.user_id, m.store_id, m.position, m.added_at, s.*
    from my_stores m
    join listed_stores s on s.id = m.store_id
    join card_links l on l.user_id = m.user_id;

-- Saves a store last in its brand, and says whether it is now saved. A user's saves take turns.
create function append_my_store(p_user_id uuid, p_store_id text, p_brand_id text, p_at timestamptz)
returns boolean language plpgsql as $$
declare
  held integer;
begin
  perform from users where id = p_user_id for no key update;
  if not found then return false; end if;
  perform from my_stores where user_id = p_user_id and store_id = p_store_id;
  if found then return true; end if;

  -- Closes the gaps that removals left.
  update my_stores m set position = kept.position
    from (select store_id, row_number() over (order by position) as position
            from my_stores where user_id = p_user_id and brand_id = p_brand_id) kept
   where m.user_id = p_user_id and m.store_id = kept.store_id;
  get diagnostics held = row_count;
  if held = 3 then return false; end if;

  insert into my_stores (user_id, store_id, brand_id, position, added_at)
  values (p_user_id, p_store_id, p_brand_id, held + 1, p_at);
  return true;
end $$;
