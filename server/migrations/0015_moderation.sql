-- A removed moderator's row stays, because the audit log names them.
alter table moderators add column removed_at timestamptz;

-- One row a signed-in browser. Deleting it ends the sign-in.
create table staff_sign_ins (
  token_hash text primary key,
  moderator_id uuid not null references moderators,
  expires_at timestamptz not null
);

create table audit_log (
  id bigint generated always as identity primary key,
  moderator_id uuid not null references moderators,
  action text not null,
  -- The report, message, booking, verification or campus. It may since have been erased.
  subject_id uuid,
  -- The students whom it concerns.
  user_ids uuid[] not null default '{}',
  note text not null default '',
  created_at timestamptz not null
);
create index on audit_log (moderator_id, id);
create index on audit_log (action, id);
create index on audit_log using gin (user_ids);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log is append-only';
end $$;

create trigger append_only before update or delete on audit_log
  for each row execute function refuse_audit_change();

alter table messages
  add column flag_resolved_by uuid references moderators,
  add column flag_resolution_note text;

-- A reported listing's words as they were then. Its photos go in photo_ids.
alter table reports
  add column item_heading text not null default '',
  add column item_text text not null default '';

-- Whether either side was under 18 when a report was filed or a flagged message sent.
alter table reports add column involves_under18 boolean not null default false;
alter table messages add column involves_under18 boolean not null default false;

create index open_reports on reports ((not involves_under18), created_at, id)
  where status = 'open' and booking_id is null;
create index open_flags on messages ((not involves_under18), created_at, id)
  where flagged and flag_resolved_at is null;
create index users_by_words on users using gin ((' ' || display_name || ' ' || email) gin_trgm_ops);
create index on users (dob);
create index users_by_joining on users (created_at, id);
create index suspended_by_joining on users (created_at, id) where suspended;
create index on reports (resolved_at, id) where status <> 'open';
create index on messages (flag_resolved_at, id) where flagged and flag_resolved_at is not null;
create index on messages (sender_id) where flagged;
create index on booking_events (created_at, booking_id) where actor = 'moderator';
create index on campuses (created_at, id) where status = 'pending';
create index on ledger (created_at) include (kind, commission_minor);
create index on transfers (booking_id);
