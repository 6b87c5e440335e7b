-- Up Migration
-- These tables are the financial record: their rows outlive a deleted label or account.
create table purchases (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users on delete set null,
  idempotency_key text not null,
  -- The request body, which a repeat of the key must match.
  rate_ids text[] not null,
  label_format text not null check (label_format in ('pdf', 'qr')),
  state text not null default 'created' check (state in (
    'created', 'awaiting_payment', 'authorizing', 'buying', 'capturing', 'succeeded',
    'voiding', 'failed'
  )),
  failure_code text,
  amount_cents integer not null check (amount_cents > 0),
  discount_cents integer not null check (discount_cents >= 0),
  -- The subscriptions behind the discount, which keep their used cap if the account is deleted.
  subscription_ids uuid[] not null default '{}',
  -- The deadline for payment and then, from state buying, for the answer from USPS.
  deadline_at timestamptz not null,
  -- When a worker may next claim the row: the end of the current lease or of a retry delay.
  due_at timestamptz,
  lease_number integer not null default 0,
  retry_count integer not null default 0,
  created_at timestamptz not null,
  unique (user_id, idempotency_key),
  check ((due_at is null) = (state in ('succeeded', 'failed'))),
  check ((failure_code is not null) = (state in ('voiding', 'failed')))
);
create index on purchases (user_id, created_at);
-- The monthly cap bounds how many purchases a user has in this index.
create index on purchases (user_id, created_at) where discount_cents > 0;
create index on purchases (due_at) where due_at is not null;
create index on purchases (user_id) where due_at is not null;

create table purchase_items (
  id uuid primary key default gen_random_uuid(),
  purchase_id uuid not null references purchases,
  item_index integer not null,
  shipment_id uuid references shipments on delete set null,
  order_id uuid references orders on delete set null,
  label_id uuid unique references labels on delete set null,
  international boolean not null,
  amount_cents integer not null check (amount_cents > 0),
  discount_cents integer not null default 0 check (discount_cents >= 0),
  -- bought: USPS made the label. succeeded: paid for and released. cancelled: being refunded.
  state text not null default 'pending'
    check (state in ('pending', 'bought', 'succeeded', 'failed', 'cancelled')),
  failure_code text,
  carrier_key uuid not null default gen_random_uuid(),
  carrier_request jsonb,
  -- Label calls that USPS has not clearly refused. Above 0, a label may exist.
  open_attempt_count integer not null default 0 check (open_attempt_count >= 0),
  carrier_amount_cents integer,
  tracking_number text,
  label_broker_id text,
  pdf bytea,
  qr_png bytea,
  -- Cancellation at USPS of a label that a failed item may have left behind.
  cancel_due_at timestamptz,
  cancel_outcome text check (cancel_outcome in ('cancelled', 'disputed', 'denied', 'not_found')),
  unique (purchase_id, item_index),
  check ((failure_code is not null) = (state = 'failed')),
  check (tracking_number is not null or state in ('pending', 'failed')),
  check (cancel_due_at is null or state = 'failed'),
  -- The request and the PDF hold addresses, so they are kept only while the routine needs them.
  check (carrier_request is null or state = 'pending'),
  check ((pdf is not null) = (state = 'bought'))
);
create unique index purchase_items_live_shipment_key on purchase_items (shipment_id)
  where state in ('pending', 'bought', 'succeeded');
create unique index purchase_items_live_order_key on purchase_items (order_id)
  where state in ('pending', 'bought', 'succeeded');
create index on purchase_items (shipment_id);
create index on purchase_items (order_id) where order_id is not null;
create index on purchase_items (cancel_due_at) where cancel_due_at is not null;

create table payments (
  id uuid primary key default gen_random_uuid(),
  purchase_id uuid not null unique references purchases,
  processor_ref text not null unique,
  customer_id uuid not null,
  return_url text not null,
  -- Null until the payment exists at the switch.
  client_secret text,
  method text check (method in ('card', 'wallet')),
  status text not null default 'pending'
    check (status in ('pending', 'succeeded', 'failed', 'refunded')),
  amount_cents integer not null check (amount_cents > 0),
  captured_cents integer not null default 0,
  refunded_cents integer not null default 0,
  check (refunded_cents between 0 and captured_cents),
  check ((captured_cents > 0) = (status in ('succeeded', 'refunded')))
);

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  -- Null for the return of an overpayment: money captured beyond the released labels.
  purchase_item_id uuid unique references purchase_items,
  label_id uuid unique references labels on delete set null,
  processor_ref text not null unique,
  amount_cents integer not null check (amount_cents > 0),
  state text not null
    check (state in ('requested', 'disputed', 'approved', 'paying', 'paid', 'denied')),
  due_at timestamptz,
  retry_count integer not null default 0,
  bounce_count integer not null default 0,
  requested_at timestamptz not null,
  hold_ends_at timestamptz not null,
  check ((due_at is null) = (state in ('disputed', 'paid', 'denied')))
);
create unique index refunds_overpayment_key on refunds (payment_id) where purchase_item_id is null;
create index on refunds (payment_id);
create index on refunds (due_at) where due_at is not null;
