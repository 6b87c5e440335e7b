-- Up Migration
-- A row outlives its account, so a refund stays on record and a new account can restore it.
create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users on delete set null,
  store text not null check (store in ('apple', 'google')),
  -- Apple: environment and original transaction id. Google: purchase token.
  external_id text not null,
  is_test boolean not null,
  is_replaced boolean not null default false,
  -- Google only. Null once the purchase token can no longer change.
  next_refresh_at timestamptz,
  unique (store, external_id)
);
create index on subscriptions (user_id);
create index on subscriptions (next_refresh_at) where next_refresh_at is not null;

-- In this table and the next, only a later observed_at replaces a row.
create table subscription_periods (
  subscription_id uuid not null references subscriptions on delete cascade,
  transaction_id text not null,
  product_id text not null,
  account_id text,
  starts_at timestamptz not null,
  expires_at timestamptz not null,
  is_void boolean not null,
  observed_at timestamptz not null,
  primary key (subscription_id, transaction_id)
);

create table subscription_renewals (
  subscription_id uuid primary key references subscriptions on delete cascade,
  status text not null check (status in ('renewing', 'cancelled', 'billing_retry', 'paused', 'pending')),
  due_at timestamptz,
  grace_expires_at timestamptz,
  observed_at timestamptz not null
);

-- For the savings figures; savingsQueries.js repeats this predicate.
create index labels_paid on labels (user_id, created_at desc, id desc)
  where status not in ('purchasing', 'failed', 'refund_requested', 'refunded');
-- The monthly cap bounds how many labels a user has in this index.
create index labels_discounted on labels (user_id) where discount_cents > 0;

create table shipping_notices (
  label_id uuid primary key references labels on delete cascade,
  created_at timestamptz not null
);

-- An opt-out applies to every sender.
create table shipping_notice_opt_outs (
  email_hash text primary key,
  created_at timestamptz not null
);
