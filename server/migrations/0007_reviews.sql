create table reviews (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  author_id uuid not null references users,
  target_id uuid not null references users,
  stars integer not null check (stars between 1 and 5),
  text text not null default '' check (char_length(text) <= 500),
  -- Null until both sides have posted or seven days pass.
  revealed_at timestamptz,
  -- Set by a moderator. The review stays as evidence.
  hidden_at timestamptz,
  created_at timestamptz not null,
  unique (booking_id, author_id)
);
create index on reviews (target_id, created_at desc, id desc);
