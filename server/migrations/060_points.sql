create type member_rank as enum ('regular', 'bronze', 'silver', 'gold', 'platinum');
create type point_source as enum
  ('news_read', 'my_store', 'referral', 'survey', 'rank_bonus', 'exchange');

create table rank_rules (
  rank member_rank primary key,
  min_points_3m integer not null check ((min_points_3m = 0) = (rank = 'regular')),
  exchange_rate numeric(7, 4) not null check (exchange_rate > 0),
  rankup_bonus integer not null check (rankup_bonus >= 0)
);
insert into rank_rules values
  ('regular', 0, 0.3, 0),
  ('bronze', 100, 0.4, 10),
  ('silver', 300, 0.5, 30),
  ('gold', 600, 0.7, 60),
  ('platinum', 1000, 1.0, 100);

-- News and surveys carry their own amounts.
create table award_amounts (
  is_only_row boolean primary key default true check (is_only_row),
  my_store integer not null check (my_store >= 0),
  referral integer not null check (referral >= 0)
);
insert into award_amounts (my_store, referral) values (1, 50);

-- A member's row here is locked for every change to their points.
create table point_accounts (
  user_id uuid primary key references users on delete cascade,
  balance bigint not null default 0 constraint app_points_never_negative check (balance >= 0),
  -- The rank at the last recompute, from which a rise is told. Members see points_of()'s.
  settled_rank member_rank not null default 'regular'
) with (fillfactor = 80);

create table point_events (
  id uuid primary key default gen_random_uuid(),
  -- Orders an award and its bonus, which share an instant.
  serial bigint generated always as identity,
  user_id uuid not null references point_accounts on delete cascade,
  source point_source not null,
  source_ref text not null,
  amount integer not null,
  created_at timestamptz not null,
  check (case source when 'exchange' then amount < 0 else amount > 0 end)
);
create unique index awarded_once on point_events (user_id, source, source_ref)
  where source <> 'rank_bonus';
create index on point_events (user_id, created_at, serial) include (amount);
create index on point_events (user_id) where source = 'rank_bonus';

-- In hours, since a day's length depends on the connection's time zone.
create function rank_period_start(p_now timestamptz) returns timestamptz language sql stable
  return p_now - interval '2160 hours';

-- What counts toward rank. Returning a table lets the planner inline it.
create function points_earned(p_user_id uuid, p_now timestamptz) returns table (total bigint)
language sql stable as $$
  select coalesce(sum(amount), 0) from point_events
   where user_id = p_user_id and created_at > rank_period_start(p_now) and amount > 0
$$;

-- Always one row. The rank comes from the same sum that is shown beside it, so the two agree
-- at every instant, also while old events age out between nightly runs.
create function points_of(p_user_id uuid, p_now timestamptz) returns table (
  balance bigint, rank member_rank, points_3m bigint,
  next_rank member_rank, points_to_next bigint, exchange_rate float8
) language sql stable as $$
  select coalesce((select a.balance from point_accounts a where a.user_id = p_user_id), 0),
         held.rank, earned.total,
         above.rank, above.min_points_3m - earned.total, held.exchange_rate::float8
    from points_earned(p_user_id, p_now) earned
    cross join lateral (select * from rank_rules r where r.min_points_3m <= earned.total
                         order by r.rank desc limit 1) held
    left join lateral (select * from rank_rules r where r.min_points_3m > earned.total
                        order by r.rank limit 1) above on true
$$;

-- False if the user is gone. The user's row comes first, the order in which a deletion locks.
create function lock_point_account(p_user_id uuid) returns boolean language plpgsql as $$
begin
  perform from users where id = p_user_id for key share;
  if not found then return false; end if;
  insert into point_accounts (user_id) values (p_user_id) on conflict do nothing;
  perform from point_accounts where user_id = p_user_id for no key update;
  return true;
end $$;

-- Records an event on a locked account and returns the new balance, or null for a repeat.
create function post_point_event(
  p_user_id uuid, p_source point_source, p_ref text, p_amount integer, p_at timestamptz
) returns bigint language plpgsql as $$
declare
  new_balance bigint;
begin
  insert into point_events (user_id, source, source_ref, amount, created_at)
  values (p_user_id, p_source, p_ref, p_amount, p_at) on conflict do nothing;
  if found then
    update point_accounts set balance = balance + p_amount where user_id = p_user_id
    returning balance into new_balance;
  end if;
  return new_balance;
end $$;

-- Recomputes a locked account's rank and pays each rank above `p_from` that it has reached.
-- A bonus counts toward rank, so it can carry the member over the next threshold.
create function settle_rank(p_user_id uuid, p_from member_rank, p_now timestamptz)
returns void language plpgsql as $$
declare
  earned bigint := (select total from points_earned(p_user_id, p_now));
  paid text[] := array(
    select source_ref from point_events
     where user_id = p_user_id and source = 'rank_bonus' and created_at > rank_period_start(p_now));
  step rank_rules;
  reached member_rank;
  due rank_rules[] := '{}';
begin
  for step in select * from rank_rules order by rank loop
    exit when step.min_points_3m > earned;
    reached := step.rank;
    continue when step.rank <= p_from or step.rankup_bonus = 0 or step.rank::text = any (paid);
    due := due || step;
    earned := earned + step.rankup_bonus;
  end loop;
  -- One statement for all the bonuses, since a single night may pay every member.
  with bonuses as (
    insert into point_events (user_id, source, source_ref, amount, created_at)
    select p_user_id, 'rank_bonus', rank::text, rankup_bonus, p_now from unnest(due)
    returning amount
  )
  update point_accounts
     set settled_rank = reached, balance = balance + (select coalesce(sum(amount), 0) from bonuses)
   where user_id = p_user_id and (settled_rank <> reached or cardinality(due) > 0);
end $$;

create function award_points(
  p_user_id uuid, p_source point_source, p_ref text, p_amount integer, p_now timestamptz
) returns integer language plpgsql as $$
declare
  rank_before member_rank;
begin
  if p_amount = 0 or not lock_point_account(p_user_id) then return 0; end if;
  -- Since the last recompute, points may have aged out or a threshold may have been lowered.
  select least(a.settled_rank, p.rank) into rank_before
    from point_accounts a, points_of(p_user_id, p_now) p where a.user_id = p_user_id;
  if post_point_event(p_user_id, p_source, p_ref, p_amount, p_now) is null then return 0; end if;
  perform settle_rank(p_user_id, rank_before, p_now);
  return p_amount;
end $$;
