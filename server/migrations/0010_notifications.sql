create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  topic text not null,
  title text not null,
  body text not null,
  -- The app screen that it opens, such as /booking/<id>.
  link text not null,
  read_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at desc, id desc);
