import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';
import { computeSha256 } from '../../hashing.js';
import {
  listHazardousPackages,
  listRememberedPackages,
  upsertRememberedPackage,
} from './rememberedPackageQueries.js';

/** Identifies an order's contents, whatever the order of its lines. */
function describeContents(items) {
  const itemsByListing = groupBy(items, 'listing_id');
  const listingIds = Object.keys(itemsByListing).sort();
  return {
    listingIds,
    listingsHash: computeSha256(JSON.stringify(listingIds), 'base64'),
    quantities: listingIds.map((listingId) => sumBy(itemsByListing[listingId], 'quantity')),
  };
}

export function rememberPackage(database, { items, labelId, now }) {
  return upsertRememberedPackage(database, { ...describeContents(items), labelId, now });
}

// A remembered weight includes the packaging, so it cannot be scaled to another quantity.
function selectPackage(rememberedPackages, { listingsHash, quantities }) {
  const candidates = rememberedPackages.filter((row) => row.listings_hash === listingsHash);
  if (candidates.length === 0) return null;
  const exactMatch = candidates.find((row) => isEqual(row.quantities, quantities));
  return omit(exactMatch ?? { ...candidates[0], weight_oz: null }, 'listings_hash', 'quantities');
}

/** A new combination of listings is presumed hazardous if any of them was ever declared so. */
function selectHazmatCategory(hazardousPackages, { listingIds }) {
  const sharesListing = (row) =>
    row.listing_ids.some((listingId) => listingIds.includes(listingId));
  return hazardousPackages.find(sharesListing)?.hazmat_category ?? null;
}

/**
 * Returns `{parcel, hazmatCategory}` for each order; either may be null. The parcel's `weight_oz`
 * is null when the same listings were shipped before, but only in other quantities.
 */
export async function findRememberedPackages(database, { userId, orders }) {
  const orderContents = orders.map((order) => describeContents(order.items));
  const listingsHashes = orderContents.map((contents) => contents.listingsHash);
  const listingIds = orderContents.flatMap((contents) => contents.listingIds);
  const [rememberedPackages, hazardousPackages] = await Promise.all([
    listRememberedPackages(database, { userId, listingsHashes }),
    listHazardousPackages(database, { userId, listingIds }),
  ]);
  return orderContents.map((contents) => {
    const parcel = selectPackage(rememberedPackages, contents);
    const hazmatCategory = parcel
      ? parcel.hazmat_category
      : selectHazmatCategory(hazardousPackages, contents);
    return { parcel, hazmatCategory };
  });
}
