-- Up Migration
create table shipments (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  from_id uuid not null references addresses on delete cascade,
  to_id uuid not null references addresses on delete cascade,
  package_type text not null,
  length_in numeric not null check (length_in > 0 and length_in <= 108),
  width_in numeric not null check (width_in > 0 and width_in <= length_in),
  height_in numeric not null check (height_in > 0 and height_in <= length_in),
  weight_oz numeric not null check (weight_oz between 1 and 1120),
  hazmat_category text,
  international boolean not null,
  order_id uuid references orders on delete set null,
  order_address_hash text,
  ship_date date not null,
  insurance_cents integer not null default 0 check (insurance_cents >= 0),
  signature text not null default 'none' check (signature in ('none', 'standard', 'adult')),
  media_mail_eligible boolean not null default false,
  is_purchased boolean not null default false,
  created_at timestamptz not null,
  check (length_in + 2 * (width_in + height_in) <= 130)
);
create index on shipments (user_id);
create index on shipments (created_at) where not is_purchased;
create index on shipments (from_id);
create index on shipments (to_id);
create index on shipments (order_id) where order_id is not null;

create table rates (
  id text primary key,
  shipment_id uuid not null references shipments on delete cascade,
  service text not null,
  pricing text not null,
  amount_cents integer not null check (amount_cents > 0),
  list_amount_cents integer not null check (list_amount_cents >= amount_cents),
  retail_amount_cents integer,
  base_cents integer not null,
  fees jsonb not null default '[]',
  extras jsonb not null default '[]',
  billed_weight_oz numeric,
  est_days integer,
  est_delivery_date date,
  -- Opaque to features; the USPS gateway needs it again to buy the label.
  carrier_rate jsonb not null,
  expires_at timestamptz not null
);
create index on rates (shipment_id);

create table customs_forms (
  id uuid primary key default gen_random_uuid(),
  shipment_id uuid not null unique references shipments on delete cascade,
  contents_type text not null check (contents_type in ('merchandise', 'gift', 'documents', 'sample', 'return')),
  non_delivery text not null check (non_delivery in ('return', 'abandon')),
  itn text
);

-- Rows without a form are the user's history, which Reuse item searches.
create table customs_items (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  form_id uuid references customs_forms on delete cascade,
  item_index integer not null default 0,
  description text not null check (length(description) >= 3),
  search_text text not null,
  hs_code text not null check (hs_code ~ '^[0-9]{6,10}$'),
  quantity integer not null check (quantity > 0),
  value_cents integer not null check (value_cents > 0),
  weight_oz numeric not null check (weight_oz > 0),
  origin_country char(2) not null,
  times_used integer not null default 0
);
create index on customs_items (form_id);
create index on customs_items (user_id);
create unique index customs_history_key on customs_items (user_id, search_text) where form_id is null;

create table saved_packages (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null,
  package_type text not null,
  length_in numeric not null,
  width_in numeric not null,
  height_in numeric not null,
  weight_oz numeric not null,
  created_at timestamptz not null
);
create index on saved_packages (user_id);
