-- Pictures and PDFs, under the SHA-256 of their content. A file is kept for as long as a foreign
-- key points at it.
create table files (
  id text primary key,
  content_type text not null,
  bytes bytea not null,
  -- The others are served by the feature that owns them, under its own rules.
  is_public boolean not null,
  stored_at timestamptz not null
);
-- The content is compressed already.
alter table files alter bytes set storage external;
