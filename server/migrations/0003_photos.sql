create type photo_kind as enum ('upload', 'identity');

create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  kind photo_kind not null,
  -- Set while the photo is on a published item or a booking. Any other photo needs a signed link.
  listed boolean not null default false,
  -- When it was uploaded, or last seen to be in use.
  last_used_at timestamptz not null default now(),
  created_at timestamptz not null,
  check (kind = 'upload' or not listed)
);
create index on photos (owner_id);
create index on photos (last_used_at) where kind = 'upload';
