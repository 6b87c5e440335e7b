-- Up Migration
create table tracking_events (
  id uuid primary key default gen_random_uuid(),
  label_id uuid not null references labels on delete cascade,
  code text not null,
  description text not null,
  city text,
  -- The label status that this event implies; null for pre-shipment and unknown events.
  status text check (status in ('in_transit', 'out_for_delivery', 'delivered', 'exception')),
  status_detail text,
  is_pre_shipment boolean not null default false,
  occurred_at timestamptz not null,
  unique (label_id, code, occurred_at)
);

-- One row per label that is still polled.
create table tracking_polls (
  label_id uuid primary key references labels on delete cascade,
  due_at timestamptz not null
);
create index on tracking_polls (due_at);

-- The last hour's tracking calls by all servers, because the USPS quota is per account.
create table tracking_calls (
  id bigint primary key generated always as identity,
  called_at timestamptz not null,
  -- From the Retry-After header of a 429 reply. No server calls before this instant.
  retry_at timestamptz
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  dedupe_key text not null,
  title text not null,
  body text not null,
  -- The deep link that the notification opens, such as labels/<id>.
  path text not null,
  mail_fallback boolean not null,
  -- Both are null until the delivery job has finished.
  processed_at timestamptz,
  channel text check (channel in ('socket', 'push', 'mail', 'none')),
  unique (user_id, dedupe_key)
);
create index on notifications (processed_at);
