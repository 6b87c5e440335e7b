-- Up Migration
create table tracking_events (
  id uuid primary key default gen_random_uuid(),
  label_id uuid not null references labels on delete cascade,
  code text not null,
  description text not null,
  city text,
  -- The label status that this event implies; null for pre-shipment and unknown events.
  status text,
  occurred_at timestamptz not null,
  unique (label_id, code, occurred_at)
);
