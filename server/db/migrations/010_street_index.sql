-- Up Migration
-- One row per street in a ZIP Code and municipality. See docs/address-suggestions.md.
create table streets (
  id integer primary key generated always as identity,
  -- Empty when the source gives only a city and state.
  postal_code text collate "C" not null,
  -- Equal for all spellings of the same street name and cities.
  street_key text collate "C" not null,
  -- The word that the street is looked up by: "main" for N Main St.
  name_key text collate "C" not null,
  name text not null,
  city text not null,
  -- Municipalities that differ from the postal city. They are matched but never suggested.
  other_cities text[] not null,
  region text not null,
  -- The center of the ZIP Code or city.
  latitude real,
  longitude real,
  -- Every spelling of every word above, in order, between spaces.
  search_text text collate "C" not null,
  unique (postal_code, street_key)
);
create index on streets (name_key);

-- Neither table below has a foreign key: streets are never deleted, and the constraint would
-- cost a lookup for each of 100 million imported rows.
create table street_numbers (
  -- The first digits of house_number: 12 for "12", "12A" and "12 1/2".
  number_key integer not null,
  street_id integer not null,
  name_key text collate "C" not null,
  house_number text collate "C" not null,
  primary key (number_key, name_key, street_id, house_number)
);

create table street_units (
  street_id integer not null,
  house_number text collate "C" not null,
  -- Equal for "#2", "Apt 2" and "Unit 2".
  unit_key text collate "C" not null,
  unit text not null,
  primary key (street_id, house_number, unit_key)
);

-- Splits at the same boundaries as splitWords in suggestions/vocabulary.js.
create function split_address_key(address_key text) returns tsvector
  language sql immutable parallel safe
  return array_to_tsvector(array_remove(regexp_split_to_array(
    regexp_replace(replace(address_key, '''', ''), '([a-z])([0-9])', '\1 \2', 'g'),
    '[^a-z0-9]+'), ''));

-- Without fastupdate there is no pending list, which every search would have to read in full.
create index addresses_saved_recipient_words on addresses
  using gin (user_id, split_address_key(address_key)) with (fastupdate = off)
  where is_saved_recipient;
create index past_recipients_words on past_recipients
  using gin (user_id, split_address_key(address_key)) with (fastupdate = off);
