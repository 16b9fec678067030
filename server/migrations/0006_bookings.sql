create type booking_state as enum (
  'requested', 'accepted', 'declined', 'cancelled', 'handed_over', 'returned', 'late', 'disputed',
  'completed'
);

create type card_problem as enum ('rental_refused', 'deposit_not_held');
create type hold_status as enum ('asked', 'held', 'refused', 'captured', 'released');

-- An authorisation on a card. The row is written before the gateway is asked, and its id is the
-- idempotency key, so no hold can exist without one. A hold that no booking claims is released.
create table holds (
  id uuid primary key default gen_random_uuid(),
  -- The same for each retry of one attempt.
  attempt text not null,
  amount_minor integer not null check (amount_minor > 0),
  currency text not null,
  card_token text not null,
  -- The gateway's id for the hold that this one takes over from.
  renews text,
  status hold_status not null default 'asked',
  gateway_id text,
  expires_at timestamptz not null,
  claimed boolean not null default false,
  unwanted boolean not null default false,
  -- When the payment jobs next look at it. Null while there is nothing to do.
  try_at timestamptz,
  created_at timestamptz not null
);
create unique index on holds (attempt) where not unwanted;
create index on holds (try_at) where try_at is not null;

create table bookings (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references items,
  borrower_id uuid not null references users,
  lister_id uuid not null references users,
  idempotency_key text not null,
  state booking_state not null,

  -- What was agreed. Later edits to the listing or the friend's share don't reach a booking.
  start_date date not null,
  end_date date not null,
  time_zone text not null,
  starts_at timestamptz not null,
  due_at timestamptz not null,
  meeting_place text not null check (char_length(meeting_place) between 1 and 120),
  checklist text[] not null,
  item_title text not null,
  item_photo_ids uuid[] not null,
  item_details jsonb not null,
  currency text not null,
  rental_minor integer not null check (rental_minor > 0),
  deposit_minor integer not null check (deposit_minor >= 0),
  commission_minor integer not null check (commission_minor between 0 and rental_minor),
  friend_owner_id uuid references friend_owners,
  friend_share_pct integer not null default 0 check (friend_share_pct between 0 and 100),

  card_brand text not null,
  card_last4 text not null check (card_last4 ~ '^[0-9]{4}$'),
  card_problem card_problem,
  -- The rental's hold.
  payment_id uuid not null references holds,
  deposit_hold_id uuid references holds,
  renew_deposit_at timestamptz,
  -- The lister has accepted, and the gateway hasn't yet said whether the card paid.
  capturing boolean not null default false,
  refund_minor integer not null default 0 check (refund_minor between 0 and rental_minor),
  award_minor integer not null default 0 check (award_minor between 0 and deposit_minor),
  -- When the lister's earnings became final.
  earned_at timestamptz,
  friend_settled_at timestamptz,

  handover_code text not null check (handover_code ~ '^[0-9]{4}$'),
  code_misses integer not null default 0,
  -- An earlier borrower still had the outfit when this rental started.
  item_was_out boolean not null default false,
  accepted_at timestamptz,
  handed_over_at timestamptz,
  return_claimed_at timestamptz,
  returned_at timestamptz,
  -- Set while it is in the moderators' queue.
  case_opened_at timestamptz,
  -- The last reminder in the present state.
  reminded_at timestamptz,

  -- Worked out afresh at every save. The most urgent bookings are listed first.
  next_check_at timestamptz,
  borrower_urgency smallint not null default 0,
  lister_urgency smallint not null default 0,

  created_at timestamptz not null,
  unique (borrower_id, idempotency_key),
  check (borrower_id <> lister_id),
  check (end_date - start_date between 0 and 13)
);
create index on bookings (borrower_id, borrower_urgency desc, created_at desc, id desc);
create index on bookings (lister_id, lister_urgency desc, created_at desc, id desc);
create index on bookings (lister_id, created_at desc, id desc);
create index on bookings (item_id, borrower_id);
create index on bookings (friend_owner_id) where friend_owner_id is not null;
create index on bookings (next_check_at) where next_check_at is not null;
create index on bookings (renew_deposit_at) where renew_deposit_at is not null;
create index on bookings (case_opened_at, id) where case_opened_at is not null;
create unique index an_item_is_out_once on bookings (item_id)
  where handed_over_at is not null and returned_at is null and state <> 'completed';

create type booking_actor as enum ('borrower', 'lister', 'moderator', 'outlend');
create type booking_step as enum (
  'request', 'accept', 'decline', 'replaceCard', 'handover', 'newCode', 'claimReturn',
  'confirmReturn', 'cancel', 'report', 'expire', 'markLate', 'escalate', 'complete'
);

-- The timeline. Both parties read it.
create table booking_events (
  id bigint generated always as identity primary key,
  booking_id uuid not null references bookings,
  step booking_step not null,
  actor booking_actor not null,
  state booking_state not null,
  note text not null default '',
  created_at timestamptz not null
);
create index on booking_events (booking_id, id);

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
