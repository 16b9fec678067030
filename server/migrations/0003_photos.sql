create type photo_kind as enum ('upload', 'identity');

create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  kind photo_kind not null,
  -- Set once the photo is on a listing. Any other photo needs a signed link.
  listed boolean not null default false,
  created_at timestamptz not null,
  check (kind = 'upload' or not listed)
);
create index on photos (owner_id);
