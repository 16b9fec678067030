-- What search reads. All of it follows `items` by way of index_changed_items().

create extension if not exists cube;
create extension if not exists fuzzystrmatch;
create extension if not exists unaccent;

-- A point on the unit sphere. Straight lines between these sort as distances on the ground do.
-- In PL/pgSQL, because a SQL function is planned afresh at each mention in a search.
create function globe_point(lat double precision, lng double precision) returns cube
language plpgsql immutable parallel safe as $$
begin
  return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);
end $$;

-- Listings and queries are both split by this: "Alémais’ Mini-Dress" gives alemais, mini, dress.
create function words_in(phrase text) returns text[] stable parallel safe
  return array_remove(regexp_split_to_array(
    lower(translate(unaccent(normalize(phrase, nfkc)), '''`', '')), '[^[:alnum:]]+'
  ), '');

-- The stemmer gives nothing for words such as "the".
create function stem_of(word text) returns text immutable parallel safe
  return coalesce((ts_lexize('english_stem', word))[1], word);

-- A word's first five, six and seven letters, whole and with each letter left out. Two words that
-- start within one typo of each other share a key.
create function typo_keys(word text) returns text[] language plpgsql immutable parallel safe as $$
begin
  return array(
    select distinct overlay(left(word, letters) placing '' from gap for 1)
    from generate_series(5, 7) as letters, generate_series(1, 8) as gap
  );
end $$;

-- One narrow row for each live item.
create table search_entries (
  item_id uuid primary key references items on delete cascade,
  lister_id uuid not null,
  campus_id uuid not null,
  lat double precision not null,
  lng double precision not null,
  point cube not null,
  -- Minus the millisecond of publishing, so that every sort ascends in all of its columns.
  age_rank bigint not null,
  price_minor integer not null,
  size text collate "C" not null,
  colour text collate "C" not null,
  label_key text collate "C" not null,
  -- Such as ',formal,party,'. Text is matched and grouped several times faster than an array.
  event_types text collate "C" not null,
  -- Each word's stem, then `^stem` for those outside the description, `size:10`, and the tenth of a
  -- degree that it lies in, such as `cell:-340,1512`.
  terms tsvector not null
);
-- It covers the counts, which then read an area without touching the table.
create index search_entries_by_place on search_entries (lat, lng, age_rank, item_id)
  include (point, lister_id, price_minor, size, colour, label_key, event_types);
create index search_entries_by_age on search_entries (age_rank, item_id);
create index search_entries_by_price on search_entries (price_minor, age_rank, item_id);
create index on search_entries (campus_id);
create index on search_entries (size, colour);
create index on search_entries (colour);
create index on search_entries (label_key);
create index on search_entries using gin (terms) with (gin_pending_list_limit = 256);

-- As last analysed. A function, so that the planner knows the number too.
create function estimated_entries() returns real language plpgsql stable parallel safe as $$
begin
  return (select greatest(reltuples, 0) from pg_class where oid = 'search_entries'::regclass);
end $$;

-- Items share few points, so the nearest are found by walking these outwards.
create table search_places (
  id uuid primary key default gen_random_uuid(),
  lat double precision not null,
  lng double precision not null,
  point cube not null,
  unique (lat, lng)
);
create index on search_places using gist (point);

-- Every word in a listing, for completing and correcting queries. A nightly job recounts `uses`.
create table search_words (
  word text collate "C" primary key,
  stem text collate "C" not null generated always as (stem_of(word)) stored,
  typo_keys text[] collate "C" not null generated always as (typo_keys(word)) stored,
  uses integer not null default 1
);
create index on search_words (stem);
create index on search_words using gin (typo_keys) with (fastupdate = off);

-- A label's first spelling, until the same job finds its commonest.
create table search_labels (
  key text collate "C" primary key,
  name text not null,
  uses integer not null default 1
);
create index on search_labels (uses desc, key);
create index on search_labels using gin (key gin_trgm_ops) with (fastupdate = off);

-- Replaces the changed items' entries, and adds any words, places and labels that are new.
create function index_changed_items() returns trigger language plpgsql
set search_path = public as $$
begin
  delete from search_entries where item_id = any (array(select id from changed));

  with live as materialized (
    select *, words_in(description) as body, words_in(
      concat_ws(' ', title, label, label_key, colour, array_to_string(event_types, ' '))
    ) as heading
    from changed where status = 'live'
  ), entries as (
    insert into search_entries (
      item_id, lister_id, campus_id, lat, lng, point,
      age_rank, price_minor, size, colour, label_key, event_types, terms
    )
    select id, lister_id, campus_id, lat, lng, globe_point(lat, lng),
      -floor(extract(epoch from published_at) * 1000), price_per_day_minor, size, colour, label_key,
      ',' || array_to_string(array(select unnest(event_types) order by 1), ',') || ',',
      array_to_tsvector(array(
        select stem_of(left(word, 40)) from unnest(heading || body) as word
        union all select '^' || stem_of(left(word, 40)) from unnest(heading) as word
        union all select 'size:' || size
        union all select 'cell:' || floor(lat * 10)::integer || ',' || floor(lng * 10)::integer
      ))
    from live
  )
  -- Sorted, here and below, so that two listings with the same new words can't deadlock.
  insert into search_words (word)
  select word from (select distinct left(unnest(heading || body), 40) as word from live) as listed
  where not exists (select from search_words where search_words.word = listed.word)
  order by word on conflict do nothing;

  insert into search_places (lat, lng, point)
  select lat, lng, globe_point(lat, lng) from changed where status = 'live'
  group by lat, lng order by lat, lng on conflict do nothing;

  insert into search_labels (key, name)
  select label_key, min(label) from changed where status = 'live' and label_key <> ''
  group by label_key order by label_key on conflict do nothing;
  return null;
end $$;

create trigger index_inserted after insert on items referencing new table as changed
  for each statement execute function index_changed_items();
create trigger index_updated after update on items referencing new table as changed
  for each statement execute function index_changed_items();

-- Those who are suspended, or on either side of a block with the viewer. Their entries stay, and are
-- left out as each search runs. In PL/pgSQL, which keeps its plan from one search to the next.
create function listers_hidden_from(viewer_id uuid) returns setof uuid
language plpgsql stable parallel safe as $$
begin
  return query
    select id from users where suspended
    union all select blocked_id from blocked_users where blocker_id = viewer_id
    union all select blocker_id from blocked_users where blocked_id = viewer_id;
end $$;
create index suspended_users on users (id) where suspended;

-- For "free on": a page asks about one item at a time, and the counts about all of them at once.
create index blocks_by_item on blocks (item_id, end_date, start_date);
create index blocks_by_date on blocks (end_date, start_date, item_id);
