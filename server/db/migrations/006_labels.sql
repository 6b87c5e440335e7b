-- Up Migration
create table labels (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  shipment_id uuid not null references shipments on delete cascade,
  rate_id text not null references rates on delete cascade,
  tracking_number text unique,
  label_broker_id text,
  cost_cents integer not null check (cost_cents > 0),
  discount_cents integer not null default 0 check (discount_cents >= 0),
  status text not null check (status in (
    'purchasing', 'ready', 'in_transit', 'out_for_delivery', 'delivered', 'exception',
    'refund_requested', 'refunded', 'failed'
  )),
  status_detail text,
  tags text[] not null default '{}',
  archived boolean not null default false,
  expected_delivery_date date,
  created_at timestamptz not null,
  last_event_at timestamptz,
  check ((tracking_number is null) = (status in ('purchasing', 'failed')))
);
create index on labels (user_id, created_at desc, id desc);
create index on labels (shipment_id);
create index on labels (rate_id);

alter table orders add foreign key (label_id) references labels on delete set null;
create index on orders (label_id);

create table label_documents (
  label_id uuid primary key references labels on delete cascade,
  pdf bytea not null,
  preview_png bytea,
  qr_png bytea
);
