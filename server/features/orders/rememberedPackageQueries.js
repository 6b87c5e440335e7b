import { queryRows } from '../../db/queries.js';

const DETAIL_COLUMNS = `package_type, length_in, width_in, height_in, weight_oz, hazmat_category,
  media_mail_eligible`;

export async function upsertRememberedPackage(
  database,
  { labelId, listingIds, listingsHash, quantities, now },
) {
  await database.query(
    `insert into remembered_packages (user_id, listings_hash, quantities, used_at, listing_ids,
       ${DETAIL_COLUMNS})
     select user_id, $2, $3, $4, $5, ${DETAIL_COLUMNS} from shipments
     where id = (select shipment_id from labels where id = $1)
     on conflict (user_id, listings_hash, quantities) do update set
       (used_at, ${DETAIL_COLUMNS}) = (select used_at, ${DETAIL_COLUMNS} from (select excluded.*) latest)`,
    [labelId, listingsHash, JSON.stringify(quantities), now, listingIds],
  );
}

/** Most recently used first. */
export function listRememberedPackages(database, { userId, listingsHashes }) {
  return queryRows(
    database,
    `select listings_hash, quantities, ${DETAIL_COLUMNS} from remembered_packages
     where user_id = $1 and listings_hash = any($2) order by used_at desc`,
    [userId, listingsHashes],
  );
}

/** The packages declared as hazardous that held any of `listingIds`, most recently used first. */
export function listHazardousPackages(database, { userId, listingIds }) {
  return queryRows(
    database,
    `select listing_ids, hazmat_category from remembered_packages
     where user_id = $1 and hazmat_category is not null and listing_ids && $2
     order by used_at desc`,
    [userId, listingIds],
  );
}
