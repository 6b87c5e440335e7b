import { queryRow, queryRows } from '../../server/db/queries.js';

/** Searches every table for any of `texts`, so that erasure tests also cover tables added later. */
export async function listTablesContaining(pool, ...texts) {
  const tables = await queryRows(
    pool,
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const matchingNames = [];
  for (const { name } of tables) {
    const sql = `select from ${name} entry where entry::text ilike any($1) limit 1`;
    if (await queryRow(pool, sql, [patterns])) matchingNames.push(name);
  }
  return matchingNames;
}
