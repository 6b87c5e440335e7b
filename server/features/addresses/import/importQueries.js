// Each statement only adds rows that are missing, so it blocks no search and can be repeated.
// Rows are inserted in key order, so that concurrent imports cannot deadlock.
import { queryRow, queryRows } from '../../../db/queries.js';

const STREET_COLUMNS = `postal_code, street_key, name_key, name, city, other_cities, region,
  latitude, longitude, search_text`;

/** Returns the id of each street, in order, or null for one that is not stored. */
export async function findStreetIds(database, streets) {
  const rows = await queryRows(
    database,
    `select (select id from streets
             where postal_code = input.postal_code and street_key = input.street_key)
     from unnest($1::text[], $2::text[]) with ordinality as input(postal_code, street_key)
     order by ordinality`,
    [streets.map((street) => street.postal_code), streets.map((street) => street.street_key)],
  );
  return rows.map((row) => row.id);
}

export async function insertStreets(database, streets) {
  await database.query(
    `insert into streets (${STREET_COLUMNS})
     select ${STREET_COLUMNS} from json_populate_recordset(null::streets, $1)
     order by postal_code, street_key, name
     on conflict do nothing`,
    [JSON.stringify(streets)],
  );
}

/** Inserts house numbers and units, and returns how many of each were new. */
export function insertAddresses(database, addresses) {
  const properties = ['numberKey', 'nameKey', 'streetId', 'houseNumber', 'unitKey', 'unit'];
  return queryRow(
    database,
    `with input (number_key, name_key, street_id, house_number, unit_key, unit) as (
       select * from unnest(
         $1::integer[], $2::text[], $3::integer[], $4::text[], $5::text[], $6::text[])),
     new_numbers as (
       insert into street_numbers (number_key, name_key, street_id, house_number)
       select number_key, name_key, street_id, house_number from input
       order by number_key, name_key, street_id, house_number
       on conflict do nothing returning 1),
     new_units as (
       insert into street_units (street_id, house_number, unit_key, unit)
       select street_id, house_number, unit_key, unit from input where unit_key <> ''
       order by street_id, house_number, unit_key
       on conflict do nothing returning 1)
     select (select count(*) from new_numbers) as address_count,
       (select count(*) from new_units) as unit_count`,
    properties.map((property) => addresses.map((address) => address[property])),
  );
}

/** Updates the planner's statistics, and the visibility map that index-only scans depend on. */
export async function vacuumStreetIndex(database) {
  await database.query('vacuum (analyze) streets, street_numbers, street_units');
}
