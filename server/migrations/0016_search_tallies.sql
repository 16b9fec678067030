-- How many entries the whole market has of each label, and of each mix of events, size and colour.
-- A tally is the sum of its rows. Appending takes no lock, and a job folds the rows together.
create table search_tallies (
  event_types text collate "C",
  size text collate "C",
  colour text collate "C",
  label_key text collate "C",
  entries integer not null
);

create function tally_changed_entries() returns trigger language plpgsql as $$
begin
  insert into public.search_tallies
  select event_types, size, colour, label_key, count(*) * tg_argv[0]::integer from changed
  group by grouping sets ((event_types, size, colour), label_key);
  return null;
end $$;

-- An entry is replaced, never updated.
create trigger tally_inserted after insert on search_entries referencing new table as changed
  for each statement execute function tally_changed_entries('1');
create trigger tally_deleted after delete on search_entries referencing old table as changed
  for each statement execute function tally_changed_entries('-1');

-- For taking hidden listers' entries off the tallies.
create index on search_entries (lister_id) include (event_types, size, colour, label_key);
