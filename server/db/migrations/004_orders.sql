-- Up Migration
create table store_connections (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  marketplace text not null,
  external_store_id text not null,
  status text not null check (status in ('active', 'expired', 'revoked')),
  last_synced_at timestamptz
);

create table orders (
  id uuid primary key default gen_random_uuid(),
  connection_id uuid not null references store_connections on delete cascade,
  external_order_id text not null,
  buyer_address_id uuid references addresses on delete set null,
  items jsonb not null,
  status text not null check (status in ('awaiting', 'shipped')),
  label_id uuid,
  unique (connection_id, external_order_id)
);
