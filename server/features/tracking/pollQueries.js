export async function insertPoll(database, { labelId, dueAt }) {
  await database.query(
    'insert into tracking_polls (label_id, due_at) values ($1, $2) on conflict do nothing',
    [labelId, dueAt],
  );
}
