-- Without a store, a notice is the whole group's news.
create table notices (
  id uuid primary key default gen_random_uuid(),
  store_id text constraint notice_has_a_store references stores,
  title text not null,
  body text not null,
  -- An uploaded picture, or else the address of one that lives elsewhere.
  picture_id text constraint notice_has_its_picture references files,
  image_url text,
  published_at timestamptz(3) not null,
  point_award integer not null check (point_award >= 0),
  push boolean not null,
  withdrawn boolean not null default false
);
create index on notices (published_at, id) where store_id is null and not withdrawn;
create index on notices (store_id, published_at, id) where store_id is not null;
create index on notices (published_at desc, id);
create index on notices (picture_id) where picture_id is not null;

create table notice_reads (
  user_id uuid not null references users on delete cascade,
  notice_id uuid not null references notices,
  primary key (user_id, notice_id)
);
create index on notice_reads (notice_id);
