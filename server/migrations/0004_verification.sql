create type verification_status as enum ('pending', 'verified', 'failed');
create type match_doubt as enum ('same_picture', 'turned_selfie', 'unclear_id');

create table verifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- Counts a user's tries from 1. The highest decides their status.
  attempt integer not null default 1,
  -- True once the user has tried again.
  replaced boolean not null default false,
  selfie_photo_id uuid references photos on delete set null,
  id_photo_id uuid references photos on delete set null,
  -- Null when the matcher failed.
  match_score numeric(4, 3) check (match_score between 0 and 1),
  doubt match_doubt,
  status verification_status not null,
  reviewed_by uuid references moderators,
  rejection_reason text check (char_length(rejection_reason) <= 500),
  decided_at timestamptz,
  created_at timestamptz not null,
  unique (user_id, attempt)
);
create index verifications_to_review on verifications (status, created_at, id)
  where reviewed_by is null and status <> 'verified' and selfie_photo_id is not null and not replaced;
create index on verifications (decided_at) where selfie_photo_id is not null;
-- Erasing any photo looks for it in both columns.
create index on verifications (selfie_photo_id) where selfie_photo_id is not null;
create index on verifications (id_photo_id) where id_photo_id is not null;
