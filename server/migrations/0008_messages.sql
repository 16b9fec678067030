create table conversations (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references items,
  borrower_id uuid not null references users,
  lister_id uuid not null references users,
  -- The position of the last message that each has read.
  borrower_read_position integer not null default 0,
  lister_read_position integer not null default 0,
  last_message_at timestamptz,
  created_at timestamptz not null,
  unique (item_id, borrower_id),
  check (borrower_id <> lister_id)
);
create index on conversations (borrower_id, last_message_at desc);
create index on conversations (lister_id, last_message_at desc);

create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  -- Counts up within a conversation: two messages can share a timestamp, but not a position.
  position integer not null,
  sender_id uuid not null references users,
  client_id text,
  body text not null check (char_length(body) <= 2000),
  photo_id uuid references photos,
  flagged boolean not null,
  -- Set by a moderator. The message stays as evidence.
  hidden_at timestamptz,
  flag_resolved_at timestamptz,
  created_at timestamptz not null,
  unique (conversation_id, position),
  unique (conversation_id, sender_id, client_id),
  check (body <> '' or photo_id is not null)
);
create index on messages (created_at);
create index on messages (photo_id) where photo_id is not null;

create function refuse_message_edit() returns trigger language plpgsql as $$
begin
  raise exception 'Messages are a record and cannot be edited';
end $$;

create trigger keep_the_record
  before update of id, conversation_id, position, sender_id, body, photo_id, flagged, created_at
  on messages for each row execute function refuse_message_edit();
