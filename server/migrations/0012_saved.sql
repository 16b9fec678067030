create table saved_items (
  user_id uuid not null references users,
  item_id uuid not null references items on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, item_id)
);
create index on saved_items (item_id);

create table saved_searches (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  name text not null check (char_length(name) between 1 and 80),
  -- Where a searcher is, is never stored.
  filters jsonb not null check (not filters ?| array['lat', 'lng']),
  sort text not null,
  origin_campus_id uuid references campuses on delete set null,
  alerts boolean not null,
  -- Items published after this are new to it.
  checked_at timestamptz not null,
  alerted_at timestamptz,
  created_at timestamptz not null
);
create index on saved_searches (user_id);
