// Planning these statements takes several times longer than running them, so they are prepared, and
// written to have only one plan:
// - Each parameter is read through a subquery, which hides its value from the planner. PostgreSQL
//   then keeps the generic plan instead of planning for each keystroke.
// - `offset 0` stops a lateral subquery from being flattened, so it stays an index lookup.
import range from 'lodash/range.js';
import { queryRow, queryRows } from '../../../db/queries.js';
import { getNumberKey } from './houseNumbers.js';
import { KILOMETERS_PER_DEGREE } from './postalCodes.js';

const MAX_CANDIDATE_COUNT = 30;
const MAX_UNIT_COUNT = 200;
// A prepared statement needs a fixed number of conditions. Ranking checks any further terms.
const FILTERED_TERM_COUNT = 6;

/**
 * @typedef {object} CandidateFilter
 * @property {string} houseNumber Empty to find streets, whose `house_number` is then null.
 * @property {{required: string[][], preferred: string[]}} patterns See `buildSearchPatterns`.
 * @property {import('./searchAreas.js').Area} area
 * @property {import('./searchAreas.js').Proximity['origins']} origins
 */

function createParameters() {
  const values = [];
  function bindValue(value, type) {
    values.push(value);
    return `(select $${values.length}::${type})::${type}`;
  }
  return { values, bindValue };
}

/** The same approximation as `computeDistanceKm`, to the nearest origin. Null without origins. */
function buildDistanceSql(origins, bindValue) {
  const bindColumn = (name) =>
    bindValue(
      origins.map((origin) => origin[name]),
      'float8[]',
    );
  return `(
    select min(offset_km + ${KILOMETERS_PER_DEGREE} * (point(0, 0) <-> point(
      source.latitude - origin.latitude,
      (source.longitude - origin.longitude) * cosd(origin.latitude))))
    from unnest(${bindColumn('latitude')}, ${bindColumn('longitude')}, ${bindColumn('offsetKm')})
      as origin(latitude, longitude, offset_km))`;
}

/** A JSON array of the best rows of `source`. Filtering and sorting precede the limit. */
function buildCandidatesSql({ houseNumber, patterns, area, origins }, bindValue) {
  const termConditions = range(FILTERED_TERM_COUNT).map(
    (index) => `search_text like any(${bindValue(patterns.required[index] ?? ['%'], 'text[]')})`,
  );
  return `(
    select coalesce(json_agg(candidate), '[]') from (
      select *, exists (
        select from street_units
        where street_id = best.id and house_number = best.house_number offset 0) as has_units
      from (
        select id, name, city, other_cities, region, postal_code, house_number,
          ${buildDistanceSql(origins, bindValue)} as distance_km
        from source
        where ${termConditions.join(' and ')}
          and starts_with(region, ${bindValue(area.region, 'text')})
          and starts_with(postal_code, ${bindValue(area.postalCode, 'text')})
        order by
          (select count(*) from unnest(${bindValue(patterns.preferred, 'text[]')}) pattern
           where search_text like pattern) desc,
          house_number = ${bindValue(houseNumber, 'text')} desc, distance_km, length(name), id
        limit ${MAX_CANDIDATE_COUNT}) best) candidate)`;
}

function buildKeyRangesSql({ words, prefixes }, bindValue) {
  // In "C" collation a space sorts before, and a tilde after, every character of a key.
  const upperBounds = [...words.map((word) => `${word} `), ...prefixes.map((text) => `${text}~`)];
  return `unnest(${bindValue([...words, ...prefixes], 'text[]')}, ${bindValue(upperBounds, 'text[]')})
    as key_range(lower_bound, upper_bound)`;
}

/**
 * Searches the whole country, reading at most `scanLimit` rows whose key is among `nameKeys`.
 *
 * @param {CandidateFilter} filter
 * @returns {Promise<{candidates: object[], scanned_count: number}>}
 */
export function scanCandidates(database, filter, { nameKeys, scanLimit }) {
  const { values, bindValue } = createParameters();
  const keyCondition = 'name_key >= lower_bound and name_key < upper_bound';
  const rowsSql = filter.houseNumber
    ? `select street.*, house_number from (
         select street_id, house_number from street_numbers
         where number_key = ${bindValue(getNumberKey(filter.houseNumber), 'integer')}
           and ${keyCondition}) numbers,
       lateral (select * from streets where id = street_id offset 0) street`
    : `select *, null::text as house_number from streets where ${keyCondition} order by name_key`;
  const text = `
    with source as materialized (
      select found.* from ${buildKeyRangesSql(nameKeys, bindValue)}, lateral (${rowsSql} offset 0) found
      limit ${bindValue(scanLimit, 'integer')})
    select ${buildCandidatesSql(filter, bindValue)} as candidates,
      (select count(*) from source) as scanned_count`;
  const name = filter.houseNumber ? 'scan addresses' : 'scan streets';
  return queryRow(database, { name, text }, values);
}

/**
 * Searches every street of `postalCodes`.
 *
 * @param {CandidateFilter} filter
 */
export async function listLocalCandidates(database, filter, postalCodes) {
  const { values, bindValue } = createParameters();
  const numbersSql = filter.houseNumber
    ? `select house_number from street_numbers
       where number_key = ${bindValue(getNumberKey(filter.houseNumber), 'integer')}
         and name_key = streets.name_key and street_id = streets.id offset 0`
    : 'select null::text as house_number';
  const text = `
    with source as (
      select * from streets, lateral (${numbersSql}) numbers
      where postal_code = any(${bindValue(postalCodes, 'text[]')}))
    select ${buildCandidatesSql(filter, bindValue)} as candidates`;
  const name = filter.houseNumber ? 'list local addresses' : 'list local streets';
  const { candidates } = await queryRow(database, { name, text }, values);
  return candidates;
}

export async function listUnits(database, { streetId, houseNumber }) {
  const rows = await queryRows(
    database,
    'select unit from street_units where street_id = $1 and house_number = $2 order by unit_key limit $3',
    [streetId, houseNumber, MAX_UNIT_COUNT],
  );
  return rows.map((row) => row.unit);
}
