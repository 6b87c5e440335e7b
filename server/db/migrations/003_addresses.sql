-- Up Migration
-- A shipment references its own copies, so editing or deleting a recipient changes no label.
create table addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null,
  company text not null default '',
  street1 text not null,
  street2 text not null default '',
  city text not null,
  region text not null default '',
  postal_code text not null default '',
  country char(2) not null check (country ~ '^[A-Z]{2}$'),
  phone text not null default '',
  email text not null default '',
  verified boolean not null default false,
  is_saved_recipient boolean not null default false,
  -- Equal for addresses that name the same recipient at the same location.
  address_key text not null,
  created_at timestamptz not null
);
create index on addresses (user_id);
create unique index addresses_saved_recipient_key on addresses (user_id, address_key)
  where is_saved_recipient;

alter table users add foreign key (default_from_address_id) references addresses on delete set null;
create index on users (default_from_address_id);

-- One row per distinct recipient of a purchased label, pointing at the latest copy of the address.
create table past_recipients (
  user_id uuid not null references users on delete cascade,
  address_key text not null,
  address_id uuid not null references addresses on delete cascade,
  last_used_at timestamptz not null,
  primary key (user_id, address_key)
);
create index on past_recipients (user_id, last_used_at desc);
create index on past_recipients (address_id);
