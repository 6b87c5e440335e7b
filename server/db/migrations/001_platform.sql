-- Up Migration
create extension if not exists btree_gin;

-- Layout required by @socket.io/postgres-adapter.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

-- Layout required by rate-limiter-flexible.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Carrier replies, shared by all servers because the USPS quota is per account.
create table reply_cache (
  key bytea primary key,
  reply jsonb not null,
  expires_at timestamptz not null
);
create index on reply_cache (expires_at);
