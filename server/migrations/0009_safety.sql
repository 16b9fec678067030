create table blocked_users (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocked_users (blocked_id);

create type report_status as enum ('open', 'resolved');

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  target_user_id uuid not null references users,
  booking_id uuid references bookings,
  item_id uuid references items,
  message_id uuid references messages on delete set null,
  review_id uuid references reviews,
  reason text not null,
  details text not null default '' check (char_length(details) <= 1000),
  photo_ids uuid[] not null default '{}',
  status report_status not null default 'open',
  resolved_by uuid references moderators,
  resolution_note text,
  resolved_at timestamptz,
  created_at timestamptz not null
);
create index on reports (target_user_id);
create index on reports (reporter_id);
create index on reports (booking_id) where booking_id is not null;
create index on reports (message_id) where message_id is not null;
