create table conversations (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references items,
  borrower_id uuid not null references users,
  lister_id uuid not null references users,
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
