create table coupons (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  discount_text text not null,
  conditions text not null,
  valid_from timestamptz not null,
  valid_to timestamptz not null,
  -- Empty for a coupon that every brand takes.
  brand_ids text[] not null,
  promotion_code text not null,
  -- A coupon with a price is a reward.
  point_cost integer check (point_cost > 0),
  push boolean not null,
  created_at timestamptz not null,
  withdrawn_at timestamptz,
  check (valid_from < valid_to)
);
create index on coupons (valid_to, id);
create index on coupons (created_at desc, id);

create table member_coupons (
  user_id uuid not null references users on delete cascade,
  coupon_id uuid not null references coupons,
  bought boolean not null default false,
  activated_at timestamptz,
  used_at timestamptz,
  sale_id text,
  primary key (user_id, coupon_id),
  check (bought or activated_at is not null),
  check (used_at is null or activated_at is not null),
  check ((used_at is null) = (sale_id is null))
);
create index on member_coupons (coupon_id);
create index on member_coupons (sale_id) where sale_id is not null;

-- The coupons that a till would apply for a member. Withdrawing a reward only ends its sale.
create function ready_coupons(p_user_id uuid, p_now timestamptz) returns setof coupons
language sql stable as $$
  select c.* from member_coupons m join coupons c on c.id = m.coupon_id
   where m.user_id = p_user_id and m.activated_at is not null and m.used_at is null
     and p_now between c.valid_from and c.valid_to and (m.bought or c.withdrawn_at is null)
$$;
