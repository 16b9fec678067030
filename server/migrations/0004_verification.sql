create type verification_status as enum ('pending', 'verified', 'failed');

create table verifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  selfie_photo_id uuid references photos on delete set null,
  id_photo_id uuid references photos on delete set null,
  -- Null when the matcher failed.
  match_score numeric(4, 3) check (match_score between 0 and 1),
  status verification_status not null,
  reviewed_by uuid references moderators,
  rejection_reason text check (char_length(rejection_reason) <= 500),
  decided_at timestamptz,
  created_at timestamptz not null
);
create index on verifications (user_id, created_at);
