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
  -- Millisecond precision, so that a paging cursor holds the exact value.
  created_at timestamptz(3) not null,
  last_event_at timestamptz,
  -- Built by rules/labelSearch.js, which the app's offline search also uses.
  recipient_text text not null default '',
  tag_text text not null default '',
  search_text text collate "C" generated always as (
    recipient_text || ' ' || lower(coalesce(tracking_number, '')) || ' ' || tag_text
  ) stored,
  check ((tracking_number is null) = (status in ('purchasing', 'failed')))
);

-- One key per n-gram without a space: 2 characters, or 3 from a digit, since pairs of digits are too
-- common. Unlike pg_trgm, this indexes two-letter terms, and mixing in user_id keeps other users'
-- labels out of the posting lists that a search reads.
create function hash_ngrams(user_id uuid, content text) returns integer[]
language sql immutable strict parallel safe cost 1000
return array(
  select uuid_hash(user_id) # hashtext(ngram)
  from (
    select substr(content || ' ', start_index,
      case when strpos('0123456789', substr(content, start_index, 1)) > 0 then 3 else 2 end) as ngram
    from generate_series(1, length(content)) as start_index) as ngrams
  where strpos(ngram, ' ') = 0
);

-- Common terms fill a page from the covering index; rare terms use the n-gram index.
create index labels_list_index on labels (user_id, archived, created_at desc, id desc)
  include (search_text);
-- Without fastupdate there is no pending list for every search to scan.
create index labels_search_index on labels using gin (hash_ngrams(user_id, search_text))
  with (fastupdate = off);
create index on labels (user_id, status, archived, created_at desc, id desc);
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

-- Each user's distinct tags, so that listing them reads no labels.
create table user_tags (
  user_id uuid not null references users on delete cascade,
  folded_name text not null,
  name text not null,
  label_count integer not null,
  primary key (user_id, folded_name)
);
create index on user_tags (user_id, label_count desc, folded_name);
