-- The whole market's entries, counted ahead of time. An entry is in a tally for each of the fifteen
-- mixes of its facets: "size 10", "size 10 and red", "red and Aje", and so on.
--
-- A tally is the sum of its rows. Writers only append, so they never wait for one another, and a job
-- folds the rows together.
create table search_tallies (
  -- Which of the next four columns it has: 0110 is a size and a colour. The others are null.
  facets bit(4) not null,
  event_types text collate "C",
  size text collate "C",
  colour text collate "C",
  label_key text collate "C",
  -- 1 for entries that came, and -1 for entries that went.
  sign integer not null,
  -- One for each entry, lowest first, so that one tally answers for any top price.
  prices_minor integer[] not null,
  folded boolean not null default false
);
create index on search_tallies (facets, size, colour, label_key);
create index on search_tallies (facets, label_key, colour);

create function tally_changed_entries() returns trigger language plpgsql as $$
begin
  insert into public.search_tallies
  select ~grouping(event_types, size, colour, label_key)::bit(4), event_types, size, colour,
    label_key, tg_argv[0]::integer, array_agg(price_minor order by price_minor)
  from changed group by cube (event_types, size, colour, label_key)
  having num_nonnulls(event_types, size, colour, label_key) > 0;
  return null;
end $$;

-- An entry is replaced, never updated.
create trigger tally_inserted after insert on search_entries referencing new table as changed
  for each statement execute function tally_changed_entries('1');
create trigger tally_deleted after delete on search_entries referencing old table as changed
  for each statement execute function tally_changed_entries('-1');

-- For taking hidden listers' entries off the tallies.
create index search_entries_by_lister on search_entries (lister_id)
  include (price_minor, event_types, size, colour, label_key);
