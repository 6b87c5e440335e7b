import { queryRows } from '../../../db/queries.js';
import { KILOMETERS_PER_DEGREE } from './postalCodes.js';

const MAX_CANDIDATE_COUNT = 40;
const MAX_UNIT_COUNT = 200;

// In the SQL below, `offset 0` keeps the planner from flattening a lateral subquery, so each one
// stays an index lookup whatever the table statistics say.

function buildAddressSource({ keyRanges, numberKey, scanLimit, postalCodes }) {
  return `
    with scanned as materialized (
      select numbers.* from ${keyRanges}, lateral (
        select street_id, house_number from street_numbers
        where number_key = ${numberKey} and name_key >= lower_bound and name_key < upper_bound
        offset 0) numbers
      limit ${scanLimit})
    select street.*, house_number
    from scanned, lateral (select * from streets where id = street_id offset 0) street
    union all
    select streets.*, house_number from streets, lateral (
      select house_number from street_numbers
      where number_key = ${numberKey} and name_key = streets.name_key and street_id = streets.id
      offset 0) numbers
    where postal_code = any(${postalCodes}) and (select count(*) from scanned) = ${scanLimit}`;
}

function buildStreetSource({ keyRanges, scanLimit, postalCodes }) {
  return `
    with scanned as materialized (
      select street.* from ${keyRanges}, lateral (
        select * from streets where name_key >= lower_bound and name_key < upper_bound
        order by name_key limit ${scanLimit}) street
      limit ${scanLimit})
    select *, null as house_number from scanned
    union all
    select *, null from streets
    where postal_code = any(${postalCodes}) and (select count(*) from scanned) = ${scanLimit}`;
}

function buildKeyRanges({ words, prefixes }, bindValue) {
  // In "C" collation a space sorts before, and a tilde after, every character of a key.
  const upperBounds = [...words.map((word) => `${word} `), ...prefixes.map((text) => `${text}~`)];
  return `unnest(${bindValue([...words, ...prefixes])}::text[], ${bindValue(upperBounds)}::text[])
    as key_range(lower_bound, upper_bound)`;
}

/** The same approximation as `computeDistanceKm`, to the nearest origin. Null without origins. */
function buildDistance(origins, bindValue) {
  const bindColumn = (name) => `${bindValue(origins.map((origin) => origin[name]))}::float8[]`;
  return `(
    select min(offset_km + ${KILOMETERS_PER_DEGREE} * (point(0, 0) <-> point(
      candidate.latitude - origin.latitude,
      (candidate.longitude - origin.longitude) * cosd(origin.latitude))))
    from unnest(${bindColumn('latitude')}, ${bindColumn('longitude')}, ${bindColumn('offsetKm')})
      as origin(latitude, longitude, offset_km))`;
}

/**
 * Scans up to `scanLimit` index entries for `nameKeys`. If the scan reaches that limit, the
 * streets of `postalCodes` are searched as well. Filters and nearness apply before the candidates
 * are capped.
 *
 * @param {object} search
 * @param {number | null} search.numberKey Null finds streets, whose `house_number` is null.
 * @param {import('./searchKeys.js').SearchKeys} search.nameKeys
 * @param {{required: string[][], preferred: string[]}} search.patterns
 * @param {import('./searchAreas.js').Area} search.area
 */
export function listCandidates(database, search) {
  const { numberKey, nameKeys, scanLimit, postalCodes, patterns, area, origins } = search;
  const values = [];
  function bindValue(value) {
    values.push(value);
    return `$${values.length}`;
  }

  const scan = {
    keyRanges: buildKeyRanges(nameKeys, bindValue),
    scanLimit: bindValue(scanLimit),
    postalCodes: bindValue(postalCodes),
  };
  const source =
    numberKey === null
      ? buildStreetSource(scan)
      : buildAddressSource({ ...scan, numberKey: bindValue(numberKey) });
  const conditions = [
    `starts_with(region, ${bindValue(area.region)})`,
    `starts_with(postal_code, ${bindValue(area.postalCode)})`,
    ...patterns.required.map((alternatives) => `search_text like any(${bindValue(alternatives)})`),
  ];
  const scores = patterns.preferred.map(
    (pattern) => `(search_text like ${bindValue(pattern)})::int`,
  );
  return queryRows(
    database,
    `select id, name, city, other_cities, region, postal_code, house_number,
       ${buildDistance(origins, bindValue)} as distance_km
     from (${source}) candidate
     where ${conditions.join(' and ')}
     order by ${scores.join(' + ')} desc, distance_km, length(name), id
     limit ${MAX_CANDIDATE_COUNT}`,
    values,
  );
}

/** Returns the units of each `{streetId, houseNumber}`, in the order of `buildings`. */
export async function listBuildingUnits(database, buildings) {
  const rows = await queryRows(
    database,
    `select array(
       select unit from street_units
       where street_id = building.street_id and house_number = building.house_number
       order by unit_key limit ${MAX_UNIT_COUNT}) as units
     from unnest($1::integer[], $2::text[]) with ordinality as building(street_id, house_number)
     order by ordinality`,
    [buildings.map(({ streetId }) => streetId), buildings.map(({ houseNumber }) => houseNumber)],
  );
  return rows.map((row) => row.units);
}
