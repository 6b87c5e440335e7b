import { queryRows } from '../../db/queries.js';

/** Sets when a label is next polled. A null `dueAt` stops its polling. */
export async function schedulePoll(database, { labelId, dueAt }) {
  if (dueAt === null) {
    await database.query('delete from tracking_polls where label_id = $1', [labelId]);
    return;
  }
  await database.query(
    `insert into tracking_polls (label_id, due_at) values ($1, $2)
     on conflict (label_id) do update set due_at = excluded.due_at`,
    [labelId, dueAt],
  );
}

/** Postpones the `limit` most overdue polls to `retryAt` and returns their tracking numbers. */
export async function claimDuePolls(database, { now, retryAt, limit }) {
  const rows = await queryRows(
    database,
    `with due as (
       select label_id from tracking_polls where due_at <= $1
       order by due_at limit $3 for update skip locked
     )
     update tracking_polls set due_at = $2
     from due join labels on labels.id = due.label_id
     where tracking_polls.label_id = due.label_id
     returning labels.tracking_number`,
    [now, retryAt, limit],
  );
  return rows.map((row) => row.tracking_number);
}
