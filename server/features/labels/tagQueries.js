import { foldText } from '@parcelwren/rules/text';
import { queryRows } from '../../db/queries.js';

/** Returns tag names, most used first. */
export async function listUserTags(database, { userId, limit }) {
  const rows = await queryRows(
    database,
    'select name from user_tags where user_id = $1 order by label_count desc, folded_name limit $2',
    [userId, limit],
  );
  return rows.map((row) => row.name);
}

/** Updates `user_tags` after one label's tags changed from `previousTags` to `tags`. */
export async function updateTagCounts(transaction, { userId, previousTags, tags }) {
  const buildChange = (name, delta) => ({ name, folded_name: foldText(name), delta });
  const changes = [
    ...previousTags.map((name) => buildChange(name, -1)),
    ...tags.map((name) => buildChange(name, 1)),
  ];
  // Rows are locked in folded_name order, so concurrent edits cannot deadlock.
  await transaction.query(
    `insert into user_tags (user_id, folded_name, name, label_count)
     select $1, folded_name, (array_agg(name order by delta desc))[1], sum(delta)
     from jsonb_to_recordset($2) as change (name text, folded_name text, delta integer)
     group by folded_name order by folded_name
     on conflict (user_id, folded_name) do update
       set name = excluded.name, label_count = user_tags.label_count + excluded.label_count`,
    [userId, JSON.stringify(changes)],
  );
  await transaction.query('delete from user_tags where user_id = $1 and label_count <= 0', [
    userId,
  ]);
}
