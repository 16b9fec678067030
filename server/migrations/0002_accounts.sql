create type verification_state as enum ('none', 'pending', 'verified', 'failed');

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_uid text not null unique default gen_random_uuid(),
  email text not null check (char_length(email) <= 254),
  password_hash text,
  display_name text not null check (char_length(display_name) between 1 and 60),
  dob date not null,
  campus_id uuid references campuses,
  verification verification_state not null default 'none',
  suspended boolean not null default false,
  payout_account_id text,
  rating_avg numeric(3, 2) not null default 0 check (rating_avg between 0 and 5),
  rating_count integer not null default 0 check (rating_count >= 0),
  muted_topics text[] not null default '{}',
  accepted_terms_at timestamptz not null,
  created_at timestamptz not null,
  deleted_at timestamptz,
  -- Not `unique`, which would make it a key. Changing a key, as a deletion does to the email, waits
  -- for every transaction that has mentioned the user, and so can deadlock.
  constraint emails_differ exclude (email with =)
);
create index on users (campus_id);

alter table campuses add foreign key (suggested_by) references users;

-- One row a signed-in phone. Deleting it ends both its refresh token and its access tokens.
create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  previous_token_hash text unique,
  rotated_at timestamptz not null
);
create index on sign_ins (user_id);

create table social_identities (
  issuer text not null,
  subject text not null,
  user_id uuid not null references users,
  -- Apple's refresh token, kept only to revoke it when the account is deleted.
  apple_token text,
  primary key (issuer, subject)
);
create index on social_identities (user_id);

-- Handed out before a social sign-in, and deleted when its ID token comes back.
create table sign_in_nonces (
  nonce_hash text primary key,
  expires_at timestamptz not null
);

create table password_resets (
  user_id uuid primary key references users,
  code_hash text not null unique,
  expires_at timestamptz not null
);

-- Counted here, so that a limit holds across server processes.
create table allowances (
  key text primary key,
  spent integer not null,
  resets_at timestamptz not null
);

create table moderators (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz not null
);
