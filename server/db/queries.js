/** @typedef {import('pg').Pool | import('pg').PoolClient} Database A pool or an open transaction. */

export async function queryRows(database, sql, values) {
  const result = await database.query(sql, values);
  return result.rows;
}

/** Returns the first row, or null when there is none. */
export async function queryRow(database, sql, values) {
  const rows = await queryRows(database, sql, values);
  return rows[0] ?? null;
}

export async function pingDatabase(database) {
  await database.query('select 1');
}

/** Runs `callback(transaction)`. Commits when it resolves and rolls back when it rejects. */
export async function runTransaction(pool, callback) {
  const transaction = await pool.connect();
  try {
    await transaction.query('begin');
    const result = await callback(transaction);
    await transaction.query('commit');
    transaction.release();
    return result;
  } catch (error) {
    // release(rollbackError) discards a broken connection instead of returning it to the pool.
    await transaction.query('rollback').then(
      () => transaction.release(),
      (rollbackError) => transaction.release(rollbackError),
    );
    throw error;
  }
}
