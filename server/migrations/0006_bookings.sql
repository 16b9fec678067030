create type booking_state as enum (
  'requested', 'accepted', 'declined', 'cancelled', 'handed_over', 'returned', 'late', 'disputed',
  'completed'
);

create table bookings (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references items,
  borrower_id uuid not null references users,
  lister_id uuid not null references users,
  start_date date not null,
  end_date date not null,
  meeting_place text not null check (char_length(meeting_place) between 1 and 120),
  handover_code text not null check (handover_code ~ '^[0-9]{4}$'),
  state booking_state not null,
  rental_minor integer not null check (rental_minor > 0),
  deposit_minor integer not null check (deposit_minor >= 0),
  commission_minor integer not null check (commission_minor between 0 and rental_minor),
  payment_id text not null,
  due_at timestamptz not null,
  -- The item as agreed. Later edits to the listing don't reach a booking.
  item_title text not null,
  item_photo_ids uuid[] not null,
  created_at timestamptz not null,
  check (borrower_id <> lister_id),
  check (end_date - start_date between 0 and 13)
);
create index on bookings (borrower_id, created_at desc);
create index on bookings (lister_id, created_at desc);
create index on bookings (item_id, borrower_id);

create type block_reason as enum ('booking', 'owner');

-- Days on which an item can't be rented.
create table blocks (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references items,
  start_date date not null,
  end_date date not null,
  reason block_reason not null,
  booking_id uuid unique references bookings,
  check (start_date <= end_date),
  check ((reason = 'booking') = (booking_id is not null)),
  constraint blocks_never_overlap
    exclude using gist (item_id with =, daterange(start_date, end_date, '[]') with &&)
);
