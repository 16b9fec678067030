alter table users add column payout_account_last4 text;
-- Where to pay a lister who deleted their account before the booking had run its course.
alter table bookings add column parting_payout_account_id text;

create type transfer_kind as enum ('rental', 'refund', 'award', 'payout');
create type transfer_status as enum ('pending', 'done', 'refused');

-- Money that we mean to move. The row commits with its cause, before the gateway is asked, and its
-- id is the idempotency key, so asking again is always safe.
create table transfers (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  kind transfer_kind not null,
  amount_minor integer not null check (amount_minor > 0),
  hold_id uuid references holds,
  payout_account_id text,
  status transfer_status not null default 'pending',
  try_at timestamptz not null,
  created_at timestamptz not null,
  check ((kind = 'payout') = (payout_account_id is not null)),
  check ((kind = 'payout') = (hold_id is null))
);
create unique index each_transfer_happens_once on transfers (booking_id, kind)
  where status <> 'refused';
create index on transfers (try_at) where status = 'pending';

-- Money that has moved, and whose it is. Every row balances, so every booking does. A refund takes
-- back shares, which shows as negative amounts.
create table ledger (
  id bigint generated always as identity primary key,
  booking_id uuid not null references bookings,
  transfer_id uuid not null unique references transfers,
  kind transfer_kind not null,
  gateway_id text not null,
  captured_minor integer not null default 0 check (captured_minor >= 0),
  refunded_minor integer not null default 0 check (refunded_minor >= 0),
  commission_minor integer not null default 0,
  runner_share_minor integer not null default 0,
  friend_share_minor integer not null default 0,
  paid_out_minor integer not null default 0 check (paid_out_minor >= 0),
  created_at timestamptz not null,
  constraint ledger_rows_balance
    check (captured_minor = refunded_minor + commission_minor + runner_share_minor + friend_share_minor)
);
create index on ledger (booking_id);

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only';
end $$;

create trigger append_only before update or delete on ledger
  for each row execute function refuse_ledger_change();

-- A lister who deletes their account while still owed money is emailed a code to claim it with.
create table earnings_claims (
  code_hash text primary key,
  user_id uuid not null references users,
  -- Finds the claim for someone who has lost their code. Cleared once nothing is owed.
  email_hash text
);
create index on earnings_claims (email_hash) where email_hash is not null;
