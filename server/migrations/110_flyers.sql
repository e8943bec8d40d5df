-- A file that has been drawn as pages: the PDF as it came, or a picture's one page.
create table flyer_uploads (
  file_id text primary key references files,
  thumbnail_id text not null references files,
  is_pdf boolean not null,
  uploaded_at timestamptz not null
);
create index on flyer_uploads (thumbnail_id);

create table flyer_pages (
  file_id text not null references flyer_uploads on delete cascade,
  number integer not null,
  picture_id text not null references files,
  primary key (file_id, number)
);
create index on flyer_pages (picture_id);

-- What staff publish: one upload with its title and dates, for any number of stores.
create table flyer_editions (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  file_id text not null constraint edition_has_an_upload references flyer_uploads,
  valid_from date not null,
  valid_to date not null,
  published_at timestamptz not null,
  -- The day of `published_at` in Japan.
  published_on date not null,
  withdrawn boolean not null default false,
  check (valid_from <= valid_to and published_on <= valid_to),
  unique (id, valid_to)
);
create index on flyer_editions (file_id);
create index on flyer_editions (published_on);

-- An edition at one store. `valid_to` is copied so that a store's past flyers are never read.
create table flyers (
  id uuid primary key default gen_random_uuid(),
  edition_id uuid not null,
  store_id text not null constraint flyer_has_a_store references stores on delete cascade,
  valid_to date not null,
  -- The day on which those who saved the store were told.
  announced_on date,
  unique (edition_id, store_id),
  foreign key (edition_id, valid_to) references flyer_editions (id, valid_to)
    on update cascade on delete cascade
);
create index on flyers (store_id, valid_to);

-- The flyers that shoppers can see at an instant. The planner inlines it.
create function visible_flyers(p_now timestamptz) returns table (
  id uuid, store_id text, title text, file_id text, thumbnail_id text, is_pdf boolean,
  valid_from date, valid_to date, published_at timestamptz
) language sql stable as $$
  select f.id, f.store_id, e.title, e.file_id, u.thumbnail_id, u.is_pdf,
         e.valid_from, e.valid_to, e.published_at
    from flyers f
    join flyer_editions e on e.id = f.edition_id
    join flyer_uploads u on u.file_id = e.file_id
   where f.valid_to >= (p_now at time zone interval '9 hours')::date
     and e.published_on <= (p_now at time zone interval '9 hours')::date
     and not e.withdrawn
$$;
