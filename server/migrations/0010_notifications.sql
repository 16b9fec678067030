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
create index on notifications (user_id, link) where read_at is null;

create type device_platform as enum ('ios', 'android');

-- Where pushes go. A token lasts only as long as the sign-in that registered it.
create table devices (
  token text primary key,
  platform device_platform not null,
  sign_in_id uuid not null references sign_ins on delete cascade
);
create index on devices (sign_in_id);
