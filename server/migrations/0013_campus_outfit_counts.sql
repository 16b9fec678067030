-- A campus's live items are the sum of its changes. Appending takes no lock, where a counter would
-- queue every lister at a busy campus behind one row. A job folds the rows together.
create table campus_outfit_changes (
  campus_id uuid not null,
  change integer not null
);
create index on campus_outfit_changes (campus_id) include (change);

create function record_outfit_changes() returns trigger language plpgsql as $$
begin
  insert into public.campus_outfit_changes
  select campus_id, count(*) * tg_argv[0]::integer from changed where status = 'live' group by 1;
  return null;
end $$;

create trigger count_inserted after insert on items referencing new table as changed
  for each statement execute function record_outfit_changes('1');
create trigger count_updated after update on items referencing new table as changed
  for each statement execute function record_outfit_changes('1');
create trigger uncount_updated after update on items referencing old table as changed
  for each statement execute function record_outfit_changes('-1');
create trigger uncount_deleted after delete on items referencing old table as changed
  for each statement execute function record_outfit_changes('-1');
