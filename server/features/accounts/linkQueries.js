import { queryRow, queryRows } from '../../db/queries.js';

export async function insertLink(database, { email, tokenHash, codeHash, expiresAt }) {
  await database.query(
    `insert into sign_in_links (email, token_hash, code_hash, expires_at)
     values ($1, $2, $3, $4)`,
    [email, tokenHash, codeHash, expiresAt],
  );
}

/** Counts one attempt against every open link of `email`; returns the matching link's token hash. */
export async function recordCodeAttempt(database, { email, codeHash, maxAttemptCount }) {
  const links = await queryRows(
    database,
    `update sign_in_links set code_attempt_count = code_attempt_count + 1
     where email = $1 and code_attempt_count < $3
     returning token_hash, code_hash = $2 as matches`,
    [email, codeHash, maxAttemptCount],
  );
  return links.find((link) => link.matches)?.token_hash ?? null;
}

/** Deletes an unexpired link and returns it, so that only one caller can redeem it. */
export function consumeLink(database, { tokenHash, now }) {
  return queryRow(
    database,
    'delete from sign_in_links where token_hash = $1 and expires_at > $2 returning email',
    [tokenHash, now],
  );
}

export async function deleteLinksForEmail(database, email) {
  await database.query('delete from sign_in_links where email = $1', [email]);
}

export async function deleteExpiredLinks(database, now) {
  await database.query('delete from sign_in_links where expires_at <= $1', [now]);
}
