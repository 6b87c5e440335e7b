-- Up Migration
create table store_connections (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  marketplace text not null,
  external_store_id text not null,
  username text not null default '',
  status text not null check (status in ('active', 'expired', 'revoked')),
  -- Encrypted, and null unless the connection is active.
  tokens text,
  last_synced_at timestamptz,
  has_sync_failed boolean not null default false,
  next_sync_at timestamptz,
  unique (user_id, marketplace, external_store_id)
);
create index on store_connections (external_store_id);
create index on store_connections (next_sync_at) where status = 'active';

-- A connection in progress. The callback trades `state_hash` for `claim_code_hash`.
create table store_authorizations (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  app_url text not null,
  state_hash bytea unique,
  claim_code_hash bytea unique,
  -- The marketplace's authorization code, encrypted.
  authorization_code text,
  expires_at timestamptz not null
);
create index on store_authorizations (user_id);
create index on store_authorizations (expires_at);

create table orders (
  id uuid primary key default gen_random_uuid(),
  connection_id uuid not null references store_connections on delete cascade,
  external_order_id text not null,
  buyer_username text,
  -- Null once the buyer's data is erased.
  buyer_address_id uuid references addresses on delete set null,
  items jsonb not null,
  requested_service text,
  ships_via_hub boolean not null default false,
  ordered_at timestamptz not null,
  modified_at timestamptz not null,
  ship_by_at timestamptz,
  -- The marketplace's view: marked as shipped; paid and not cancelled.
  is_fulfilled boolean not null default false,
  is_shippable boolean not null default true,
  label_id uuid,
  tracking_upload_status text check (tracking_upload_status in ('pending', 'sent', 'failed')),
  -- What we have sent to the marketplace, which has no call to withdraw a number. An order that is
  -- fulfilled only by the numbers of refunded labels is still awaiting shipment.
  sent_tracking_numbers text[] not null default '{}',
  status text not null generated always as (
    case
      when label_id is not null then 'shipped'
      when is_fulfilled and cardinality(sent_tracking_numbers) = 0 then 'shipped'
      when is_shippable then 'awaiting'
      else 'closed'
    end
  ) stored,
  unique (connection_id, external_order_id)
);
create index on orders (connection_id, coalesce(ship_by_at, ordered_at), id)
  where status = 'awaiting';
create index on orders (connection_id, ordered_at, id) where status <> 'closed';
create index on orders (connection_id) where tracking_upload_status = 'pending';
create index on orders (buyer_username);
create index on orders (buyer_address_id);

-- The package last used for a set of listings in given quantities.
create table remembered_packages (
  user_id uuid not null references users on delete cascade,
  listing_ids text[] not null,
  listings_hash text not null,
  quantities jsonb not null,
  package_type text not null,
  length_in numeric not null,
  width_in numeric not null,
  height_in numeric not null,
  weight_oz numeric not null,
  hazmat_category text,
  media_mail_eligible boolean not null,
  used_at timestamptz not null,
  primary key (user_id, listings_hash, quantities)
);
create index on remembered_packages using gin (user_id, listing_ids) where hazmat_category is not null;

-- A shipment stores this when quoted, so that checkout notices a change of the buyer's address.
create function hash_order_address(order_id uuid) returns text language sql stable
  return (
    select md5(row(name, company, street1, street2, city, region, postal_code, country)::text)
    from orders join addresses on addresses.id = buyer_address_id
    where orders.id = order_id
  );
