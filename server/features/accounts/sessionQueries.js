import { queryRow, queryRows } from '../../db/queries.js';

export async function insertSession(
  database,
  { userId, tokenHash, passwordResetExpiresAt, expiresAt },
) {
  await database.query(
    'insert into sessions (user_id, token_hash, password_reset_expires_at, expires_at) values ($1, $2, $3, $4)',
    [userId, tokenHash, passwordResetExpiresAt, expiresAt],
  );
}

export function findSessionUser(database, { tokenHash, now }) {
  return queryRow(
    database,
    `select users.*, sessions.id as session_id, password_reset_expires_at
     from sessions join users on users.id = sessions.user_id
     where sessions.token_hash = $1 and sessions.expires_at > $2`,
    [tokenHash, now],
  );
}

export async function deleteSession(database, sessionId) {
  await database.query('delete from sessions where id = $1', [sessionId]);
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(database, { userId, exceptSessionId = null }) {
  const rows = await queryRows(
    database,
    'delete from sessions where user_id = $1 and id is distinct from $2 returning id',
    [userId, exceptSessionId],
  );
  return rows.map((row) => row.id);
}

export async function deleteExpiredSessions(database, now) {
  await database.query('delete from sessions where expires_at <= $1', [now]);
}
