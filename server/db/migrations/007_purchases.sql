-- Up Migration
-- These tables are the financial record: their rows outlive a deleted label or account.
create table purchases (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users on delete set null,
  idempotency_key text not null,
  state text not null,
  amount_cents integer not null check (amount_cents > 0),
  created_at timestamptz not null,
  unique (user_id, idempotency_key)
);
create index on purchases (user_id, created_at);

create table purchase_items (
  id uuid primary key default gen_random_uuid(),
  purchase_id uuid not null references purchases,
  item_index integer not null,
  shipment_id uuid references shipments on delete set null,
  rate_id text references rates on delete set null,
  order_id uuid references orders on delete set null,
  label_id uuid unique references labels on delete set null,
  amount_cents integer not null check (amount_cents > 0),
  discount_cents integer not null default 0 check (discount_cents >= 0),
  state text not null,
  unique (purchase_id, item_index)
);

create table refunds (
  id uuid primary key default gen_random_uuid(),
  purchase_item_id uuid not null unique references purchase_items,
  label_id uuid unique references labels on delete set null,
  amount_cents integer not null check (amount_cents > 0),
  state text not null,
  requested_at timestamptz not null
);
