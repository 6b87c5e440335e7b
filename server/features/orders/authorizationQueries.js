import { queryRow } from '../../db/queries.js';

export async function insertAuthorization(database, { userId, appUrl, stateHash, expiresAt }) {
  await database.query(
    `insert into store_authorizations (user_id, app_url, state_hash, expires_at)
     values ($1, $2, $3, $4)`,
    [userId, appUrl, stateHash, expiresAt],
  );
}

/** Returns null when the state is unknown, expired or already used. */
export function consumeState(database, { stateHash, now }) {
  return queryRow(
    database,
    `update store_authorizations set state_hash = null
     where state_hash = $1 and expires_at > $2 returning id, app_url`,
    [stateHash, now],
  );
}

export async function setClaimCode(
  database,
  { authorizationId, claimCodeHash, authorizationCode, expiresAt },
) {
  await database.query(
    `update store_authorizations set claim_code_hash = $2, authorization_code = $3, expires_at = $4
     where id = $1`,
    [authorizationId, claimCodeHash, authorizationCode, expiresAt],
  );
}

/** Returns null unless `userId` began this authorization and it is unexpired and unclaimed. */
export function consumeClaimCode(database, { userId, claimCodeHash, now }) {
  return queryRow(
    database,
    `delete from store_authorizations
     where claim_code_hash = $1 and user_id = $2 and expires_at > $3 returning authorization_code`,
    [claimCodeHash, userId, now],
  );
}

export async function deleteExpiredAuthorizations(database, now) {
  await database.query('delete from store_authorizations where expires_at <= $1', [now]);
}
