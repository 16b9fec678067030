create table stores (
  id uuid primary key default gen_random_uuid(),
  owner_user_id uuid not null unique references users,
  name text not null check (char_length(name) between 3 and 40),
  bio text not null default '' check (char_length(bio) <= 300),
  campus_id uuid not null references campuses,
  created_at timestamptz not null,
  unique (id, owner_user_id, campus_id)
);
create index on stores (campus_id);

create table friend_owners (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  label text not null check (char_length(label) between 1 and 40),
  payout_share_pct integer not null check (payout_share_pct between 0 and 100),
  archived boolean not null default false,
  unique (store_id, id)
);
create unique index friend_labels_differ on friend_owners (store_id, lower(label))
  where not archived;

create type item_status as enum ('draft', 'live', 'paused', 'removed');

create table items (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null,
  lister_id uuid not null,
  campus_id uuid not null,
  friend_owner_id uuid,
  title text not null check (char_length(title) <= 60),
  description text not null default '' check (char_length(description) <= 1000),
  care_note text not null default '' check (char_length(care_note) <= 200),
  size text,
  colour text,
  label text not null default '' check (char_length(label) <= 40),
  label_key text not null default '',
  event_types text[] not null default '{}',
  price_per_day_minor integer not null check (price_per_day_minor >= 0),
  deposit_minor integer not null check (deposit_minor >= 0),
  currency text not null check (char_length(currency) = 3),
  photo_ids uuid[] not null check (cardinality(photo_ids) <= 8),
  -- The point is the campus's, unless the lister chose their own area.
  own_area boolean not null default false,
  lat double precision not null default 0 check (lat between -90 and 90),
  lng double precision not null default 0 check (lng between -180 and 180),
  confirmed boolean not null default false,
  status item_status not null,
  -- The phone's id for the draft that became this item.
  client_id uuid,
  -- Set by a moderator. The item stays as evidence.
  hidden_at timestamptz check (hidden_at is null or status <> 'live'),
  published_at timestamptz,
  created_at timestamptz not null,
  -- An item's campus is its store's, and follows it.
  foreign key (store_id, lister_id, campus_id)
    references stores (id, owner_user_id, campus_id) on update cascade,
  foreign key (store_id, friend_owner_id) references friend_owners (store_id, id),
  constraint published_items_are_complete check (
    status in ('draft', 'removed') or (
      confirmed and title <> '' and size is not null and colour is not null
      and price_per_day_minor > 0 and cardinality(photo_ids) >= 1 and published_at is not null
    )
  )
);
create index on items (store_id, created_at desc);
create index on items (campus_id, status);
create unique index on items (store_id, client_id) where client_id is not null;

create function place_item_at_campus() returns trigger language plpgsql as $$
begin
  select lat, lng into new.lat, new.lng from public.campuses where id = new.campus_id;
  return new;
end $$;

create trigger a_place_at_campus before insert or update of campus_id, own_area on items
  for each row when (not new.own_area) execute function place_item_at_campus();

create function move_items_with_campus() returns trigger language plpgsql as $$
begin
  update public.items set lat = new.lat, lng = new.lng where campus_id = new.id and not own_area;
  return null;
end $$;

create trigger move_items after update of lat, lng on campuses
  for each row when (old.lat <> new.lat or old.lng <> new.lng)
  execute function move_items_with_campus();
