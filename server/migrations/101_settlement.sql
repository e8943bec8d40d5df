-- Running totals of the ledger, so that a day's report reads only the entries that are newer.
create table settlement_progress (
  is_only_row boolean primary key default true check (is_only_row),
  through_id bigint not null
);
insert into settlement_progress (through_id) values (0);

-- One row for each Japanese day and store, or scheme merchant. The row with neither holds the
-- balances that cards were issued with. Every figure but `change` is positive in normal trade.
create table settlement_totals (
  day date not null,
  store_id text not null,
  merchant_name text not null,
  code_payments bigint not null,
  code_refunds bigint not null,
  plastic_payments bigint not null,
  plastic_refunds bigint not null,
  topups bigint not null,
  -- In the balance outstanding.
  change bigint not null,
  primary key (day, store_id, merchant_name)
);

create table settlement_days (
  day date primary key,
  change bigint not null
);

-- Totals a range of entries. A negative refund is a cancelled top-up, and counts against top-ups.
create function total_entries(p_after_id bigint, p_through_id bigint)
returns setof settlement_totals language sql stable as $$
  select (occurred_at at time zone interval '9 hours')::date,
         coalesce(store_id, ''),
         case when store_id is null then coalesce(store_name, '') else '' end,
         sum(case when kind = 'payment' and channel = 'app' then -amount_yen else 0 end)::bigint,
         sum(case when kind = 'refund' and channel = 'app' then amount_yen else 0 end)::bigint,
         sum(case when kind = 'payment' and channel = 'card' then -amount_yen else 0 end)::bigint,
         sum(case when kind = 'refund' and channel = 'card' and amount_yen > 0
                  then amount_yen else 0 end)::bigint,
         sum(case when kind = 'topup' or (kind = 'refund' and amount_yen < 0)
                  then amount_yen else 0 end)::bigint,
         sum(amount_yen)::bigint
    from ledger_entries
   where id > p_after_id and id <= p_through_id and not declined and amount_yen <> 0
   group by 1, 2, 3
$$;
