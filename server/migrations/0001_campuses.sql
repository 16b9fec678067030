create extension if not exists btree_gist;
create extension if not exists pg_trgm;

create type campus_kind as enum ('school', 'university');
create type campus_status as enum ('pending', 'approved');

create table campuses (
  id uuid primary key default gen_random_uuid(),
  name text not null check (char_length(name) between 1 and 200),
  short_name text not null check (char_length(short_name) between 1 and 200),
  aliases text[] not null default '{}',
  kind campus_kind not null,
  locality text not null,
  region text not null,
  postcode text not null default '',
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  time_zone text not null,
  -- Breaks ties in search, so that a university's main campus comes before its branches.
  prominence smallint not null default 0,
  status campus_status not null default 'approved',
  -- A suggestion borrows its point and time zone from this campus until a moderator decides.
  nearest_campus_id uuid references campuses,
  suggested_by uuid,
  -- Once a moderator has set a campus's details, no list overwrites them.
  moderated boolean not null default false,
  created_at timestamptz not null default now(),
  check (status = 'approved' or nearest_campus_id is not null)
);
create index on campuses (nearest_campus_id) where nearest_campus_id is not null;

-- The name, locality and region of each campus since renamed or merged away, so that a list which
-- still has it doesn't bring it back.
create table retired_campus_keys (
  key text primary key
);
