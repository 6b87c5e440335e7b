-- Up Migration
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  password_hash text,
  email_confirmed_at timestamptz,
  default_from_address_id uuid,
  -- Derived from store transactions. Readers compare the expiry columns with the clock.
  plan text not null default 'free' check (plan in ('free', 'plus')),
  plan_expires_at timestamptz,
  -- Like plan_expires_at, but excluding Sandbox and test purchases.
  discount_expires_at timestamptz,
  push_token text unique,
  -- The session that registered push_token.
  push_session_id uuid,
  notify_delivery boolean not null default true,
  notify_out_for_delivery boolean not null default true,
  notify_exception boolean not null default true,
  send_shipping_notice boolean not null default false,
  -- The customer id at the payment switch. Replacing it detaches every saved card.
  payment_customer_id uuid not null unique default gen_random_uuid(),
  created_at timestamptz not null,
  check (plan = 'free' or plan_expires_at is not null)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  -- Until then, this session may set a password without the current one.
  password_reset_expires_at timestamptz,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

-- Keyed by email because a first link sign-in creates the account.
create table sign_in_links (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  token_hash bytea not null unique,
  code_hash bytea not null,
  code_attempt_count integer not null default 0,
  expires_at timestamptz not null
);
create index on sign_in_links (email);
