create table surveys (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  questions jsonb not null,
  questions_hash text not null generated always as (md5(questions::text)) stored,
  point_award integer not null check (point_award >= 0),
  closes_at timestamptz(3) not null,
  withdrawn boolean not null default false,
  created_at timestamptz not null,
  unique (id, questions_hash)
);
create index on surveys (closes_at, id);

-- An answer points at the very questions that it answered, so they cannot change under it.
create table survey_answers (
  survey_id uuid not null,
  user_id uuid not null references users on delete cascade,
  questions_hash text not null,
  answers jsonb not null,
  submitted_at timestamptz(3) not null,
  primary key (user_id, survey_id),
  constraint answered_questions_are_frozen
    foreign key (survey_id, questions_hash) references surveys (id, questions_hash)
);
create index on survey_answers (survey_id, submitted_at, user_id);
