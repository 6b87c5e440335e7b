import { queryRow, queryRows } from '../../db/queries.js';

const DETAIL_COLUMNS = 'name, package_type, length_in, width_in, height_in, weight_oz';

export function listSavedPackages(database, userId) {
  return queryRows(
    database,
    `select id, ${DETAIL_COLUMNS} from saved_packages where user_id = $1 order by created_at, id`,
    [userId],
  );
}

export function insertSavedPackage(database, { userId, savedPackage, now }) {
  return queryRow(
    database,
    `insert into saved_packages (user_id, created_at, ${DETAIL_COLUMNS})
     select $1, $2, ${DETAIL_COLUMNS} from jsonb_populate_record(null::saved_packages, $3)
     returning id, ${DETAIL_COLUMNS}`,
    [userId, now, savedPackage],
  );
}

export function deleteSavedPackage(database, { userId, packageId }) {
  return queryRow(
    database,
    'delete from saved_packages where id = $1 and user_id = $2 returning id',
    [packageId, userId],
  );
}
