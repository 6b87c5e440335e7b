import { queryRow, queryRows } from '../../db/queries.js';

/** The columns of the API's `store`. */
const STORE_COLUMNS = `id, user_id, marketplace, external_store_id, username, status,
  last_synced_at, has_sync_failed`;

/** Connecting a known store again reactivates its row, which keeps its orders and their labels. */
export function upsertConnection(database, { userId, externalStoreId, username, tokens, now }) {
  return queryRow(
    database,
    `insert into store_connections
       (user_id, marketplace, external_store_id, username, tokens, status, next_sync_at)
     values ($1, 'ebay', $2, $3, $4, 'active', $5)
     on conflict (user_id, marketplace, external_store_id) do update set
       username = $3, tokens = $4, status = 'active', next_sync_at = $5, has_sync_failed = false
     returning ${STORE_COLUMNS}`,
    [userId, externalStoreId, username, tokens, now],
  );
}

export function listStores(database, userId) {
  return queryRows(
    database,
    `select ${STORE_COLUMNS} from store_connections
     where user_id = $1 and status <> 'revoked' order by username, id`,
    [userId],
  );
}

export function findActiveConnection(database, connectionId) {
  return queryRow(database, `select * from store_connections where id = $1 and status = 'active'`, [
    connectionId,
  ]);
}

// This and `expireConnection` compare the tokens, so that neither undoes a concurrent reconnection.
export async function replaceTokens(database, connection, tokens) {
  await database.query('update store_connections set tokens = $3 where id = $1 and tokens = $2', [
    connection.id,
    connection.tokens,
    tokens,
  ]);
}

export async function expireConnection(database, connection) {
  await database.query(
    `update store_connections set status = 'expired', tokens = null where id = $1 and tokens = $2`,
    [connection.id, connection.tokens],
  );
}

/** Returns null when the user has no such store. */
export function revokeConnection(database, { userId, connectionId }) {
  return queryRow(
    database,
    `update store_connections set status = 'revoked', tokens = null, last_synced_at = null
     where id = $1 and user_id = $2 and status <> 'revoked' returning id`,
    [connectionId, userId],
  );
}

/** Returns null when the store has been connected again or deleted. */
export function lockRevokedConnection(transaction, connectionId) {
  return queryRow(
    transaction,
    `select id from store_connections where id = $1 and status = 'revoked' for no key update`,
    [connectionId],
  );
}

export function claimDueConnections(database, { now, nextSyncAt, limit }) {
  return queryRows(
    database,
    `with due as materialized (
       select id as due_id from store_connections where status = 'active' and next_sync_at <= $1
       order by next_sync_at limit $3 for no key update skip locked)
     update store_connections set next_sync_at = $2 from due where id = due_id
     returning ${STORE_COLUMNS}`,
    [now, nextSyncAt, limit],
  );
}

export async function postponeAllSyncs(database, nextSyncAt) {
  await database.query(
    `update store_connections set next_sync_at = $1 where status = 'active' and next_sync_at < $1`,
    [nextSyncAt],
  );
}

export async function recordSyncSuccess(database, { connectionId, startedAt, nextSyncAt }) {
  await database.query(
    `update store_connections set last_synced_at = $2, next_sync_at = $3, has_sync_failed = false
     where id = $1 and status = 'active'`,
    [connectionId, startedAt, nextSyncAt],
  );
}

export async function recordSyncFailure(database, connectionId) {
  await database.query('update store_connections set has_sync_failed = true where id = $1', [
    connectionId,
  ]);
}
