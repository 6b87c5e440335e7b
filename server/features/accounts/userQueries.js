import { queryRow } from '../../db/queries.js';

/** Returns the new row, or null when `email` is taken. */
export function insertUser(database, { email, passwordHash = null, now }) {
  return queryRow(
    database,
    `insert into users (email, password_hash, created_at) values ($1, $2, $3)
     on conflict (email) do nothing returning *`,
    [email, passwordHash, now],
  );
}

export function findUser(database, userId) {
  return queryRow(database, 'select * from users where id = $1', [userId]);
}

export function findUserByEmail(database, email) {
  return queryRow(database, 'select * from users where email = $1', [email]);
}

/** Serializes transactions on one account. Returns the current row, or null once deleted. */
export function lockUser(transaction, userId) {
  return queryRow(transaction, 'select * from users where id = $1 for no key update', [userId]);
}

export function confirmEmail(database, { userId, now }) {
  return queryRow(
    database,
    `update users set email_confirmed_at = coalesce(email_confirmed_at, $2)
     where id = $1 returning *`,
    [userId, now],
  );
}

/** Drops the password, push token and return address. A new customer id detaches saved cards. */
export async function resetCredentials(database, userId) {
  await database.query(
    `update users
     set password_hash = null, push_token = null, default_from_address_id = null,
       payment_customer_id = gen_random_uuid()
     where id = $1`,
    [userId],
  );
}

export async function setPasswordHash(database, { userId, passwordHash }) {
  await database.query('update users set password_hash = $2 where id = $1', [userId, passwordHash]);
}

export async function deletePushToken(database, pushToken) {
  await database.query('update users set push_token = null where push_token = $1', [pushToken]);
}

/** A token identifies a device, so registering it removes it from the device's previous account. */
export async function setPushToken(database, { userId, sessionId, pushToken }) {
  await deletePushToken(database, pushToken);
  await database.query('update users set push_token = $2, push_session_id = $3 where id = $1', [
    userId,
    pushToken,
    sessionId,
  ]);
}

export async function clearSessionPushToken(database, { userId, sessionId }) {
  await database.query(
    'update users set push_token = null where id = $1 and push_session_id = $2',
    [userId, sessionId],
  );
}

/** Leaves a column unchanged when its property of `changes` is undefined. */
export function updatePreferences(database, userId, changes) {
  return queryRow(
    database,
    `update users set
       notify_delivery = coalesce($2, notify_delivery),
       notify_out_for_delivery = coalesce($3, notify_out_for_delivery),
       notify_exception = coalesce($4, notify_exception),
       send_shipping_notice = coalesce($5, send_shipping_notice),
       default_from_address_id = coalesce($6, default_from_address_id)
     where id = $1 returning *`,
    [
      userId,
      changes.notify_delivery,
      changes.notify_out_for_delivery,
      changes.notify_exception,
      changes.send_shipping_notice,
      changes.default_from_address_id,
    ],
  );
}

export async function anonymizeUser(database, userId) {
  await database.query(
    `update users set email = id || '@deleted.invalid', password_hash = null, push_token = null
     where id = $1`,
    [userId],
  );
}

export async function deleteUser(database, userId) {
  await database.query('delete from users where id = $1', [userId]);
}
